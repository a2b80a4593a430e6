import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import { useWhen } from '../../utils/useWhen';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Spinner from '../common/Spinner';
import Lens from './Lens';
import { openSettings } from './openSettings';

const FAILURE_TEXTS = { missed: 'run.camera.missed', full: 'errors.device_full' };

const Obstacle = ({ title, message, actionLabel, onAction }) => (
  <ScrollView tabIndex={0} style={StyleSheet.absoluteFill} contentContainerStyle={styles.middle}>
    <Card role="alert" style={styles.obstacle}>
      <AppText variant="section">{title}</AppText>
      <AppText>{message}</AppText>
      <ActionButton title={actionLabel} onPress={onAction} />
    </Card>
  </ScrollView>
);

/** The live picture of a `useCamera`, or why there is none. Children lie over the picture. */
const Viewfinder = ({ camera, deniedHint, children }) => {
  const { t } = useTranslation();
  const { status, failure, restart } = camera;
  // A phone runs one camera at a time, and the screen on top may want it.
  const live = useIsFocused() || camera.isShooting();
  useWhen(!live, restart);
  return (
    <View style={layout.fill}>
      {live && <Lens key={camera.starts} {...camera.lens} />}
      {(status === 'asking' || status === 'starting') && <Spinner />}
      {(status === 'starting' || status === 'ready') && children}
      {status === 'denied' && (
        <Obstacle
          title={t('run.camera.deniedTitle')}
          message={deniedHint}
          actionLabel={t('run.camera.openSettings')}
          onAction={openSettings}
        />
      )}
      {status === 'broken' && (
        <Obstacle
          title={t('run.camera.brokenTitle')}
          message={t('run.camera.brokenHint')}
          actionLabel={t('common.retry')}
          onAction={restart}
        />
      )}
      {failure && status !== 'broken' && (
        <Banner tone="error" title={t(FAILURE_TEXTS[failure])} style={styles.failure} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.page },
  obstacle: { width: '100%', maxWidth: 400, gap: space.md, padding: space.page },
  failure: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
});

export default Viewfinder;
