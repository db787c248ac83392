import { createStylesHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** An inset line of facts inside a card. `items` are `{icon, label}`. */
export function InfoStrip({ items }) {
  const styles = useStyles();
  return (
    <Row wrap justify="space-between" style={styles.strip}>
      {items.map(({ icon, label }) => (
        <Row key={icon} gap="xs" style={styles.shrink}>
          <Icon name={icon} size={16} color="muted" />
          <Text style={styles.shrink}>{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
  shrink: { flexShrink: 1 },
}));
