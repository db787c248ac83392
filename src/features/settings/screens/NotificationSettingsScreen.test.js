import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { baseQuery } from '../../../api/baseQuery';
import { selectToast } from '../../../store/toastSlice';
import { AccountContext } from '../../account/useAccount';
import { NOTIFICATION_ICONS } from '../../notifications/notificationIcons';
import { NOTIFICATION_KINDS_BY_ROLE } from '../notificationKinds';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

jest.mock('../../../api/baseQuery', () => ({
  ...jest.requireActual('../../../api/baseQuery'),
  baseQuery: jest.fn(),
}));
jest.useFakeTimers();

const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(100));
const getChatSwitch = () => screen.getByRole('switch', { name: /Chat/ });

async function toggleChat(saveResult) {
  baseQuery.mockImplementation(async ({ method }) =>
    method === 'PUT' ? saveResult : { data: { mutedKinds: [] } },
  );
  const { store } = renderWithProviders(
    <AccountContext value={{ role: 'player' }}>
      <NotificationSettingsScreen />
    </AccountContext>,
  );
  await flushRequests();
  fireEvent(getChatSwitch(), 'valueChange', false);
  await flushRequests();
  return store;
}

test('a saved toggle stays off', async () => {
  await toggleChat({ data: null });

  expect(getChatSwitch()).not.toBeChecked();
});

test('a failed save switches back and says why', async () => {
  const store = await toggleChat({
    error: { status: 503, message: 'Try again.' },
  });

  expect(getChatSwitch()).toBeChecked();
  expect(selectToast(store.getState()).message).toBe('Try again.');
});

test('every notification kind has a toggle', () => {
  const options = Object.values(NOTIFICATION_KINDS_BY_ROLE).flat();

  expect(new Set(options.map(({ kind }) => kind))).toEqual(
    new Set(Object.keys(NOTIFICATION_ICONS)),
  );
});
