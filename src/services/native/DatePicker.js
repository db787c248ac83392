import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay, max, min, parseISO } from 'date-fns';
import { maxTime } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../../components';
import { toDateString } from '../../utils/time';

/** Converts "yyyy-MM-dd" strings to dates in the phone's time zone, with `value` in range. */
function parseDateProps({ value, minimumDate, maximumDate }) {
  const date = value ? parseISO(value) : new Date();
  const start = minimumDate ? parseISO(minimumDate) : undefined;
  const end = maximumDate ? endOfDay(parseISO(maximumDate)) : undefined;
  return {
    value: min([max([date, start ?? date]), end ?? maxTime]),
    minimumDate: start,
    maximumDate: end,
  };
}

function InlineCalendar({ onConfirm, ...dateProps }) {
  const { appColors, dark } = useTheme();
  const { value, ...limits } = parseDateProps(dateProps);
  const [date, setDate] = useState(value);
  return (
    <>
      <DateTimePicker
        {...limits}
        value={date}
        mode="date"
        display="inline"
        accentColor={appColors.accent}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onConfirm(toDateString(date))} />
    </>
  );
}

/** Uses the imperative API: the component reopens its dialog whenever a callback changes. */
function CalendarDialog({ onConfirm, onDismiss, ...dateProps }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDateProps(dateProps),
      mode: 'date',
      onValueChange: (_, date) => onConfirm(toDateString(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

export function DatePicker(props) {
  return Platform.OS === 'ios' ? (
    <InlineCalendar {...props} />
  ) : (
    <CalendarDialog {...props} />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
