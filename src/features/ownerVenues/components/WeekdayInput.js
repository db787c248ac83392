import { Row, Text, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, createStylesHook, radii } from '../../../theme';
import { WEEKDAY_OPTIONS } from '../weeklyHours';

/** Unlike chips, these toggles fit a week on one line. `value` is an array of ISO weekdays. */
export function WeekdayInput({ value, onChange }) {
  const styles = useStyles();
  return (
    <Row wrap gap="xs" role="group" aria-label="Days">
      {WEEKDAY_OPTIONS.map(({ value: weekday, label, name }) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? value.filter(item => item !== weekday)
                  : [...value, weekday],
              )
            }
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  day: {
    minWidth: MIN_TOUCH_SIZE + 3,
    minHeight: MIN_TOUCH_SIZE + 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
