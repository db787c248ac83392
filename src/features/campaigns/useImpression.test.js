import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useImpression } from './useImpression';

let mockIsFocused;
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => mockIsFocused,
}));
jest.mock('../../components', () => ({ useTopInset: () => 0 }));

function countImpressions({
  y = 80,
  durationMs = 5000,
  isFocused = true,
  appState = 'active',
}) {
  jest.useFakeTimers();
  mockIsFocused = isFocused;
  AppState.currentState = appState;
  const viewRef = {
    current: { measureInWindow: callback => callback(16, y, 358, 124) },
  };
  const onImpression = jest.fn();
  renderHook(() => useImpression(viewRef, 'banner', onImpression));
  jest.advanceTimersByTime(durationMs);
  return onImpression.mock.calls.length;
}

test('a banner that stays visible is reported once', () => {
  expect(countImpressions({})).toBe(1);
});

test.each([
  ['scrolled under the header', { y: -10 }],
  ['visible for half a second', { durationMs: 500 }],
  ['on an unfocused screen', { isFocused: false }],
  ['in a backgrounded app', { appState: 'background' }],
])('a banner %s is not reported', (_, options) => {
  expect(countImpressions(options)).toBe(0);
});
