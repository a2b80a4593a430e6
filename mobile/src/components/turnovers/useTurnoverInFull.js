import { useEffect } from 'react';
import { turnoverInFull } from '../../queries/review';
import { prefetchPreviews } from '../../store/actions';
import { useAccount, useLocalQuery, useSyncStatus } from '../../store/hooks';

/** The turnover's rows. All its previews are fetched at once, so that it can be read offline. */
export const useTurnoverInFull = (turnoverId) => {
  const { workspace } = useAccount();
  const { online } = useSyncStatus();
  const query = useLocalQuery(turnoverInFull, { turnoverId, workspaceId: workspace?.id });
  const uploadedIds = query.data?.photos
    .filter((photo) => photo.uploadedAt)
    .map((photo) => photo.id)
    .join();

  useEffect(() => {
    if (online && uploadedIds) prefetchPreviews(uploadedIds.split(','));
  }, [online, uploadedIds]);
  return query;
};
