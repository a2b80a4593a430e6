import { useSyncStatus } from '../store/hooks';

export const useHasUnsentWork = () => {
  const { pendingOps, pendingPhotos, notSentCount } = useSyncStatus();
  return pendingOps + pendingPhotos + notSentCount > 0;
};
