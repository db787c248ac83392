import { useDispatch, useSelector } from 'react-redux';
import { useSignOutMutation } from '../../api';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { endSession, selectToken } from '../../store/sessionSlice';

const REVOCATION_TIMEOUT_MS = 4000;

/**
 * Ends the local session. A token that the server does not revoke in time is left to
 * `usePendingRevocation`.
 *
 * @returns {[signOut: Function, isPending: boolean]}
 */
export function useSignOut() {
  const dispatch = useDispatch();
  const { revocationStorage } = useServices();
  const token = useSelector(selectToken);
  const [revokeToken] = useSignOutMutation();
  return useAsyncAction(async () => {
    const request = revokeToken();
    const timer = setTimeout(request.abort, REVOCATION_TIMEOUT_MS);
    const { error } = await request;
    clearTimeout(timer);
    try {
      if (error) {
        await revocationStorage.saveToken(token);
      }
    } finally {
      await dispatch(endSession());
    }
  });
}
