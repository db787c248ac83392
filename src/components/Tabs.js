import { MIN_TOUCH_SIZE, createStylesHook, radii, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{value, label}`. The variant is "underlined" or "segmented". */
export function Tabs({
  options,
  value,
  onChange,
  variant = 'underlined',
  style,
}) {
  const styles = useStyles();
  const selectedColor = variant === 'segmented' ? 'onPrimary' : 'text';
  return (
    <Row
      role="tablist"
      gap={null}
      align="stretch"
      style={[styles[variant], style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles[`${variant}Selected`]]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? selectedColor : 'muted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  underlined: { borderBottomWidth: 1, borderColor: colors.border },
  segmented: {
    padding: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  underlinedSelected: {
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: colors.primary,
  },
  segmentedSelected: {
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
}));
