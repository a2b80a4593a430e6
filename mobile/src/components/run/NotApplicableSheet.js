import { fields } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import ChipRow from '../common/ChipRow';
import { confirm } from '../common/confirm';
import { guardClosing, useCheckedForm } from '../common/forms';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';
import { hasPhoto, markNotApplicable } from './runActions';

const schema = z.object({ naReason: fields.naReason });

/** Asks why an item does not apply. The usual reasons are one tap, for a cleaner with one hand. */
const NotApplicableSheet = ({ turnover, item, onSaved, onClose }) => {
  const { t } = useTranslation();
  const saved = item.naReason ?? '';
  const mayDropPhoto = () =>
    confirm({
      title: t('run.na.dropQuestion'),
      message: t('run.na.dropEffect'),
      confirmLabel: t('run.na.drop'),
      danger: true,
    });
  const form = useCheckedForm({
    schema,
    defaultValues: { naReason: saved },
    onSubmit: async ({ naReason }) => {
      if ((await hasPhoto(turnover, item)) && !(await mayDropPhoto())) return;
      await markNotApplicable(turnover, item, naReason);
      onSaved();
    },
  });
  const usual = [t('run.na.absent'), t('run.na.noAccess'), t('run.na.broken')];
  const reason = form.watch('naReason');
  const typed = ![saved, '', ...usual].includes(reason);

  return (
    <Sheet title={item.titleSnapshot} onClose={guardClosing(typed, onClose)}>
      <TextField
        control={form.control}
        name="naReason"
        label={t('run.na.reason')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <ChipRow
        label={t('run.na.usual')}
        options={usual.map((text) => ({ value: text, label: text }))}
        value={reason}
        onChange={(text) => form.setValue('naReason', text, { shouldValidate: true })}
      />
      <SubmitButton form={form} title={t('run.na.save')} />
    </Sheet>
  );
};

export default NotApplicableSheet;
