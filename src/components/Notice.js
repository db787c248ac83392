import { StyleSheet } from 'react-native';
import { getToneColorNames, radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** An inline message. It renders nothing without `message`. */
export function Notice({ message, tone = 'error', icon }) {
  const colors = useColors();
  const { foreground, background } = getToneColorNames(tone);
  const isError = tone === 'error';
  if (!message) {
    return null;
  }
  return (
    <Row
      role={isError ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon
        name={
          icon ?? (isError ? 'alert-circle-outline' : 'information-outline')
        }
        color={foreground}
      />
      <Stack fill>
        <Text color={foreground}>{message}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
});
