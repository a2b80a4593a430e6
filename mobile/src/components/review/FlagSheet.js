import { fields } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { perform } from '../../store/actions';
import { guardClosing, useCheckedForm } from '../common/forms';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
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

  return (
    <Sheet
      title={t('review.flagTitle', { title: item.titleSnapshot })}
      onClose={guardClosing(form.formState.isDirty, onClose)}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('review.note')}
        hint={t('review.noteHint')}
        placeholder={t('review.notePlaceholder')}
        multiline
        autoFocus
      />
      <SubmitButton form={form} title={t('review.flagItem')} icon="flag" variant="danger" />
    </Sheet>
  );
};

export default FlagSheet;
