import {
  buildRows,
  findFirstUnreadMessage,
  isMessageSynced,
  mergeMessages,
} from './timeline';

const createMessage = sequence => ({
  sequence,
  clientId: `client-${sequence}`,
});
const createHistory = (sequences, lastSequence) => ({
  pages: [{ items: sequences.map(createMessage), lastSequence }],
});
const createLiveMessages = sequences =>
  Object.fromEntries(
    sequences.map(sequence => [sequence, createMessage(sequence)]),
  );

test.each([
  ['orders live messages by sequence', [2, 1], 2, [4, 3], [4, 3, 2, 1]],
  ['repeats no fetched message', [2, 1], 2, [2, 3], [3, 2, 1]],
  ['withholds a message that follows a gap', [1], 1, [3], [1]],
  ['continues after a message that the server left out', [1], 2, [3], [3, 1]],
  ['drops a live message that was hidden since', [1], 2, [2], [1]],
])('mergeMessages %s', (_, fetched, lastSequence, live, expected) => {
  const { messages } = mergeMessages(
    createHistory(fetched, lastSequence),
    createLiveMessages(live),
  );

  expect(messages.map(({ sequence }) => sequence)).toEqual(expected);
});

test.each([
  [{ clientId: 'client-2' }, true],
  [{ clientId: 'client-1', sequence: 1 }, true],
  [{ clientId: 'client-4', sequence: 4 }, false],
  [{ clientId: 'unsent' }, false],
])('isMessageSynced(%j) is %s', (outboxMessage, expected) => {
  const timeline = mergeMessages(createHistory([2], 2), {});

  expect(isMessageSynced(outboxMessage, timeline)).toBe(expected);
});

test('a day starts at local midnight, and a group at a new sender, day or pause', () => {
  const messages = [
    ['marta', '2027-01-17T00:10'],
    ['marta', '2027-01-17T00:03'],
    ['dani', '2027-01-17T00:02'],
    ['dani', '2027-01-17T00:01'],
    ['dani', '2027-01-16T23:59'],
  ].map(([id, createdAt]) => ({ sender: { id }, createdAt }));

  const rows = buildRows(messages);

  expect(rows.map(row => row.isFirstOfDay)).toEqual([
    false,
    false,
    false,
    true,
    true,
  ]);
  expect(rows.map(row => row.isFirstOfGroup)).toEqual([
    true,
    true,
    false,
    true,
    true,
  ]);
});

test("the first unread message is the oldest of another user's after the marker", () => {
  const items = [
    [4, 'marta'],
    [3, 'marta'],
    [2, 'dani'],
    [1, 'marta'],
  ].map(([sequence, id]) => ({ sequence, sender: { id } }));

  const message = findFirstUnreadMessage(
    { pages: [{ items, readSequence: 1 }] },
    'dani',
  );

  expect(message.sequence).toBe(3);
});
