import { fields } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { guardClosing, useCheckedForm } from '../common/forms';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';

const schema = z.object({ name: fields.name });

/** Asks for a new room's name, or renames `room`. `onSave` gets what has changed. */
const RoomSheet = ({ title, room, onSave, onClose, children }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema,
    stored: room,
    defaultValues: { name: '' },
    onSubmit: async (_, changes) => {
      await onSave(changes);
      onClose();
    },
  });
  return (
    <Sheet title={title} onClose={guardClosing(form.formState.isDirty, onClose)}>
      <TextField
        control={form.control}
        name="name"
        label={t('checklist.roomName')}
        autoFocus={!room}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title={room ? t('checklist.rename') : t('common.save')} />
      {children}
    </Sheet>
  );
};

export default RoomSheet;
