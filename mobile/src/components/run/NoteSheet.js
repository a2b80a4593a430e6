import { fields } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { guardClosing, useCheckedForm } from '../common/forms';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';
import { saveNote } from './runActions';

const schema = z.object({ note: fields.itemNote });

const NoteSheet = ({ turnover, item, onSaved, onClose }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema,
    stored: item,
    async onSubmit({ note }, changes) {
      if ('note' in changes) await saveNote(turnover, item, note);
      onSaved();
    },
  });
  return (
    <Sheet title={item.titleSnapshot} onClose={guardClosing(form.formState.isDirty, onClose)}>
      <TextField
        control={form.control}
        name="note"
        label={t('run.note.label')}
        hint={t('run.note.hint')}
        autoFocus
        multiline
      />
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

export default NoteSheet;
