// Builds and starts the debug app, then forwards the ports of the API and the local OpenID provider
// on every emulator and USB device.
// With `localhost` reaching this computer, the API's absolute URLs and redirects work unchanged.
import androidTools from '@react-native-community/cli-platform-android';
import { API_PORT, OIDC_PORT, runReactNativeBuild } from './stack.mjs';

const { adb, getAdbPath, tryRunAdbReverse } = androidTools;

runReactNativeBuild('run-android');
for (const deviceId of adb.getDevices(getAdbPath())) {
  tryRunAdbReverse(API_PORT, deviceId);
  tryRunAdbReverse(OIDC_PORT, deviceId);
}
