import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api, useGetChallengeQuery } from '../../api';
import { useCountdown } from '../../hooks/useCountdown';
import {
  useSocketChannels,
  useSocketEvent,
} from '../../services/socket/socketHooks';

// `secondsLeft` is rounded down, so the deadline can be up to a second later.
const DEADLINE_MARGIN_MS = 1000;

/** Returns a challenge's `query` and `secondsLeft`. It refetches on a change and at the deadline. */
export function useLiveChallenge(challengeId) {
  const dispatch = useDispatch();
  const query = useGetChallengeQuery({ challengeId });
  const { currentData: challenge, fulfilledTimeStamp, refetch } = query;
  const secondsLeft = useCountdown(challenge?.secondsLeft, fulfilledTimeStamp);

  useSocketChannels(challenge ? [`field:${challenge.field.id}`] : []);
  useSocketEvent('challenge.updated', update => {
    if (update.challengeId === challengeId) {
      dispatch(api.util.invalidateTags(['challenges']));
    }
  });
  useEffect(() => {
    if (secondsLeft !== 0) {
      return undefined;
    }
    const timer = setTimeout(refetch, DEADLINE_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [fulfilledTimeStamp, refetch, secondsLeft]);

  return { query, secondsLeft };
}
