import { Icon, Row, Text, Touchable } from '../../../components';
import {
  MIN_TOUCH_SIZE,
  createStylesHook,
  radii,
  spacing,
} from '../../../theme';
import { formatMessageTime } from '../chatLabels';

const STATUSES = {
  sending: { icon: 'clock-outline', label: 'Sending' },
  sent: { icon: 'check', label: 'Sent' },
  failed: { icon: 'alert-circle-outline', label: 'Failed' },
};
// A screen reader has no long press gesture, so it offers this action instead.
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

export function MessageBubble({ message, isOwn, isFirstOfGroup, onLongPress }) {
  const styles = useStyles();
  const { sender, text, status = 'sent' } = message;
  const time = formatMessageTime(message.createdAt);
  const isFilled = isOwn && status !== 'failed';
  const detailColor = isFilled ? 'onPrimary' : 'muted';
  return (
    <Touchable
      aria-label={
        isOwn
          ? `You: ${text}, ${time}, ${STATUSES[status].label}`
          : `${sender.nickname}: ${text}, ${time}`
      }
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        isOwn && styles[status],
        isFirstOfGroup && (isOwn ? styles.ownTail : styles.incomingTail),
      ]}
    >
      {!isOwn && isFirstOfGroup && (
        <Text variant="label" color="accent" numberOfLines={1}>
          {sender.nickname}
        </Text>
      )}
      <Row wrap gap={null} align="flex-end" style={styles.content}>
        <Text
          variant="input"
          color={isFilled ? 'onPrimary' : 'text'}
          style={styles.text}
        >
          {text}
        </Text>
        <Row gap="xs" style={styles.details}>
          <Text variant="detail" color={detailColor}>
            {time}
          </Text>
          {isOwn && (
            <Icon name={STATUSES[status].icon} size={14} color={detailColor} />
          )}
        </Row>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  sent: { borderColor: colors.primary, backgroundColor: colors.primary },
  sending: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    opacity: 0.7,
  },
  failed: { borderColor: colors.error, backgroundColor: colors.errorTint },
  ownTail: { borderTopRightRadius: spacing.xs },
  incomingTail: { borderTopLeftRadius: spacing.xs },
  content: { columnGap: spacing.sm },
  text: { flexShrink: 1, maxWidth: '100%' },
  details: { marginLeft: 'auto' },
}));
