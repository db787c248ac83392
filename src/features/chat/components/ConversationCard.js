import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Row, Stack, Text } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { formatBadgeCount } from '../../../utils/text';
import { useAccount } from '../../account/useAccount';
import { describeConversation, formatActivityTime } from '../chatLabels';
import { selectDraft, selectOutbox } from '../chatSlice';
import { ConversationIcon } from './ConversationIcon';

/** Unsent text comes before the last message, so that the user notices it. */
function usePreview({ id, lastMessage, unreadCount }) {
  const account = useAccount();
  const draft = useSelector(state => selectDraft(state, id)).trim();
  const failedMessage = useSelector(selectOutbox).find(
    message => message.conversationId === id && message.status === 'failed',
  );
  if (failedMessage) {
    return { text: `Not sent: ${failedMessage.text}`, color: 'error' };
  }
  if (draft && unreadCount === 0) {
    return { text: `Draft: ${draft}`, color: 'accent' };
  }
  if (!lastMessage) {
    return { text: 'No messages yet', color: 'muted' };
  }
  const { sender, text } = lastMessage;
  return {
    text: `${sender.id === account.id ? 'You' : sender.nickname}: ${text}`,
    color: unreadCount > 0 ? 'text' : 'muted',
  };
}

export function ConversationCard({ conversation }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, title, lastMessage, unreadCount } = conversation;
  const preview = usePreview(conversation);
  const description = describeConversation(conversation);
  return (
    <Card
      aria-label={[
        title,
        description,
        unreadCount > 0 && `${unreadCount} unread`,
        preview.text,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
    >
      <Row gap="md">
        <ConversationIcon conversation={conversation} size={48} />
        <Stack fill>
          <Row align="flex-start">
            <Stack fill>
              <Text variant="row" numberOfLines={2}>
                {title}
              </Text>
            </Stack>
            {lastMessage && (
              <Text
                variant="detail"
                color={unreadCount > 0 ? 'accent' : 'muted'}
              >
                {formatActivityTime(lastMessage.createdAt)}
              </Text>
            )}
          </Row>
          <Text variant="detail" color="muted">
            {description}
          </Text>
          <Row style={styles.preview}>
            <Stack fill>
              <Text color={preview.color} numberOfLines={1}>
                {preview.text.replace(/\s+/g, ' ')}
              </Text>
            </Stack>
            {unreadCount > 0 && (
              <View style={styles.badge}>
                <Text variant="tag" color="onPrimary">
                  {formatBadgeCount(unreadCount)}
                </Text>
              </View>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  preview: { marginTop: spacing.xs },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
