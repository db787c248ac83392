import '../jest/mockNativeModules';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

const account = {
  id: 'user-1',
  role: 'player',
  isOnboarded: true,
  nickname: 'Dani',
  username: 'dani',
  region: { id: 'region-1', name: 'Centro', city: 'Madrid' },
};
const responsesByUrl = {
  '/me': account,
  '/config': { signInProviders: [{ id: 'google', name: 'Google' }] },
  '/auth/social-sign-in': { token: 'token-1', user: account },
};
const adapter = jest.fn(({ url }) =>
  url in responsesByUrl
    ? Promise.resolve({ status: 200, data: responsesByUrl[url] })
    : Promise.reject({ response: { status: 404 } }),
);
let Root;

function deliverLink(url) {
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  return act(async () => onUrl({ url }));
}

/** On Android, the auth browser's redirect also arrives as a deep link. */
async function signInWithProvider() {
  const url = 'kickslot://auth-callback?code=code-1';
  const button = await screen.findByText(/Google/);
  await deliverLink(url);
  InAppBrowser.openAuth.mockResolvedValue({ type: 'success', url });
  setGenericPassword.mockResolvedValue({ storage: 'keychain' });
  fireEvent.press(button);
}

beforeAll(() => {
  axios.defaults.adapter = adapter;
  global.WebSocket = jest.fn(() => ({ close: jest.fn() }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([appName]) => appName === 'Kickslot',
  );
  Root = getComponent();
}, 600000);

beforeEach(() => {
  jest.useFakeTimers();
  clearAllMockStorages();
  getGenericPassword.mockResolvedValue(false);
  Linking.getInitialURL.mockResolvedValue(null);
});

describe(`the production entry on ${Platform.OS}`, () => {
  test('a new install shows sign-in without test logins', async () => {
    render(<Root />);

    expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
    expect(screen.queryByText('Test logins')).toBeNull();
  });

  test('a stored token opens the tabs on the API of the build settings', async () => {
    getGenericPassword.mockResolvedValue({ password: 'token-1' });

    render(<Root />);

    expect(await screen.findByText('Profile')).toBeOnTheScreen();
    expect(adapter).toHaveBeenCalledWith(
      expect.objectContaining({
        baseURL: 'https://api.kickslot.test',
        url: '/me',
      }),
    );
  });

  test('a deep link opens its screen from a cold start', async () => {
    getGenericPassword.mockResolvedValue({ password: 'token-1' });
    Linking.getInitialURL.mockResolvedValue('kickslot://notifications');

    render(<Root />);

    expect(await screen.findByText('Notifications')).toBeOnTheScreen();
  });

  test('a slow cold start keeps its deep link', async () => {
    getGenericPassword.mockResolvedValue({ password: 'token-1' });
    Linking.getInitialURL.mockImplementation(
      () =>
        new Promise(resolve =>
          setTimeout(resolve, 1000, 'kickslot://notifications'),
        ),
    );

    render(<Root />);

    expect(await screen.findByText('Notifications')).toBeOnTheScreen();
  });

  test('a deep link opens its screen from a cold start that is signed out', async () => {
    Linking.getInitialURL.mockResolvedValue('kickslot://notifications');
    render(<Root />);

    await signInWithProvider();

    expect(await screen.findByText('Notifications')).toBeOnTheScreen();
  });

  test('the return from checkout keeps the current screen', async () => {
    getGenericPassword.mockResolvedValue({ password: 'token-1' });
    Linking.getInitialURL.mockResolvedValue('kickslot://notifications');
    render(<Root />);
    await screen.findByText('Notifications');

    await deliverLink('kickslot://processor/return');

    expect(screen.getByText('Notifications')).toBeOnTheScreen();
  });

  test('a deep link opens its screen while the app runs', async () => {
    getGenericPassword.mockResolvedValue({ password: 'token-1' });
    render(<Root />);
    await screen.findByText('Profile');

    await deliverLink('kickslot://notifications');

    expect(await screen.findByText('Notifications')).toBeOnTheScreen();
  });
});
