import { useState } from 'react';
import { ChipGroup } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { addDaysToDate, formatDate, toDateString } from '../../../utils/time';

const BOOKABLE_DAY_COUNT = 14;
const SHORTCUT_DAY_COUNT = 7;
const RELATIVE_DAY_LABELS = ['Today', 'Tomorrow'];
const PICKER_OPTION = {
  value: 'picker',
  label: 'Other date',
  icon: 'calendar-blank-outline',
};

function buildOptions(today, selectedDate) {
  const dates = Array.from({ length: SHORTCUT_DAY_COUNT }, (_, index) =>
    addDaysToDate(today, index),
  );
  if (selectedDate && !dates.includes(selectedDate)) {
    dates.push(selectedDate);
  }
  const dateOptions = dates.map((date, index) => ({
    value: date,
    label: RELATIVE_DAY_LABELS[index] ?? formatDate(date, 'EEE d'),
  }));
  return [{ label: 'Any day' }, ...dateOptions, PICKER_OPTION];
}

export function DateFilter({ value, onChange }) {
  const { DatePicker } = useServices();
  const [isPickerShown, setIsPickerShown] = useState(false);
  const today = toDateString(new Date());

  function selectDate(date) {
    setIsPickerShown(date === PICKER_OPTION.value);
    if (date !== PICKER_OPTION.value) {
      onChange(date);
    }
  }

  return (
    <>
      <ChipGroup
        label="Date"
        options={buildOptions(today, value)}
        value={isPickerShown ? PICKER_OPTION.value : value}
        onChange={selectDate}
      />
      {isPickerShown && (
        <DatePicker
          value={value ?? today}
          minimumDate={today}
          maximumDate={addDaysToDate(today, BOOKABLE_DAY_COUNT - 1)}
          onConfirm={selectDate}
          onDismiss={() => setIsPickerShown(false)}
        />
      )}
    </>
  );
}
