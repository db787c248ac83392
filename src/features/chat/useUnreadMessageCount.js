import { useGetUnreadMessageCountQuery } from '../../api';

/** Without `conversationId`, counts in all of the user's chats. */
export const useUnreadMessageCount = conversationId =>
  useGetUnreadMessageCountQuery({ conversationId }).currentData?.unreadCount ??
  0;
