import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/dates';
import FieldFrame from '../common/FieldFrame';
import DateTimeInput from './DateTimeInput';

/** An instant, entered as the clocks in `timeZone` show it. */
const DueTimeField = ({ control, name, timeZone }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const label = t('properties.due');
  const zone = timeZone.replaceAll('_', ' ');
  const here = field.value && formatDateTime(field.value);
  const hint =
    here && here !== formatDateTime(field.value, timeZone)
      ? t('properties.dueElsewhereHint', { zone, time: here })
      : t('properties.dueHint', { zone });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <DateTimeInput {...{ label, timeZone }} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
};

export default DueTimeField;
