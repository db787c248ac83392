import { View } from 'react-native';
import { Avatar, Icon, Row, Stack, Text, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, createStylesHook, spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import { formatMessageDay } from '../chatLabels';
import { MessageBubble } from './MessageBubble';

const AVATAR_SIZE = 32;

function Separator({ label, isHighlighted }) {
  const styles = useStyles();
  const lineStyle = [styles.line, isHighlighted && styles.highlightedLine];
  return (
    <Row gap="md" style={styles.separator}>
      <View style={lineStyle} />
      <Text
        variant="caption"
        color={isHighlighted ? 'accent' : 'muted'}
        role="heading"
      >
        {label}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

function FailureNote({ message, canRetry, onRetry }) {
  const styles = useStyles();
  return (
    <Stack align="flex-end">
      {message.error && (
        <Text
          role="alert"
          variant="detail"
          color="error"
          align="right"
          style={styles.reason}
        >
          {message.error}
        </Text>
      )}
      <Touchable
        disabled={!canRetry}
        onPress={() => onRetry(message)}
        style={styles.retry}
      >
        <Icon
          name={canRetry ? 'refresh' : 'wifi-off'}
          size={16}
          color="error"
        />
        <Text variant="tag" color="error">
          {canRetry ? 'Not sent. Tap to retry' : 'Not sent'}
        </Text>
      </Touchable>
    </Stack>
  );
}

export function MessageRow({ row, canRetry, onRetry, onSelect }) {
  const styles = useStyles();
  const { message, isFirstOfDay, isFirstOfGroup, isFirstUnread } = row;
  const isOwn = message.sender.id === useAccount().id;
  return (
    <View>
      {isFirstOfDay && (
        <Separator label={formatMessageDay(message.createdAt)} />
      )}
      {isFirstUnread && <Separator label="New messages" isHighlighted />}
      <Row
        align="flex-start"
        justify={isOwn ? 'flex-end' : 'flex-start'}
        style={[
          isOwn ? styles.own : styles.incoming,
          isFirstOfGroup ? styles.first : styles.next,
        ]}
      >
        {!isOwn && (
          <View style={styles.avatar}>
            {isFirstOfGroup && (
              <Avatar user={message.sender} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <MessageBubble
          message={message}
          isOwn={isOwn}
          isFirstOfGroup={isFirstOfGroup}
          onLongPress={() => onSelect(message)}
        />
      </Row>
      {message.status === 'failed' && (
        <FailureNote message={message} canRetry={canRetry} onRetry={onRetry} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  separator: { paddingTop: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  highlightedLine: { backgroundColor: colors.primary },
  own: { paddingLeft: AVATAR_SIZE + spacing.xxl },
  incoming: { paddingRight: spacing.xxxl },
  first: { paddingTop: spacing.md },
  next: { paddingTop: spacing.xs },
  avatar: { width: AVATAR_SIZE },
  reason: { paddingTop: spacing.xs },
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
}));
