import { useListConversationsInfiniteQuery } from '../../../api';
import { EmptyState, PaginatedList, RowSkeleton } from '../../../components';
import { ConversationCard } from './ConversationCard';

export function ConversationList({ onShowTeams }) {
  return (
    <PaginatedList
      query={useListConversationsInfiniteQuery()}
      skeleton={<RowSkeleton />}
      renderItem={conversation => (
        <ConversationCard conversation={conversation} />
      )}
      empty={
        <EmptyState
          icon="message-text-outline"
          title="No chats yet"
          message="Every team and every match has its own chat. Create or join a team to start talking."
          actionLabel="Go to teams"
          onAction={onShowTeams}
        />
      }
    />
  );
}
