import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** One of a Row's equal-width shortcuts. */
export function ActionTile({ icon, label, onPress }) {
  return (
    <Card isFlush aria-label={label} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
