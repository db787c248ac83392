import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A map marker's content: its `label`, or a pin without one. */
export function MapPin({ label, isSelected }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onDark';
  return (
    <View style={[styles.pin, isSelected && styles.selected]}>
      {label ? (
        <Text variant="label" color={color}>
          {label}
        </Text>
      ) : (
        <Icon name="map-marker" color={color} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  pin: {
    padding: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onDark,
    backgroundColor: colors.inverse,
  },
  selected: { backgroundColor: colors.primary },
}));
