import { Row, Text, Touchable } from '../../../components';
import {
  MIN_TOUCH_SIZE,
  createStylesHook,
  radii,
  spacing,
} from '../../../theme';
import { WEEKDAY_OPTIONS } from '../weeklyHours';

// On a narrow screen, the weekend wraps as a whole.
const DAY_GROUPS = [WEEKDAY_OPTIONS.slice(0, 5), WEEKDAY_OPTIONS.slice(5)];

const getGroupStyle = dayCount => ({
  flexGrow: dayCount,
  flexBasis: dayCount * (MIN_TOUCH_SIZE + spacing.xs) - spacing.xs,
});

/** `value` is an array of ISO weekdays. */
export function WeekdayInput({ value, onChange }) {
  const styles = useStyles();

  function renderDay({ value: weekday, label, name }) {
    const isSelected = value.includes(weekday);
    const otherWeekdays = value.filter(item => item !== weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() =>
          onChange(isSelected ? otherWeekdays : [...value, weekday])
        }
        style={[styles.day, isSelected && styles.selected]}
      >
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row wrap gap="xs" role="group" aria-label="Days">
      {DAY_GROUPS.map((days, index) => (
        <Row key={index} gap="xs" style={getGroupStyle(days.length)}>
          {days.map(renderDay)}
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
