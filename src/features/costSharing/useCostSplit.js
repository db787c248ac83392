import { useGetCostSplitQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';

/** `split` is nullish while loading, and if the user's side has no cost to share. */
export function useCostSplit(matchId) {
  const query = useSavedQuery(
    `cost-split:${matchId}`,
    useGetCostSplitQuery({ matchId }),
  );
  return { query, split: query.currentData?.split };
}
