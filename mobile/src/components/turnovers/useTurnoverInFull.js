import { useEffect } from 'react';
import { turnoverInFull } from '../../queries/review';
import { prefetchPreviews } from '../../store/actions';
import { useAccount, useLocalQuery, useSyncStatus } from '../../store/hooks';

/**
 * The turnover's rows, or what `read` makes of them. All its previews are fetched at once, so that it
 * can be read offline.
 */
export const useTurnoverInFull = (turnoverId, read = turnoverInFull) => {
  const { workspace, member } = useAccount();
  const { online } = useSyncStatus();
  const query = useLocalQuery(read, {
    turnoverId,
    workspaceId: workspace?.id,
    viewerId: member?.id,
  });
  const uploadedIds = query.data?.photos
    .filter((photo) => photo.uploadedAt)
    .map((photo) => photo.id)
    .join();

  useEffect(() => {
    if (online && uploadedIds) prefetchPreviews(uploadedIds.split(','));
  }, [online, uploadedIds]);
  return query;
};
