import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../store/hooks';
import { layout, space } from '../../theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Pill from '../common/Pill';
import StatePill from './StatePill';

/** The property and the state, and a warning while the turnover is not `complete` on this device. */
const TurnoverHeading = ({ turnover, state, complete, children }) => {
  const { t } = useTranslation();
  const { online } = useSyncStatus();
  return (
    <>
      <View style={styles.heading}>
        <View style={[layout.wrap, styles.title]}>
          <AppText variant="title" style={layout.shrink}>
            {turnover.propertyNameSnapshot}
          </AppText>
          <StatePill state={state} style={styles.pill} />
          {turnover.round > 1 && (
            <Pill label={t('trail.round', { round: turnover.round })} style={styles.pill} />
          )}
        </View>
        {children}
      </View>
      {!complete && (
        <Banner
          tone="warning"
          icon="cloud-download-outline"
          title={t('evidence.partial')}
          message={t(online ? 'evidence.partialOnline' : 'evidence.partialOffline')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  title: { rowGap: space.xs },
  pill: { alignSelf: 'center' },
});

export default TurnoverHeading;
