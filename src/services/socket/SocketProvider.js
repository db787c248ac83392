import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { allTagTypes, api } from '../../api';
import { selectIsOffline } from '../../store/connectivitySlice';
import { endSession, selectToken } from '../../store/sessionSlice';
import { useServices } from '../ServicesContext';
import { SocketClient } from './SocketClient';
import { SocketContext } from './socketHooks';

/** Keeps the socket open while the app is signed in, online and in the foreground. */
export function SocketProvider({ children }) {
  const { apiBaseUrl, createSocket } = useServices();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isOffline = useSelector(selectIsOffline);
  const socket = useMemo(() => {
    const url = `${apiBaseUrl.replace(/^http/, 'ws')}/socket`;
    return new SocketClient(() => createSocket(url, token));
  }, [apiBaseUrl, createSocket, token]);

  useEffect(() => {
    const invalidateTags = tags => dispatch(api.util.invalidateTags(tags));
    const cleanups = [
      socket.addListener('resync', () => invalidateTags(allTagTypes)),
      socket.addListener('resources.changed', ({ tags }) =>
        invalidateTags(tags),
      ),
      socket.addListener('unauthorized', () => dispatch(endSession())),
    ];
    return () => cleanups.forEach(removeListener => removeListener());
  }, [dispatch, socket]);

  useEffect(() => {
    if (!token || isOffline) {
      return undefined;
    }
    socket.connect();
    const subscription = AppState.addEventListener('change', appState =>
      appState === 'background' ? socket.disconnect() : socket.connect(),
    );
    return () => {
      subscription.remove();
      socket.disconnect();
    };
  }, [isOffline, socket, token]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
