import { useController } from 'react-hook-form';
import Dropdown from './Dropdown';
import FieldClash from './FieldClash';

/** A form's choice among `options`. `as` draws it in place of a `Dropdown`, from the same props. */
const DropdownField = ({ control, name, as: Choice = Dropdown, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const labelOf = (value) => props.options.find((option) => option.value === value)?.label;
  return (
    <>
      <Choice value={field.value} onChange={field.onChange} error={fieldState.error} {...props} />
      <FieldClash control={control} name={name} describe={labelOf} />
    </>
  );
};

export default DropdownField;
