import ActionButton from './ActionButton';
import FormProblem from './FormProblem';

/** Submits a `useCheckedForm`, and shows a refusal above itself. */
const SubmitButton = ({ form, disabled, ...props }) => (
  <>
    <FormProblem form={form} />
    <ActionButton onPress={form.submit} disabled={disabled || form.stranded} {...props} />
  </>
);

export default SubmitButton;
