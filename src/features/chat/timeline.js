import { differenceInCalendarDays, differenceInMinutes } from 'date-fns';
import { listPageItems } from '../../api';

const MAX_GROUP_GAP_MINUTES = 5;

/**
 * Extends the fetched `history` with `liveMessages` (by sequence), newest first. A live message
 * that follows a gap is withheld, so `messages` is complete up to `syncedSequence`.
 */
export function mergeMessages(history, liveMessages) {
  const messages = listPageItems(history);
  let syncedSequence = history?.pages[0].lastSequence ?? 0;
  while (history && liveMessages[syncedSequence + 1]) {
    syncedSequence += 1;
    messages.unshift(liveMessages[syncedSequence]);
  }
  return { messages, syncedSequence };
}

/** The oldest message of another user that was unread when `history` was fetched. */
export const findFirstUnreadMessage = (history, userId) =>
  listPageItems(history)
    .filter(
      ({ sender, sequence }) =>
        sender.id !== userId && sequence > history.pages[0].readSequence,
    )
    .pop();

/** The `clientId` identifies a stored message whose acknowledgement was lost. */
export const isMessageSynced = (outboxMessage, { messages, syncedSequence }) =>
  outboxMessage.sequence <= syncedSequence ||
  messages.some(({ clientId }) => clientId === outboxMessage.clientId);

const isLaterDay = (message, previous) =>
  differenceInCalendarDays(
    new Date(message.createdAt),
    new Date(previous.createdAt),
  ) > 0;

const isSameGroup = (message, previous) =>
  message.sender.id === previous.sender.id &&
  !isLaterDay(message, previous) &&
  differenceInMinutes(
    new Date(message.createdAt),
    new Date(previous.createdAt),
  ) < MAX_GROUP_GAP_MINUTES;

/** `messages` and the returned rows are newest first. */
export const buildRows = (messages, firstUnreadMessage) =>
  messages.map((message, index) => {
    const previous = messages[index + 1];
    const isFirstUnread = message === firstUnreadMessage;
    return {
      key: `${message.sender.id}:${message.clientId}`,
      message,
      isFirstOfDay: !previous || isLaterDay(message, previous),
      isFirstUnread,
      isFirstOfGroup:
        !previous || isFirstUnread || !isSameGroup(message, previous),
    };
  });
