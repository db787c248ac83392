import { useRef, useState } from 'react';
import { QueryState, ScreenBody, Stack } from '../../../components';
import { createStylesHook } from '../../../theme';
import { MessageSafetySheets } from '../../safety/components/MessageSafetySheets';
import { useChat } from '../useChat';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { ConversationIntro } from './ConversationIntro';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';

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
              <ScreenBody>
                <ConversationIntro
                  conversation={conversation}
                  title="No messages yet"
                />
              </ScreenBody>
            ) : (
              <MessageList
                listRef={listRef}
                query={chat.query}
                rows={chat.rows}
                intro={
                  <ConversationIntro
                    conversation={conversation}
                    title="The chat starts here"
                  />
                }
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
