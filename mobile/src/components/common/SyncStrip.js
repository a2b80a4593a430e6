import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useSyncStatus } from '../../store/hooks';
import { bannerTones, layout, space } from '../../theme';
import { useLingering } from '../../utils/useLingering';
import Icon from './Icon';
import Tappable from './Tappable';

// Work that is sent quickly comes and goes without moving the page under the user's thumb.
const QUIET_SENDING_MS = 4000;

const troubleOf = ({ online, needsNewerServer, sendFailing, receiveFailing }) => {
  if (!online) return 'offline';
  if (needsNewerServer) return 'serverTooOld';
  if (sendFailing) return 'sendTrouble';
  return receiveFailing ? 'receiveTrouble' : null;
};

/** Says, above every page, when work is waiting or sync is in trouble. It opens the details. */
const SyncStrip = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { online, pendingOps, pendingPhotos, notSentCount } = status;
  const trouble = troubleOf(status);
  const slowSending = useLingering(pendingOps + pendingPhotos > 0, QUIET_SENDING_MS);
  if (!trouble && notSentCount === 0 && !slowSending) return null;

  const showsOps = pendingOps > 0 && (pendingPhotos === 0 || trouble === 'sendTrouble');
  const parts = [
    trouble && t(`outbox.${trouble}`),
    pendingPhotos > 0 && t('outbox.photosWaiting', { count: pendingPhotos }),
    showsOps && t('outbox.changesWaiting', { count: pendingOps }),
    notSentCount > 0 && t('outbox.notSentCount', { count: notSentCount }),
    !trouble && pendingPhotos > 0 && t('outbox.keepOpen'),
  ];
  const { fill, border, text } =
    bannerTones[notSentCount > 0 ? 'error' : trouble ? 'warning' : 'info'];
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
