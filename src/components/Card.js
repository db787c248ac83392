import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

/**
 * A pressable card is one element to a screen reader, so it must not contain other controls.
 * `isFlush` removes the padding, for a card that starts with a photo or a band.
 */
export function Card({ onPress, isFlush, isHighlighted, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    isHighlighted && styles.highlighted,
    style,
  ];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, padding: 14 },
  highlighted: {
    borderColor: colors.primary,
    backgroundColor: colors.accentTint,
  },
}));
