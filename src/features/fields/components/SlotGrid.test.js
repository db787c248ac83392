import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../jest/renderWithProviders';
import { api } from '../../../api';
import { SocketClient } from '../../../services/socket/SocketClient';
import { SocketContext } from '../../../services/socket/socketHooks';
import { formatMoney } from '../../../utils/money';
import { useLiveSlotGrid } from '../useLiveSlotGrid';
import { useSlotSelection } from '../useSlotSelection';
import { SlotGrid } from './SlotGrid';

jest.mock('../../../api/baseQuery', () => ({
  baseQuery: async () => ({
    data: { days: [{ date: '2027-01-16', slots: mockSlots }] },
  }),
}));
// A free slot's tile formats its price once per render.
jest.mock('../../../utils/money', () => ({ formatMoney: jest.fn(String) }));

const mockSlots = [18, 19, 20].map(hour => ({
  start: `2027-01-16T${hour}:00:00+01:00`,
  end: `2027-01-16T${hour + 1}:00:00+01:00`,
  status: hour === 19 ? 'held' : 'free',
  price: hour * 100,
}));

function LiveGrid() {
  const days = useLiveSlotGrid('field').currentData?.days;
  const selection = useSlotSelection(days ?? []);
  return days && <SlotGrid days={days} currency="EUR" selection={selection} />;
}

test('slot.updated renders only the slot that changed', async () => {
  const socket = new SocketClient();
  const { store, unmount } = renderWithProviders(
    <SocketContext value={socket}>
      <LiveGrid />
    </SocketContext>,
  );
  await screen.findByLabelText('19:00, On hold');
  formatMoney.mockClear();

  await act(async () =>
    socket.emitEvent('slot.updated', {
      ...mockSlots[1],
      fieldId: 'field',
      status: 'free',
    }),
  );

  expect(await screen.findByLabelText('19:00, 1900')).toBeEnabled();
  expect(formatMoney.mock.calls).toEqual([[1900, 'EUR']]);
  unmount();
  store.dispatch(api.util.resetApiState());
});
