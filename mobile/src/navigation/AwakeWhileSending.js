import { useSelector } from 'react-redux';
import { useAwakeScreen } from '../components/common/useAwakeScreen';
import { SENDING_PATIENCE_MS } from '../sync/backgroundSync';
import { useLingering } from '../utils/useLingering';

// By `connected`, because on a weak signal `online` drops at every cut.
const selectPhotosToSend = ({ sync }) => (sync.connected && sync.inFront ? sync.pendingPhotos : 0);

/** Keeps the screen on while photos are going. */
const AwakeWhileSending = () => {
  const count = useSelector(selectPhotosToSend);
  const stuckAtCount = useLingering(count, SENDING_PATIENCE_MS);
  useAwakeScreen('photos', count > 0 && !stuckAtCount);
  return null;
};

export default AwakeWhileSending;
