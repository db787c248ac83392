import { useListPendingRatingsQuery } from '../../../api';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { RatingPrompt } from './RatingPrompt';

/** Home's prompt for the rating that closes first. */
export function PendingRatingCard() {
  const { data } = useListPendingRatingsQuery();
  const isOffline = useIsOffline();
  return data?.length && !isOffline ? <RatingPrompt {...data[0]} /> : null;
}
