import { View } from 'react-native';
import { Card, IconTile, Row, Stack, Text } from '../../../components';
import { createStylesHook, radii } from '../../../theme';
import { formatTimeAgo } from '../../../utils/time';
import { NOTIFICATION_ICONS } from '../notificationIcons';

export function NotificationCard({ notification, onPress }) {
  const styles = useStyles();
  const { kind, title, body, createdAt, readAt } = notification;
  return (
    <Card
      aria-label={`${readAt ? '' : 'Unread. '}${title}. ${body}`}
      onPress={onPress}
      style={!readAt && styles.unread}
    >
      <Row gap="md" align="flex-start">
        <IconTile
          icon={NOTIFICATION_ICONS[kind]}
          size={40}
          isRound
          isSolid={!readAt}
        />
        <Stack fill gap="xs">
          <Text variant="row">{title}</Text>
          <Text color="muted">{body}</Text>
          <Text variant="detail" color="muted">
            {formatTimeAgo(createdAt)}
          </Text>
        </Stack>
        {!readAt && <View style={styles.dot} />}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  unread: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  dot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
