import { version } from '../../package.json';
import { createFakePushService } from '../fakePushService';
import { TestLogins } from '../TestLogins';
import { authBrowser } from './authBrowser';
import { DatePicker } from './DatePicker';
import { captureView, imagePicker, sharing } from './files';
import { MapView } from './MapView';
import { cacheStorage, revocationStorage, tokenStorage } from './storage';

const apiBaseUrl = process.env.API_URL;

const connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, controller);
    window.addEventListener('offline', notifyListener, controller);
    notifyListener();
    return () => controller.abort();
  },
};

const geolocation = {
  getPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        { timeout: 10000 },
      ),
    ),
};

const links = {
  openUrl: async url => {
    window.open(url, '_blank', 'noopener');
  },
  openDirections: ({ lat, lng }) =>
    links.openUrl(
      `https://www.openstreetmap.org/directions?route=;${lat},${lng}`,
    ),
};

function WebView({ url, onPageLoad }) {
  return (
    <iframe
      className="web-view"
      title="Payment processor"
      src={url}
      onLoad={onPageLoad}
    />
  );
}

/** @type {import('../../src/services/ServicesContext').Services} */
export const previewServices = {
  apiBaseUrl,
  appVersion: version,
  tokenStorage,
  revocationStorage,
  cacheStorage,
  connectivity,
  geolocation,
  imagePicker,
  authBrowser,
  sharing,
  links,
  captureView,
  // The development server turns these subprotocols into the bearer header.
  createSocket: (url, token) => new WebSocket(url, ['bearer', token]),
  pushService: createFakePushService(apiBaseUrl),
  DatePicker,
  MapView,
  WebView,
  SignInFooter: TestLogins,
};
