import { useNavigation } from '@react-navigation/native';
import { can, fields, isActive, LIMITS } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { newId } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { showSuccess } from '../../utils/errorText';
import { changedValues, useCheckedForm, useDiscardGuard } from '../../utils/forms';
import ActionButton from '../common/ActionButton';
import DropdownField from '../common/DropdownField';
import FieldFrame from '../common/FieldFrame';
import FormProblem from '../common/FormProblem';
import Page from '../common/Page';
import TextField from '../common/TextField';
import { memberOptions } from '../properties/memberOptions';
import PhotoSourceButtons from '../run/PhotoSourceButtons';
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

const IssueForm = (found) => {
  const { issue, property, turnover, item, members, propertyChoices } = found;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  // Changes are measured from what the form first showed, so that others' later edits survive.
  const [original] = useState(() => (issue ? schema.parse(issue) : blankIssue(found)));
  const [added, setAdded] = useState([]);
  const [preparing, setPreparing] = useState(false);
  const [removedIds, setRemovedIds] = useState([]);

  const save = async (values) => {
    const changes = issue
      ? changedValues(values, original)
      : { ...values, turnoverId: turnover?.id, turnoverItemId: item?.id };
    await saveIssue({ id: issue?.id ?? newId(), isNew: !issue, changes, added, removedIds });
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
  const photosChanged = preparing || added.length + removedIds.length > 0;
  const allowLeaving = useDiscardGuard(formState.isDirty || photosChanged);

  const hiddenIds = [...removedIds, ...added.map(({ id }) => id)];
  const stored = (issue?.photoIds ?? []).filter((id) => !hiddenIds.includes(id));
  const photos = [...stored.map((id) => ({ id })), ...added];
  const addPhoto = (taken) => setAdded((earlier) => [...earlier, { ...taken, id: newId() }]);
  const removePhoto = (photo) =>
    photo.prepared
      ? setAdded(added.filter((one) => one !== photo))
      : setRemovedIds([...removedIds, photo.id]);

  const assignable = (other) => (can(member, 'review') ? isActive(other) : other.id === member.id);
  const footer = (
    <>
      <FormProblem form={form} />
      <ActionButton title={t('common.save')} disabled={preparing} onPress={form.submit} />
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
          ]}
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
      <FieldFrame label={t('issues.photos', { ...LIMITS, taken: photos.length })}>
        <IssuePhotos photos={photos} onRemove={removePhoto} />
        {photos.length < LIMITS.issuePhotos && (
          // Photos of a turnover's issue become its evidence, which only the camera may supply.
          <PhotoSourceButtons
            gallery={!issue?.turnoverId && !turnover}
            onPreparing={setPreparing}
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
