import '../../../jest/mockNativeModules';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { Linking, PermissionsAndroid, Platform, Share } from 'react-native';
import Config from 'react-native-config';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import * as Keychain from 'react-native-keychain';
import FileShare from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { readApiBaseUrl } from './buildSettings';
import { createNativeServices } from './createNativeServices';

const services = createNativeServices('https://api.kickslot.test');
const setPlatform = platform => jest.replaceProperty(Platform, 'OS', platform);

afterEach(() => {
  setPlatform('ios');
  jest.clearAllMocks();
});

describe('build settings', () => {
  test.each([undefined, '', 'https://', 'http://api.kickslot.test'])(
    'API_URL=%s is refused',
    apiUrl => {
      Config.API_URL = apiUrl;

      expect(readApiBaseUrl).toThrow(`HTTPS URL: API_URL=${apiUrl}`);
    },
  );

  test('a trailing slash is removed from API_URL', () => {
    Config.API_URL = 'https://api.kickslot.test/';

    expect(readApiBaseUrl()).toBe('https://api.kickslot.test');
  });

  test.each([
    ['ios', undefined, true],
    ['android', 'true', true],
    ['android', 'false', false],
  ])('on %s with HAS_MAPS_KEY=%s, a map is offered: %s', (os, key, hasMap) => {
    setPlatform(os);
    Config.HAS_MAPS_KEY = key;

    expect(createNativeServices('').MapView !== null).toBe(hasMap);
  });
});

describe('tokenStorage', () => {
  test.each([
    [{ username: 'session', password: 'token-1' }, 'token-1'],
    [false, null],
  ])('the keychain result %j loads as %s', async (result, expectedToken) => {
    Keychain.getGenericPassword.mockResolvedValue(result);

    expect(await services.tokenStorage.loadToken()).toBe(expectedToken);
  });

  test('a write that the keychain refuses rejects', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(services.tokenStorage.saveToken('token-1')).rejects.toThrow();
  });

  test('clearing resets the entry that saving wrote', async () => {
    Keychain.setGenericPassword.mockResolvedValue({ storage: 'keychain' });
    await services.tokenStorage.saveToken('token-1');
    const [, , { service }] = Keychain.setGenericPassword.mock.lastCall;

    await services.tokenStorage.clearToken();

    expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
  });
});

describe('geolocation', () => {
  function arrangeAndroidPermission({ isGranted, coarseResult }) {
    setPlatform('android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
    });
  }

  beforeEach(() =>
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 40.4, longitude: -3.7 } }),
    ),
  );

  test.each([1, 2, 3])('the error code %i resolves to null', async code => {
    Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
      onError({ code }),
    );

    expect(await services.geolocation.getPosition()).toBeNull();
  });

  test.each([
    ['granted', { lat: 40.4, lng: -3.7 }],
    ['denied', null],
    ['never_ask_again', null],
  ])('approximate location %s resolves to %j', async (result, expected) => {
    arrangeAndroidPermission({ isGranted: false, coarseResult: result });

    expect(await services.geolocation.getPosition()).toEqual(expected);
  });

  test('Android does not prompt again after a grant', async () => {
    arrangeAndroidPermission({ isGranted: true });

    await services.geolocation.getPosition();

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });
});

describe('imagePicker', () => {
  test('an asset resolves to a FormData file part', async () => {
    const asset = {
      uri: 'file:///a.png',
      fileName: 'a.png',
      type: 'image/png',
    };
    launchImageLibrary.mockResolvedValue({ assets: [asset] });

    expect(await services.imagePicker.pickImage('library')).toEqual({
      uri: 'file:///a.png',
      name: 'a.png',
      type: 'image/png',
    });
  });

  test('cancellation resolves to null', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await services.imagePicker.pickImage('library')).toBeNull();
  });

  test.each([
    ['permission', 'Allow Kickslot to use your camera'],
    ['camera_unavailable', 'This device has no camera'],
    ['others', "We couldn't open that photo"],
  ])('the error code %s rejects with "%s"', async (errorCode, message) => {
    launchCamera.mockResolvedValue({ errorCode, errorMessage: 'native' });

    await expect(services.imagePicker.pickImage('camera')).rejects.toThrow(
      message,
    );
  });
});

test.each([
  [{ type: 'success', url: 'kickslot://a?code=1' }, 'kickslot://a?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the auth session result %j resolves to %s', async (result, expectedUrl) => {
  InAppBrowser.openAuth.mockResolvedValue(result);

  const url = await services.authBrowser.openAuthSession('https://id.test');

  expect(url).toBe(expectedUrl);
});

describe('sharing', () => {
  const file = { fileName: 'a.ics', mimeType: 'text/calendar', base64: 'QQ==' };

  test('a dismissed text share resolves', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await expect(services.sharing.shareText('Join')).resolves.toBeUndefined();
  });

  test('a dismissed file share resolves', async () => {
    FileShare.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { dismissedAction: true, success: false };
    });

    await expect(services.sharing.shareFile(file)).resolves.toBeUndefined();
  });

  test.each([
    ['ios', 'a.ics'],
    ['android', 'a'],
  ])('on %s a file is shared as %s', async (platform, filename) => {
    setPlatform(platform);

    await services.sharing.shareFile(file);

    expect(FileShare.open.mock.lastCall[0]).toMatchObject({
      url: 'data:text/calendar;base64,QQ==',
      filename,
    });
  });

  test('a view is captured as a base64 PNG', async () => {
    const viewRef = { current: {} };

    await services.captureView(viewRef);

    expect(captureRef).toHaveBeenCalledWith(viewRef, {
      format: 'png',
      result: 'base64',
    });
  });
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=40.4,-3.7'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=40.4,-3.7'],
])('directions on %s open %s', async (platform, expectedUrl) => {
  setPlatform(platform);

  await services.links.openDirections({ lat: 40.4, lng: -3.7 });

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('NetInfo isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  services.connectivity.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the socket sends the token in the bearer header', () => {
  global.WebSocket = jest.fn();

  services.createSocket('wss://api.kickslot.test/socket', 'token-1');

  expect(WebSocket).toHaveBeenCalledWith(
    'wss://api.kickslot.test/socket',
    null,
    { headers: { Authorization: 'Bearer token-1' } },
  );
});

test('push without a vendor registers no device token', async () => {
  expect(await services.pushService.register()).toBeNull();
});
