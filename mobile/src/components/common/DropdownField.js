import { useController } from 'react-hook-form';
import Dropdown from './Dropdown';

const DropdownField = ({ control, name, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Dropdown value={field.value} onChange={field.onChange} error={fieldState.error} {...props} />
  );
};

export default DropdownField;
