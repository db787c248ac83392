import { listPageItems, useListMatchesInfiniteQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';

/** The user's next match that has not ended, also offline. `match` is undefined without one. */
export function useNextMatch() {
  const query = useSavedQuery(
    'next-match',
    useListMatchesInfiniteQuery({ limit: 1 }),
  );
  return { query, match: listPageItems(query.currentData)[0] };
}
