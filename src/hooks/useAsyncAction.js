import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../api';
import { showToast } from '../store/toastSlice';

/**
 * Wraps `action` so that it cannot run twice at once. A failure goes to `onError`, which by
 * default shows its message in a toast.
 *
 * @returns {[runAction: Function, isPending: boolean]}
 */
export function useAsyncAction(action, onError) {
  const dispatch = useDispatch();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      if (onError) {
        onError(error);
      } else {
        dispatch(showToast(getErrorMessage(error)));
      }
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
