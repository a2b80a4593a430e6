import { useNavigation } from '@react-navigation/native';
import { can, fields, isActive, LIMITS } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAccount } from '../../store/hooks';
import { memberOptions } from '../../utils/memberName';
import PhotoSourceButtons from '../camera/PhotoSourceButtons';
import { useUnsavedPhotos } from '../camera/useUnsavedPhotos';
import DropdownField from '../common/DropdownField';
import { showSuccess } from '../common/errorText';
import FieldFrame from '../common/FieldFrame';
import { useCheckedForm, useDiscardGuard } from '../common/forms';
import { useHeldSubject } from '../common/FormSubject';
import Page from '../common/Page';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';
import { propertyOptions, statusOptions } from './choices';
import DamageReportButton from './DamageReportButton';
import IssueOrigin from './IssueOrigin';
import IssuePhotos from './IssuePhotos';
import PriorityField from './PriorityField';
import { reportIssue, updateIssue } from './saveIssue';

const schema = z.object({
  propertyId: fields.id,
  title: fields.name,
  note: fields.note,
  priority: fields.priority,
  status: fields.issueStatus,
  assigneeId: fields.id.nullable(),
});

const blankIssue = ({ about, propertyChoices }) => ({
  propertyId: about.propertyId ?? (propertyChoices.length === 1 ? propertyChoices[0].id : null),
  title: about.item ?? '',
  note: '',
  priority: 'medium',
  status: 'open',
  assigneeId: null,
});

// Enough to open the same form again, and to send it. A photo's file name has room for two ids.
const placeOf = ({ issueId, propertyId, turnoverId, turnoverItemId }) => {
  if (issueId) return { issueId };
  if (turnoverItemId) return { propertyId, turnoverItemId };
  return { ...(propertyId && { propertyId }), ...(turnoverId && { turnoverId }) };
};

const IssueForm = (found) => {
  const { issue, about, members, propertyChoices } = found;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  const added = useUnsavedPhotos();
  const [storing, setStoring] = useState(false);
  const [removedIds, setRemovedIds] = useState([]);

  const form = useCheckedForm({
    schema,
    stored: issue,
    defaultValues: blankIssue(found),
    gone: found.placeGone,
    savesWhenGone: !issue,
    fieldOfRefusal: { invalid_assignee: 'assigneeId' },
    async onSubmit(values, changes) {
      const unsavedIds = added.ids;
      if (issue) await updateIssue({ id: issue.id, changes, unsavedIds, removedIds });
      else {
        await reportIssue({ values, about, unsavedIds, placeGone: form.gone });
        showSuccess(t('issues.reported'));
      }
      allowLeaving();
      navigation.goBack();
    },
  });
  const { control, formState } = form;
  const photosChanged = storing || added.ids.length + removedIds.length > 0;
  const allowLeaving = useDiscardGuard(formState.isDirty || photosChanged, added.onLeaving(form));
  // A report is worth sending from the moment that it is begun.
  useHeldSubject(!issue);

  const photoIds = [...new Set([...(issue?.photoIds ?? []), ...added.ids])].filter(
    (id) => !removedIds.includes(id),
  );
  const removePhoto = (id) =>
    added.ids.includes(id) ? added.discard([id]) : setRemovedIds([...removedIds, id]);

  const assignable = (other) => (can(member, 'review') ? isActive(other) : other.id === member.id);
  // A report is made with one thumb, so its priority stays beside Save, above the keyboard.
  const priority = <PriorityField control={control} />;
  const footer = (
    <>
      {!issue && priority}
      <SubmitButton form={form} title={t('common.save')} disabled={storing} />
    </>
  );
  return (
    <Page footer={footer}>
      {about.propertyId ? (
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
      {issue && <DamageReportButton issue={issue} />}
      <TextField
        control={control}
        name="title"
        label={t('issues.title')}
        autoFocus={!issue && added.ids.length > 0}
        // The item's title is only a suggestion, which typing replaces.
        selectTextOnFocus={!issue && !formState.dirtyFields.title}
        returnKeyType="done"
      />
      {issue && priority}
      <FieldFrame label={t('issues.photos', { ...LIMITS, taken: photoIds.length })}>
        <IssuePhotos photoIds={photoIds} onRemove={removePhoto} />
        {photoIds.length < LIMITS.issuePhotos && !form.stranded && (
          // Photos of a turnover's issue become its evidence, which only the camera may supply.
          <PhotoSourceButtons
            purpose="issue"
            gallery={!about.turnoverId}
            place={placeOf(about)}
            about={about}
            onBusy={setStoring}
            onPhoto={added.add}
          />
        )}
      </FieldFrame>
      <TextField control={control} name="note" label={t('issues.note')} multiline />
      <DropdownField
        control={control}
        name="status"
        label={t('issues.status')}
        options={statusOptions()}
      />
      <DropdownField
        control={control}
        name="assigneeId"
        label={t('issues.assignee')}
        options={[
          { value: null, label: t('properties.nobody') },
          ...memberOptions(members, assignable, issue?.assigneeId),
        ]}
      />
    </Page>
  );
};

export default IssueForm;
