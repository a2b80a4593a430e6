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

/** `closed` is true once `round` can no longer be reviewed. What was typed can then be copied. */
const FlagSheet = ({ entry, round, closed, onClose }) => {
  const { t } = useTranslation();
  const { id, title, verdict, flagNote, issue } = entry;
  const form = useCheckedForm({
    schema,
    stored: { note: flagNote },
    gone: closed,
    async onSubmit({ note }, changes) {
      if (verdict !== 'flagged' || 'note' in changes) {
        await perform('turnoverItem.review', { id, verdict: 'flagged', note, round });
      }
      onClose();
    },
  });

  return (
    <Sheet
      title={t('review.flagTitle', { title })}
      onClose={guardClosing(form.formState.isDirty, onClose)}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('review.note')}
        hint={t(issue ? 'review.noteHintAgain' : 'review.noteHint')}
        placeholder={t('review.notePlaceholder')}
        multiline
        autoFocus
      />
      <SubmitButton form={form} title={t('review.flagItem')} icon="flag" variant="danger" />
    </Sheet>
  );
};

export default FlagSheet;
