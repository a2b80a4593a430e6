import Banner from './Banner';
import { describeFieldError } from './errorText';

/** Why a form was refused, when no single field is to blame. */
const FormProblem = ({ form }) => {
  const problem = form.formState.errors.root;
  return problem ? <Banner tone="error" title={describeFieldError(problem)} /> : null;
};

export default FormProblem;
