import { knownZone } from '@rental-checklist/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatDay, zoneLabel } from '../../utils/dates';
import { addDays, dayOf, moveToDay } from '../../utils/wallClock';
import ChipRow from '../common/ChipRow';
import FieldClash from '../common/FieldClash';
import FieldFrame from '../common/FieldFrame';
import DateTimeInput from '../common/DateTimeInput';
import { useNow } from './useNow';

// Up to the same weekday next week.
const DAYS_OFFERED = 8;

const describeZone = (t, dueAt, timeZone) => {
  const zone = zoneLabel(timeZone);
  if (!knownZone(timeZone)) return t('evidence.unknownZone', { zone });
  const here = dueAt && formatDateTime(dueAt);
  return here && here !== formatDateTime(dueAt, timeZone)
    ? t('properties.dueElsewhereHint', { zone, time: here })
    : t('properties.dueHint', { zone });
};

/** An instant, entered as the clocks in `timeZone` show it. One tap moves it to a near day. */
const DueTimeField = ({ control, name, timeZone }) => {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name });
  const label = t('properties.due');
  const hint = describeZone(t, field.value, timeZone);
  const today = dayOf(useNow(), timeZone);
  const days = Array.from({ length: DAYS_OFFERED }, (_, count) => addDays(today, count));
  // A half-typed date has no time of day.
  const time = field.value ?? formState.defaultValues[name];
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <ChipRow
        label={t('properties.day')}
        options={days.map((day) => ({ value: day, label: formatDay(day, today) }))}
        value={field.value && dayOf(field.value, timeZone)}
        onChange={(day) => field.onChange(moveToDay(time, day, timeZone))}
      />
      <DateTimeInput {...{ label, timeZone }} value={field.value} onChange={field.onChange} />
      <FieldClash {...{ control, name }} describe={(iso) => formatDateTime(iso, timeZone)} />
    </FieldFrame>
  );
};

export default DueTimeField;
