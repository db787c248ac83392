import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';

export const SocketContext = createContext(null);

/** @returns {import('./SocketClient').SocketClient} */
export const useSocket = () => useContext(SocketContext);

export function useSocketEvent(type, listener) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => socket.addListener(type, data => handleEvent(data)),
    [socket, type],
  );
}

/** Subscribes to `channels` while the component is mounted. */
export function useSocketChannels(channels) {
  const socket = useSocket();
  const channelList = channels.join(' ');
  useEffect(() => {
    const cleanups = channelList
      .split(' ')
      .filter(Boolean)
      .map(channel => socket.subscribeToChannel(channel));
    return () => cleanups.forEach(unsubscribe => unsubscribe());
  }, [socket, channelList]);
}

export function useIsSocketConnected() {
  const socket = useSocket();
  const subscribe = useCallback(
    listener => {
      const cleanups = ['connected', 'disconnected'].map(type =>
        socket.addListener(type, listener),
      );
      return () => cleanups.forEach(removeListener => removeListener());
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.isConnected);
}
