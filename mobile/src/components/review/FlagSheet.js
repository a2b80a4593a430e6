import { fields } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { perform } from '../../store/actions';
import ActionButton from '../common/ActionButton';
import FormProblem from '../common/FormProblem';
import { confirmDiscard, useCheckedForm } from '../common/forms';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

// The note is all that tells the cleaner what to redo.
const schema = z.object({ note: fields.note.refine(Boolean, 'required') });

const FlagSheet = ({ item, round, onClose }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema,
    defaultValues: { note: item.status === 'flagged' ? item.reviewNote : '' },
    async onSubmit({ note }) {
      await perform('turnoverItem.review', { id: item.id, verdict: 'flagged', note, round });
      onClose();
    },
  });
  const { isDirty } = form.formState;
  const close = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet title={t('review.flagTitle', { title: item.titleSnapshot })} onClose={close}>
      <TextField
        control={form.control}
        name="note"
        label={t('review.note')}
        hint={t('review.noteHint')}
        placeholder={t('review.notePlaceholder')}
        multiline
        autoFocus
      />
      <FormProblem form={form} />
      <ActionButton
        title={t('review.flagItem')}
        icon="flag"
        variant="danger"
        onPress={form.submit}
      />
    </Sheet>
  );
};

export default FlagSheet;
