import '../jest/mockNativeModules';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, Linking, Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';

const account = {
  id: 'user-1',
  role: 'player',
  isOnboarded: true,
  nickname: 'Dani',
  username: 'dani',
  region: { id: 'region-1', name: 'Centro', city: 'Madrid' },
};
const adapter = jest.fn(config =>
  config.url === '/me'
    ? Promise.resolve({ status: 200, data: account })
    : Promise.reject({ response: { status: 404 } }),
);
let Root;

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

  test('a deep link opens its screen while the app runs', async () => {
    getGenericPassword.mockResolvedValue({ password: 'token-1' });
    render(<Root />);
    await screen.findByText('Profile');
    const [, openUrl] = Linking.addEventListener.mock.lastCall;

    await act(async () => openUrl({ url: 'kickslot://notifications' }));

    expect(await screen.findByText('Notifications')).toBeOnTheScreen();
  });
});
