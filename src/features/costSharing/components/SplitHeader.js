import { Card, Meter, Stack, Text } from '../../../components';
import { createStylesHook, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';

/** The dark card with the amount. `progress` is `{value, max, label}`. */
export function SplitHeader({ split, caption, amount, progress, children }) {
  const styles = useStyles();
  return (
    <Card isFlush>
      <Stack gap="xs" style={styles.band}>
        <Text variant="caption" color="primary">
          {caption}
        </Text>
        <Text variant="display" color="onDark">
          {formatMoney(amount, split.currency)}
        </Text>
        <Text color="onDark">{split.description}</Text>
      </Stack>
      {children && (
        <Stack gap="md" style={styles.body}>
          {progress && (
            <Stack gap="sm">
              <Text variant="row" aria-live="polite">
                {progress.label}
              </Text>
              <Meter value={progress.value} max={progress.max} />
            </Stack>
          )}
          {children}
        </Stack>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  body: {
    padding: spacing.lg,
    borderTopColor: colors.primary,
    borderTopWidth: 3,
  },
  band: {
    padding: spacing.lg,
    backgroundColor: colors.inverse,
  },
}));
