import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../../package.json';
import { authBrowser } from './authBrowser';
import { isMapAvailable } from './buildSettings';
import { DatePicker } from './DatePicker';
import { geolocation } from './geolocation';
import { imagePicker } from './imagePicker';
import { links } from './links';
import { MapView } from './MapView';
import { connectivity, createSocket } from './network';
import { pushService } from './pushService';
import { captureView, sharing } from './sharing';
import { revocationStorage, tokenStorage } from './tokenStorage';
import { WebView } from './WebView';

/** @returns {import('../ServicesContext').Services} */
export function createNativeServices(apiBaseUrl) {
  return {
    apiBaseUrl,
    appVersion: version,
    tokenStorage,
    revocationStorage,
    cacheStorage: createAsyncStorage('cache'),
    connectivity,
    geolocation,
    imagePicker,
    authBrowser,
    sharing,
    links,
    captureView,
    createSocket,
    pushService,
    DatePicker,
    MapView: isMapAvailable() ? MapView : null,
    WebView,
  };
}
