import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

// On iOS, the timeout includes the time that the permission prompt is open.
const POSITION_OPTIONS = { timeout: 20000, maximumAge: 300000 };

async function requestAndroidPermission() {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return true;
  }
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

export const geolocation = {
  async getPosition() {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !(await requestAndroidPermission())) {
      return null;
    }
    Geolocation.setRNConfiguration({
      // The library's Android request prompts again whenever only approximate location is granted.
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        POSITION_OPTIONS,
      ),
    );
  },
};
