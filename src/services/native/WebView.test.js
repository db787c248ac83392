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

const openWindow = targetUrl =>
  fireEvent(screen.UNSAFE_getByType('WebView'), 'openWindow', {
    nativeEvent: { targetUrl },
  });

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

test.each([
  ['https%3A%2F%2Fbank.test%2Fweb', 'https://bank.test/web'],
  ['file%3A%2F%2F%2Fa.html', 'bank://approve'],
])(
  'without the bank app, the fallback %s ends at %s',
  async (fallbackUrl, expectedUrl) => {
    await renderWebView();
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await act(async () =>
      requestUrl(
        `intent://approve#Intent;scheme=bank;S.browser_fallback_url=${fallbackUrl};end`,
      ),
    );

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);

test.each(['https://bank.test/terms', 'bank://approve'])(
  'a new window for %s opens outside the web view',
  async url => {
    await renderWebView();

    openWindow(url);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

test.each(['', 'about:blank'])(
  'a new window for "%s" is ignored',
  async url => {
    await renderWebView();

    openWindow(url);

    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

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
