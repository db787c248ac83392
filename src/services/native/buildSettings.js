import { Platform } from 'react-native';
import Config from 'react-native-config';

export function readApiBaseUrl() {
  const apiUrl = Config.API_URL;
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl ?? '')) {
    throw new Error(`API_URL in .env must be an HTTPS URL: API_URL=${apiUrl}`);
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Apple Maps needs no key. On Android, android/app/build.gradle sets HAS_MAPS_KEY. */
export const isMapAvailable = () =>
  Platform.OS === 'ios' || Config.HAS_MAPS_KEY === 'true';
