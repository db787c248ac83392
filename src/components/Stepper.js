import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** `label` names the value for screen readers. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
}) {
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="section"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {
    minWidth: 36,
    paddingHorizontal: spacing.xs,
    fontVariant: ['tabular-nums'],
  },
});
