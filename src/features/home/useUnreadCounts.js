import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api, useGetUnreadCountsQuery } from '../../api';

const EMPTY_ENTRY = { endpointName: 'getUnreadCounts', value: null };

/**
 * Home's response has the first counts, so this query starts as an empty cache entry and sends no
 * request until one of its tags is invalidated.
 */
export function useUnreadCounts() {
  const dispatch = useDispatch();
  // Must precede the query's own effect, which fetches when it finds no entry.
  useEffect(() => {
    dispatch(api.util.upsertQueryEntries([EMPTY_ENTRY]));
  }, [dispatch]);
  return useGetUnreadCountsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
}
