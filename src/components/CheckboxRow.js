import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CheckboxRow({ label, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={value ? 'accent' : 'muted'}
      />
      <Stack fill>
        <Text>{label}</Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    // The touch target is taller than its text, and must not push the error away.
    marginVertical: -6,
  },
});
