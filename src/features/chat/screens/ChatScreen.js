import { useGetConversationQuery } from '../../../api';
import {
  IconButton,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../../components';
import { isAccessError } from '../../../hooks/useSavedQuery';
import { describeConversation } from '../chatLabels';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { ChatThread } from '../components/ChatThread';

export function ChatScreen({ navigation, route }) {
  const { conversationId } = route.params;
  const query = useGetConversationQuery({ conversationId });
  const conversation = isAccessError(query.error)
    ? undefined
    : query.currentData;
  return (
    <Screen>
      <ScreenHeader
        title={conversation?.title ?? 'Chat'}
        subtitle={conversation && describeConversation(conversation)}
      >
        {conversation?.team && (
          <IconButton
            icon="account-group-outline"
            label="View team"
            onPress={() =>
              navigation.navigate('Team', { teamId: conversationId })
            }
          />
        )}
        {conversation?.match && (
          <IconButton
            icon="soccer-field"
            label="View match"
            onPress={() =>
              navigation.navigate('Match', { matchId: conversationId })
            }
          />
        )}
      </ScreenHeader>
      <QueryState query={query} skeleton={<ChatSkeleton />}>
        {() => <ChatThread key={conversationId} conversation={conversation} />}
      </QueryState>
    </Screen>
  );
}
