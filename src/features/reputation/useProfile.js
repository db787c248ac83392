import { useGetOwnRankQuery, useGetPlayerProfileQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';
import { useAccount } from '../account/useAccount';

/** The signed-in player's profile, readable offline. */
export function useOwnProfile() {
  const { id } = useAccount();
  return useSavedQuery('profile', useGetPlayerProfileQuery({ userId: id }));
}

export function useOwnRank(period) {
  const { region } = useAccount();
  return useSavedQuery(
    `own-rank:${region.id}:${period}`,
    useGetOwnRankQuery({ period }),
  );
}
