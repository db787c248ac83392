import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { baseQuery } from '../../api/baseQuery';
import { useIsOffline } from '../../hooks/useIsOffline';

const revokePendingToken = () => async (dispatch, getState, services) => {
  // A keychain that cannot be read now is read again at the next attempt.
  const token = await services.revocationStorage.loadToken().catch(() => null);
  if (!token) {
    return;
  }
  const { error } = await baseQuery(
    { url: '/auth/sign-out', method: 'POST', token },
    { dispatch, getState, extra: services },
  );
  if (!error || error.status === 401) {
    await services.revocationStorage.clearToken();
  }
};

/** Completes a sign-out that did not reach the server: at launch, on reconnecting and at sign-in. */
export function usePendingRevocation(hasToken) {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isOffline) {
      dispatch(revokePendingToken());
    }
  }, [dispatch, hasToken, isOffline]);
}
