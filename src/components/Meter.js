import { View } from 'react-native';
import { createStylesHook, radii } from '../theme';

/** A bar filled to `value` of `max`. It is decorative: put the numbers in text beside it. */
export function Meter({ value, max }) {
  const styles = useStyles();
  const fraction = Math.min(1, Math.max(0, value / max));
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          fraction === 1 && styles.complete,
          { width: `${fraction * 100}%` },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primary },
  complete: { backgroundColor: colors.success },
}));
