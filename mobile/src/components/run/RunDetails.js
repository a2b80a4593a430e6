import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const Line = ({ icon, children }) => (
  <View style={styles.line}>
    <Icon name={icon} size={17} />
    <AppText selectable style={[layout.fill, styles.text]}>
      {children}
    </AppText>
  </View>
);

/** When the turnover is due, and how to get in. */
const RunDetails = ({ turnover, property }) => {
  const { t } = useTranslation();
  const time = formatDateTime(turnover.dueAt, turnover.timezoneSnapshot);
  return (
    <View style={styles.details}>
      <Line icon="time-outline">{t('run.due', { time })}</Line>
      {property?.addressNote && <Line icon="location-outline">{property.addressNote}</Line>}
    </View>
  );
};

const styles = StyleSheet.create({
  details: { gap: space.xs },
  line: { flexDirection: 'row', gap: 6 },
  text: { fontSize: 14 },
});

export default RunDetails;
