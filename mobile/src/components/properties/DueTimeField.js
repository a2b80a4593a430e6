import { knownZone } from '@rental-checklist/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/dates';
import FieldFrame from '../common/FieldFrame';
import DateTimeInput from './DateTimeInput';

const describeZone = (t, dueAt, timeZone) => {
  const zone = timeZone.replaceAll('_', ' ');
  if (!knownZone(timeZone)) return t('evidence.unknownZone', { zone });
  const here = dueAt && formatDateTime(dueAt);
  return here && here !== formatDateTime(dueAt, timeZone)
    ? t('properties.dueElsewhereHint', { zone, time: here })
    : t('properties.dueHint', { zone });
};

/** An instant, entered as the clocks in `timeZone` show it. */
const DueTimeField = ({ control, name, timeZone }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const label = t('properties.due');
  const hint = describeZone(t, field.value, timeZone);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <DateTimeInput {...{ label, timeZone }} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
};

export default DueTimeField;
