import { useTranslation } from 'react-i18next';
import { typedTextOf } from '../../utils/typedText';
import Banner from './Banner';
import { describeFieldError } from './errorText';
import Remark from './Remark';
import { shareText } from './shareText';

/** What stands between a form and its Save, when no single field is to blame. */
const FormProblem = ({ form }) => {
  const { t } = useTranslation();
  const { errors, isSubmitted } = form.formState;
  if (form.stranded) {
    const typed = () => typedTextOf(form.getValues());
    return (
      <Banner
        tone="error"
        title={t('forms.stranded')}
        message={t('forms.strandedDetail')}
        actionLabel={typed() ? t('forms.copy') : null}
        onAction={() => shareText(typed())}
      />
    );
  }
  if (errors.root) return <Banner tone="error" title={describeFieldError(errors.root)} />;
  if (isSubmitted && form.clashing.length > 0) {
    return <Remark icon="git-compare-outline" text={t('forms.chooseFirst')} />;
  }
  return form.gone ? <Remark icon="warning-outline" text={t('forms.stillSaves')} /> : null;
};

export default FormProblem;
