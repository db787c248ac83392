import { act, renderHook } from '@testing-library/react-native';
import { useListChatMessagesInfiniteQuery } from '../../api';
import { SocketClient } from '../../services/socket/SocketClient';
import { SocketContext } from '../../services/socket/socketHooks';
import { useMessageHistory } from './useMessageHistory';

jest.mock('../../api', () => ({
  ...jest.requireActual('../../api'),
  useListChatMessagesInfiniteQuery: jest.fn(),
}));

const createMessage = sequence => ({ conversationId: 'team-1', sequence });

function renderHistory() {
  const refetch = jest.fn();
  const socket = new SocketClient(jest.fn());
  const mockHistory = sequences =>
    useListChatMessagesInfiniteQuery.mockReturnValue({
      refetch,
      currentData: {
        pages: [
          { items: sequences.map(createMessage), lastSequence: sequences[0] },
        ],
      },
    });
  mockHistory([1]);
  const { result, rerender } = renderHook(
    () => useMessageHistory('team-1', true),
    {
      wrapper: ({ children }) => (
        <SocketContext value={socket}>{children}</SocketContext>
      ),
    },
  );
  return {
    refetch,
    emitEvent: (type, data) => act(() => socket.emitEvent(type, data)),
    listSequences: () =>
      result.current.timeline.messages.map(({ sequence }) => sequence),
    resolveRefetch: sequences => {
      mockHistory(sequences);
      rerender();
    },
  };
}

test('the next message is shown once, without a refetch', () => {
  const { refetch, emitEvent, listSequences } = renderHistory();

  emitEvent('chat.message', createMessage(2));
  emitEvent('chat.accepted', createMessage(2));

  expect(listSequences()).toEqual([2, 1]);
  expect(refetch).not.toHaveBeenCalled();
});

test("another conversation's message is ignored", () => {
  const { emitEvent, listSequences } = renderHistory();

  emitEvent('chat.message', { conversationId: 'team-2', sequence: 2 });

  expect(listSequences()).toEqual([1]);
});

test('messages missed before a reconnect are fetched and merged in order', () => {
  const { refetch, emitEvent, listSequences, resolveRefetch } = renderHistory();

  emitEvent('subscribed', { channel: 'chat:team-1', lastSequence: 3 });
  emitEvent('chat.message', createMessage(4));
  resolveRefetch([3, 2, 1]);

  expect(refetch).toHaveBeenCalledTimes(1);
  expect(listSequences()).toEqual([4, 3, 2, 1]);
});
