import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../theme';
import Pill from '../common/Pill';

const PRIORITY_TONES = { low: 'grey', medium: 'blue', high: 'yellow', urgent: 'red' };
const STATUS_TONES = { open: 'grey', in_progress: 'blue', resolved: 'green' };

const IssuePills = ({ issue: { priority, status } }) => {
  const { t } = useTranslation();
  return (
    <View style={layout.wrap}>
      <Pill label={t(`issues.priorities.${priority}`)} tone={PRIORITY_TONES[priority]} />
      <Pill label={t(`issues.statuses.${status}`)} tone={STATUS_TONES[status]} />
    </View>
  );
};

export default IssuePills;
