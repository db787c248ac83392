import { useState } from 'react';
import {
  BottomSheet,
  Button,
  ChipGroup,
  SelectField,
  Text,
} from '../../../components';

const MINUTE_STEP = 5;

const listOptions = (optionCount, step) =>
  Array.from({ length: optionCount }, (_, index) => {
    const value = String(index * step).padStart(2, '0');
    return { value, label: value };
  });

const HOUR_OPTIONS = listOptions(24, 1);
const MINUTE_OPTIONS = listOptions(60 / MINUTE_STEP, MINUTE_STEP);

/** `value` is "HH:mm". */
export function KickOffField({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = value.split(':');
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <SelectField
        label="Kick-off"
        icon="clock-outline"
        valueText={value}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={`Kick-off at ${value}`}
        isVisible={isOpen}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <Text variant="caption" color="muted">
          Hour
        </Text>
        <ChipGroup
          label="Hour"
          options={HOUR_OPTIONS}
          value={hour}
          onChange={newHour => onChange(`${newHour}:${minute}`)}
        />
        <Text variant="caption" color="muted">
          Minutes
        </Text>
        <ChipGroup
          label="Minutes"
          options={MINUTE_OPTIONS}
          value={minute}
          onChange={newMinute => onChange(`${hour}:${newMinute}`)}
        />
      </BottomSheet>
    </>
  );
}
