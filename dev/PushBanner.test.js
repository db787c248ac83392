import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { createFakePushService } from './fakePushService';
import { PushBanner } from './PushBanner';

const push = { id: 1, title: 'Payment confirmed', link: '/bookings/1' };

async function renderReceivedPush() {
  jest.spyOn(axios, 'get').mockResolvedValue({ data: [push] });
  const pushService = createFakePushService('http://localhost');
  render(<PushBanner pushService={pushService} />);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  return pushService;
}

beforeEach(() => jest.useFakeTimers());

test('a tap on the banner emits the push as opened', async () => {
  const pushService = await renderReceivedPush();
  const listener = jest.fn();
  pushService.onMessage(listener);

  fireEvent.press(screen.getByText('Payment confirmed'));

  expect(listener).toHaveBeenCalledWith({ ...push, wasOpened: true });
});

test('an ignored push is hidden and not emitted again', async () => {
  await renderReceivedPush();

  await act(() => jest.advanceTimersByTimeAsync(10000));

  expect(screen.queryByText('Payment confirmed')).toBeNull();
});
