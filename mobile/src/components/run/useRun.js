import { useMemo } from 'react';
import { readRun } from '../../queries/run';
import { useAccount, useLocalQuery, usePendingCaptures } from '../../store/hooks';
import { itemsAsShown } from './runState';

/** A `useLocalQuery` result for one turnover, whose items include the shots not yet compressed. */
export const useRun = (turnoverId) => {
  const { workspace } = useAccount();
  const query = useLocalQuery(readRun, { turnoverId, workspaceId: workspace?.id });
  const captures = usePendingCaptures();
  const data = useMemo(
    () => query.data && { ...query.data, items: itemsAsShown(query.data, captures) },
    [query.data, captures],
  );
  return { ...query, data };
};
