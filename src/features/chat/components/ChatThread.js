import { useRef, useState } from 'react';
import { EmptyState, QueryState, ScreenBody, Stack } from '../../../components';
import { createStylesHook } from '../../../theme';
import { MessageSafetySheets } from '../../safety/components/MessageSafetySheets';
import { useChat } from '../useChat';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';

function NoMessages({ conversation }) {
  return (
    <ScreenBody>
      <EmptyState
        icon="message-text-outline"
        title="No messages yet"
        message={
          conversation.team
            ? 'Say hello and plan the next match. Only your team can read this chat.'
            : 'Agree on kit colours and where to meet. Everyone in the line-up can read this chat.'
        }
      />
    </ScreenBody>
  );
}

export function ChatThread({ conversation }) {
  const styles = useStyles();
  const chat = useChat(conversation.id);
  const listRef = useRef(null);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [safetyAction, setSafetyAction] = useState(null);

  function sendMessage(text) {
    chat.sendMessage(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <Stack fill style={styles.history}>
        <QueryState query={chat.query} skeleton={<ChatSkeleton />}>
          {() =>
            chat.rows.length === 0 ? (
              <NoMessages conversation={conversation} />
            ) : (
              <MessageList
                listRef={listRef}
                query={chat.query}
                rows={chat.rows}
                canRetry={chat.isConnected}
                onRetry={chat.retryMessage}
                onSelect={setSelectedMessage}
              />
            )
          }
        </QueryState>
      </Stack>
      <Composer
        conversationId={conversation.id}
        isConnected={chat.isConnected}
        onSend={sendMessage}
      />
      {selectedMessage && (
        <MessageMenu
          message={selectedMessage}
          onDiscard={chat.discardMessage}
          onSafetyAction={openSheet =>
            setSafetyAction({ message: selectedMessage, openSheet })
          }
          onDismiss={() => setSelectedMessage(null)}
        />
      )}
      {safetyAction && (
        <MessageSafetySheets
          {...safetyAction}
          onClose={() => setSafetyAction({ ...safetyAction, openSheet: null })}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  history: { borderTopWidth: 1, borderColor: colors.border },
}));
