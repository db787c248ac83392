import { useDispatch } from 'react-redux';
import { saveResponse } from '../../store/offlineCacheSlice';
import { startSession } from '../../store/sessionSlice';
import { ACCOUNT_CACHE_KEY } from '../account/useAccount';

/** Returns a function that starts the session of a `SignInResponse`. */
export function useSignIn() {
  const dispatch = useDispatch();
  return ({ token, user }) => {
    // With the account at hand, the navigator stays mounted and keeps a pending deep link.
    dispatch(
      saveResponse({ key: ACCOUNT_CACHE_KEY, data: user, savedAt: Date.now() }),
    );
    return dispatch(startSession(token));
  };
}
