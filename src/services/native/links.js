import { Linking, Platform } from 'react-native';

export const links = {
  openUrl: url => Linking.openURL(url),
  /** Each URL opens the platform's maps app, or the browser on a phone without it. */
  openDirections: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    ),
};
