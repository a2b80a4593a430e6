import { useTranslation } from 'react-i18next';
import ChipRow from '../common/ChipRow';
import DropdownField from '../common/DropdownField';
import FieldFrame from '../common/FieldFrame';
import { priorityOptions } from './choices';

const LabelledChips = ({ error, ...chips }) => (
  <FieldFrame label={chips.label} error={error}>
    <ChipRow fill {...chips} />
  </FieldFrame>
);

const PriorityField = ({ control }) => {
  const { t } = useTranslation();
  return (
    <DropdownField
      as={LabelledChips}
      control={control}
      name="priority"
      label={t('issues.priority')}
      options={priorityOptions()}
    />
  );
};

export default PriorityField;
