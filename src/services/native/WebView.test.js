import '../../../jest/mockNativeModules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderWithProviders } from '../../../jest/renderWithProviders';
import { selectToast } from '../../store/toastSlice';
import { WebView } from './WebView';

async function renderWebView() {
  const handlers = { onPageLoad: jest.fn(), onError: jest.fn() };
  const { store } = renderWithProviders(
    <WebView url="https://pay.test" {...handlers} />,
  );
  await act(async () => {});
  return { store, ...handlers };
}

const requestUrl = url =>
  screen
    .UNSAFE_getByType('WebView')
    .props.onShouldStartLoadWithRequest({ url });

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test.each(['https://bank.test/3ds', 'about:srcdoc'])(
  '%s loads in the web view',
  async url => {
    await renderWebView();

    expect(requestUrl(url)).toBe(true);
  },
);

test.each([
  ['bank://approve?id=1', 'bank://approve?id=1'],
  ['intent://approve#Intent;package=a.b;scheme=bank;end', 'bank://approve'],
])('%s opens the app of %s', async (url, expectedUrl) => {
  await renderWebView();

  expect(requestUrl(url)).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a missing bank app shows a message and keeps the page', async () => {
  const { store, onError } = await renderWebView();
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await act(async () => requestUrl('bank://approve'));

  expect(selectToast(store.getState()).message).toMatch("your bank's app");
  expect(onError).not.toHaveBeenCalled();
});

test('a local file is neither loaded nor opened', async () => {
  await renderWebView();

  expect(requestUrl('file:///a.html')).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('the return link calls onPageLoad', async () => {
  const { onPageLoad } = await renderWebView();

  requestUrl('kickslot://processor/return');

  expect(onPageLoad).toHaveBeenCalledTimes(1);
});

test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'the %s event calls onError',
  async eventName => {
    const { onError } = await renderWebView();

    fireEvent(screen.UNSAFE_getByType('WebView'), eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
