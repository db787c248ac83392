import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Button,
  Card,
  Icon,
  InputFrame,
  Stack,
  Tabs,
  Text,
  Touchable,
} from '../../../components';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import {
  WEEKDAY_OPTIONS,
  formatHourRange,
  replaceOpeningHours,
} from '../weeklyHours';
import { HourRangeInput } from './HourRangeInput';
import { WeekdayInput } from './WeekdayInput';

export const DEFAULT_HOURS = { openHour: 9, closeHour: 23 };
const OPEN_OPTIONS = [
  { value: true, label: 'Open' },
  { value: false, label: 'Closed' },
];

function DayRow({ name, period, onPress }) {
  const hoursText = period
    ? formatHourRange(period.openHour, period.closeHour)
    : 'Closed';
  return (
    <Touchable
      aria-label={`${name}: ${hoursText}`}
      onPress={onPress}
      style={styles.day}
    >
      <Stack fill>
        <Text variant="row">{name}</Text>
      </Stack>
      <Text color={period ? 'text' : 'muted'}>{hoursText}</Text>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

/** `value` has one `{weekday, openHour, closeHour}` for each open day. */
export function OpeningHoursInput({ value, onChange }) {
  const [isEditing, setIsEditing] = useState(false);
  const [weekdays, setWeekdays] = useState([]);
  const [isOpenDay, setIsOpenDay] = useState(true);
  const [hours, setHours] = useState(DEFAULT_HOURS);
  const findPeriod = weekday =>
    value.find(period => period.weekday === weekday);

  function editDay(weekday) {
    const period = findPeriod(weekday);
    const { openHour, closeHour } = period ?? DEFAULT_HOURS;
    setWeekdays([weekday]);
    setIsOpenDay(Boolean(period));
    setHours({ openHour, closeHour });
    setIsEditing(true);
  }

  function applyHours() {
    onChange(replaceOpeningHours(value, weekdays, isOpenDay ? hours : null));
    setIsEditing(false);
  }

  return (
    <>
      <Card isFlush>
        {WEEKDAY_OPTIONS.map(({ value: weekday, name }) => (
          <DayRow
            key={weekday}
            name={name}
            period={findPeriod(weekday)}
            onPress={() => editDay(weekday)}
          />
        ))}
      </Card>
      <BottomSheet
        title="Opening hours"
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        footer={
          <Button
            label="Apply hours"
            isDisabled={weekdays.length === 0}
            onPress={applyHours}
          />
        }
      >
        <Tabs
          variant="segmented"
          options={OPEN_OPTIONS}
          value={isOpenDay}
          onChange={setIsOpenDay}
        />
        {isOpenDay && (
          <HourRangeInput
            startLabel="Opens"
            endLabel="Closes"
            startHour={hours.openHour}
            endHour={hours.closeHour}
            onChange={(openHour, closeHour) =>
              setHours({ openHour, closeHour })
            }
          />
        )}
        <InputFrame label="Apply to">
          <WeekdayInput value={weekdays} onChange={setWeekdays} />
        </InputFrame>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    paddingRight: spacing.sm,
  },
});
