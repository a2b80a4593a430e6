import { fields } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import ActionButton from '../common/ActionButton';
import FormProblem from '../common/FormProblem';
import { confirmDiscard, useCheckedForm } from '../common/forms';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

const schema = z.object({ name: fields.name });

/** Asks for a new room's name, or renames the room called `name`. Children go beneath. */
const RoomSheet = ({ title, name = '', onSave, onClose, children }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema,
    defaultValues: { name },
    onSubmit: async (values) => {
      await onSave(values);
      onClose();
    },
  });
  const { isDirty } = form.formState;
  const close = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet title={title} onClose={close}>
      <TextField
        control={form.control}
        name="name"
        label={t('checklist.roomName')}
        autoFocus={!name}
        onSubmitEditing={form.submit}
      />
      <FormProblem form={form} />
      <ActionButton title={name ? t('checklist.rename') : t('common.save')} onPress={form.submit} />
      {children}
    </Sheet>
  );
};

export default RoomSheet;
