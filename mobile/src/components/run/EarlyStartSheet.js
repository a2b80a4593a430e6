import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Sheet from '../common/Sheet';

/** `onAnswer(startNow)` for a turnover that is opened long before it is due. */
const EarlyStartSheet = ({ turnover, onAnswer }) => {
  const { t } = useTranslation();
  const time = formatDateTime(turnover.dueAt, turnover.timezoneSnapshot);
  const look = () => onAnswer(false);
  return (
    <Sheet title={t('run.early.question')} onClose={look}>
      <AppText>{t('run.early.effect', { time })}</AppText>
      <ActionButton variant="outline" title={t('run.early.start')} onPress={() => onAnswer(true)} />
      <ActionButton title={t('run.early.look')} onPress={look} />
    </Sheet>
  );
};

export default EarlyStartSheet;
