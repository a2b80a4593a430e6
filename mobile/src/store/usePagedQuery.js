import { useState } from 'react';
import { useLocalQuery } from './hooks';

/**
 * `useLocalQuery` for a long list. The query also gets a `limit`, and answers `{rows, ...}`.
 * `showMore` raises the limit by a page; other `params` start over from the first page, and
 * other `passingParams`, such as the time, do not.
 */
export const usePagedQuery = (query, params, pageSize, passingParams) => {
  const subject = JSON.stringify(params);
  const [reached, setReached] = useState(null);
  const limit = reached?.subject === subject ? reached.limit : pageSize;
  const result = useLocalQuery(query, { ...params, ...passingParams, limit });
  const showMore = () => {
    if (result.data?.rows.length >= limit) setReached({ subject, limit: limit + pageSize });
  };
  return { ...result, showMore };
};
