import { ScrollView } from 'react-native';
import { MIN_TOUCH_SIZE, createStylesHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  role = 'button',
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** `options` are `{value, label, icon?}`. With `isMultiple`, `value` is an array. */
export function ChipGroup({ options, value, onChange, isMultiple, label }) {
  const isSelected = option =>
    isMultiple ? value.includes(option.value) : value === option.value;
  const toggleOption = option =>
    isSelected(option)
      ? value.filter(item => item !== option.value)
      : [...value, option.value];
  return (
    <Row wrap role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          isSelected={isSelected(option)}
          onPress={() =>
            onChange(isMultiple ? toggleOption(option) : option.value)
          }
        />
      ))}
    </Row>
  );
}

/** A horizontal list of chips with the screen's padding. Its parent must have none. */
export function ChipScroller({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      focusable
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
