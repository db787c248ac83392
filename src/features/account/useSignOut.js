import { useDispatch } from 'react-redux';
import { useSignOutMutation } from '../../api';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { endSession } from '../../store/sessionSlice';

const REVOCATION_TIMEOUT_MS = 4000;

/**
 * Revokes the token if the server answers in time, and ends the local session in any case.
 *
 * @returns {[signOut: Function, isPending: boolean]}
 */
export function useSignOut() {
  const dispatch = useDispatch();
  const [revokeToken] = useSignOutMutation();
  return useAsyncAction(async () => {
    const request = revokeToken();
    const timer = setTimeout(request.abort, REVOCATION_TIMEOUT_MS);
    await request;
    clearTimeout(timer);
    await dispatch(endSession());
  });
}
