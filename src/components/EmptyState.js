import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

export function EmptyState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
}) {
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={84} isRound />
      <Stack gap="xs" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
      {onAction && <Button label={actionLabel} onPress={onAction} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  text: { maxWidth: 320 },
});
