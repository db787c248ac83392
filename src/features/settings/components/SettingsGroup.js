import { StyleSheet } from 'react-native';
import { RowCard, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';

/** A caption over a card of rows. With `isBare`, the children have no card. */
export function SettingsGroup({ title, isBare, children }) {
  return (
    <Stack gap="sm" style={styles.group}>
      <Text variant="caption" color="muted" role="heading">
        {title}
      </Text>
      {isBare ? children : <RowCard>{children}</RowCard>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.xs },
});
