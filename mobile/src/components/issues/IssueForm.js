import { useNavigation } from '@react-navigation/native';
import { can, fields, isActive, LIMITS } from '@rental-checklist/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { leaveUnsaved, newId } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { memberOptions } from '../../utils/memberName';
import PhotoSourceButtons from '../camera/PhotoSourceButtons';
import { useUnsavedPhoto } from '../camera/useUnsavedPhoto';
import ActionButton from '../common/ActionButton';
import DropdownField from '../common/DropdownField';
import { showSuccess } from '../common/errorText';
import FieldFrame from '../common/FieldFrame';
import FormProblem from '../common/FormProblem';
import { changedValues, useCheckedForm, useDiscardGuard } from '../common/forms';
import Page from '../common/Page';
import TextField from '../common/TextField';
import { priorityOptions, propertyOptions, statusOptions } from './choices';
import FieldPair from './FieldPair';
import IssueOrigin from './IssueOrigin';
import IssuePhotos from './IssuePhotos';
import { saveIssue } from './saveIssue';

const schema = z.object({
  propertyId: fields.id,
  title: fields.name,
  note: fields.note,
  priority: fields.priority,
  status: fields.issueStatus,
  assigneeId: fields.id.nullable(),
});

const blankIssue = ({ property, item, propertyChoices }) => ({
  propertyId: property?.id ?? (propertyChoices.length === 1 ? propertyChoices[0].id : null),
  title: item?.titleSnapshot ?? '',
  note: '',
  priority: 'medium',
  status: 'open',
  assigneeId: null,
});

// What has been typed so far, as far as it is valid. Nobody is assigned before Save.
const provisionalIssue = (typed, fallbackTitle) => ({
  ...typed,
  title: fields.name.safeParse(typed.title).data ?? fallbackTitle,
  note: fields.note.safeParse(typed.note).data ?? '',
  assigneeId: null,
});

// The narrowest of its ids is enough to open the same form again.
const placeOfNewIssue = ({ item, turnover }, propertyId) => {
  if (item) return { turnoverItemId: item.id };
  return turnover ? { turnoverId: turnover.id } : { propertyId };
};

const IssueForm = (found) => {
  const { issue, property, turnover, item, members, propertyChoices } = found;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  // Changes are measured from what the form first showed, so that others' later edits survive.
  const [original] = useState(() => (issue ? schema.parse(issue) : blankIssue(found)));
  const [id] = useState(() => issue?.id ?? newId());
  const lastSaved = useRef(issue ? original : null);
  const [addedIds, setAddedIds] = useState([]);
  const [storing, setStoring] = useState(false);
  const [removedIds, setRemovedIds] = useState([]);

  const store = async (values, unsavedId) => {
    const isNew = !lastSaved.current;
    const changes = isNew
      ? { ...values, turnoverId: turnover?.id, turnoverItemId: item?.id }
      : changedValues(values, lastSaved.current);
    await saveIssue({ id, isNew, changes, unsavedId, removedIds });
    lastSaved.current = values;
  };
  const save = async (values) => {
    await store(values);
    if (!issue) showSuccess(t('issues.reported'));
    allowLeaving();
    navigation.goBack();
  };
  const form = useCheckedForm({
    schema,
    defaultValues: original,
    onSubmit: save,
    fieldOfRefusal: { invalid_assignee: 'assigneeId' },
  });
  const { control, formState } = form;
  const allowLeaving = useDiscardGuard(formState.isDirty || storing || removedIds.length > 0);
  const propertyId = form.watch('propertyId');

  const photoIds = [...new Set([...(issue?.photoIds ?? []), ...addedIds])].filter(
    (photoId) => !removedIds.includes(photoId),
  );
  // A photo cannot be taken again, so it does not wait for Save. A new issue is made to hold it.
  const addPhoto = async (unsavedId) => {
    const values = lastSaved.current ?? provisionalIssue(form.getValues(), t('issues.new'));
    // If this fails, the photo waits in "Not sent".
    await store(values, unsavedId).finally(() => leaveUnsaved(unsavedId));
    setAddedIds((earlier) => [...earlier, unsavedId]);
  };
  const removePhoto = (photoId) => setRemovedIds([...removedIds, photoId]);
  useUnsavedPhoto(addPhoto);

  const assignable = (other) => (can(member, 'review') ? isActive(other) : other.id === member.id);
  const footer = (
    <>
      <FormProblem form={form} />
      <ActionButton title={t('common.save')} disabled={storing} onPress={form.submit} />
    </>
  );
  return (
    <Page footer={footer}>
      {issue || property ? (
        <IssueOrigin {...found} />
      ) : (
        <DropdownField
          control={control}
          name="propertyId"
          label={t('common.screen.Property')}
          options={[
            { value: null, label: t('properties.choose') },
            ...propertyOptions(propertyChoices),
          ]
            // A saved issue stays with its property.
            .filter(({ value }) => addedIds.length === 0 || value === propertyId)}
        />
      )}
      <TextField control={control} name="title" label={t('issues.title')} />
      <TextField control={control} name="note" label={t('issues.note')} multiline />
      <FieldPair>
        <DropdownField
          control={control}
          name="priority"
          label={t('issues.priority')}
          options={priorityOptions()}
        />
        <DropdownField
          control={control}
          name="status"
          label={t('issues.status')}
          options={statusOptions()}
        />
      </FieldPair>
      <FieldFrame
        label={t('issues.photos', { ...LIMITS, taken: photoIds.length })}
        hint={t(propertyId ? 'issues.photoSaves' : 'issues.propertyFirst')}
      >
        <IssuePhotos photoIds={photoIds} onRemove={removePhoto} />
        {propertyId && photoIds.length < LIMITS.issuePhotos && (
          // Photos of a turnover's issue become its evidence, which only the camera may supply.
          <PhotoSourceButtons
            purpose="issue"
            gallery={!issue?.turnoverId && !turnover}
            place={lastSaved.current ? { issueId: id } : placeOfNewIssue(found, propertyId)}
            onBusy={setStoring}
            onPhoto={addPhoto}
          />
        )}
      </FieldFrame>
      <DropdownField
        control={control}
        name="assigneeId"
        label={t('issues.assignee')}
        options={[
          { value: null, label: t('properties.nobody') },
          ...memberOptions(members, assignable, original.assigneeId),
        ]}
      />
    </Page>
  );
};

export default IssueForm;
