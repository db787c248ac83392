import { StyleSheet } from 'react-native';
import { Card, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';

/** A caption over a card of rows. With `isBare`, the children have no card. */
export function SettingsGroup({ title, isBare, children }) {
  return (
    <Stack gap="sm" style={styles.group}>
      <Text variant="caption" color="muted" role="heading">
        {title}
      </Text>
      {isBare ? children : <Card style={styles.card}>{children}</Card>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.xs },
  card: { gap: 0, paddingVertical: spacing.xs },
});
