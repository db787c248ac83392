import { getStateFromPath } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { linking } from './linking';

/**
 * Returns the container's `linking` option. A link that opens before `isOnboarded` is followed
 * after it. Only links are deferred, so a navigation left over from one session never reaches
 * the next.
 */
export function useDeferredLinking(navigationRef, isOnboarded) {
  const deferredState = useRef(undefined);

  useEffect(() => {
    if (isOnboarded && deferredState.current) {
      navigationRef.resetRoot(deferredState.current);
      deferredState.current = undefined;
    }
  }, [isOnboarded, navigationRef]);

  return useMemo(() => {
    function deferPath(path, config) {
      // The social sign-in redirect matches no route, and must not replace a deferred link.
      deferredState.current =
        getStateFromPath(path, config) ?? deferredState.current;
      return undefined;
    }
    return isOnboarded ? linking : { ...linking, getStateFromPath: deferPath };
  }, [isOnboarded]);
}
