import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { allTagTypes, api, useGetAppConfigQuery } from '../api';
import { useServices } from '../services/ServicesContext';
import { setNetworkConnected } from '../store/connectivitySlice';
import { useIsOffline } from './useIsOffline';

const PROBE_INTERVAL_MS = 4000;

/** Tracks the network, probes the API while offline, and refetches once it is back. */
export function useConnectivityMonitor() {
  const { connectivity } = useServices();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const wasOffline = useRef(false);
  useGetAppConfigQuery(undefined, {
    pollingInterval: isOffline ? PROBE_INTERVAL_MS : 0,
  });

  useEffect(
    () =>
      connectivity.subscribe(isConnected =>
        dispatch(setNetworkConnected(isConnected)),
      ),
    [connectivity, dispatch],
  );

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      dispatch(api.util.invalidateTags(allTagTypes));
    }
    wasOffline.current = isOffline;
  }, [dispatch, isOffline]);
}
