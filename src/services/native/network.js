import NetInfo from '@react-native-community/netinfo';

// The app probes its own API. NetInfo's probe would call a Google address from iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // `isConnected` is null while the state is unknown, which must not disable booking.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

/** The third parameter is React Native's extension to the WebSocket constructor. */
export const createSocket = (url, token) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
