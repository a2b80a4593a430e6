import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useSyncStatus } from '../../store/hooks';
import { bannerTones, layout, space } from '../../theme';
import { useLingering } from '../../utils/useLingering';
import Icon from './Icon';
import Tappable from './Tappable';

// A quick upload comes and goes without moving the page under the user's thumb.
const QUIET_UPLOAD_MS = 4000;

/** Says, above every page, when work is waiting or was not sent. It opens the list of that work. */
const SyncStrip = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { online, pendingOps, pendingPhotos, notSentCount, needsNewerServer } = useSyncStatus();
  const slowUpload = useLingering(pendingPhotos > 0, QUIET_UPLOAD_MS);
  if (online && notSentCount === 0 && !slowUpload && !needsNewerServer) return null;

  const parts = [
    !online && t('outbox.offline'),
    needsNewerServer && t('outbox.serverTooOld'),
    pendingPhotos > 0 && t('outbox.photosWaiting', { count: pendingPhotos }),
    pendingPhotos === 0 && pendingOps > 0 && t('outbox.changesWaiting', { count: pendingOps }),
    notSentCount > 0 && t('outbox.notSentCount', { count: notSentCount }),
  ];
  const { fill, border, text } =
    bannerTones[notSentCount > 0 ? 'error' : online ? 'info' : 'warning'];
  return (
    <Tappable
      onPress={() => navigation.navigate('Outbox')}
      style={[layout.row, styles.strip, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={online ? 'cloud-upload-outline' : 'cloud-offline-outline'} color={text} />
      <Text style={[styles.label, { color: text }]}>{parts.filter(Boolean).join(' · ')}</Text>
      <Icon name="chevron-forward" size={16} color={text} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.page, paddingVertical: space.xs, borderBottomWidth: 1 },
  label: { flex: 1, fontSize: 14, fontWeight: '700' },
});

export default SyncStrip;
