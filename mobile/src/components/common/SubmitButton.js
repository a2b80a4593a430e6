import ActionButton from './ActionButton';
import FormProblem from './FormProblem';

/** Submits a `useCheckedForm`, and shows a refusal above itself. */
const SubmitButton = ({ form, ...props }) => (
  <>
    <FormProblem form={form} />
    <ActionButton onPress={form.submit} {...props} />
  </>
);

export default SubmitButton;
