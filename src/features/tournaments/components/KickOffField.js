import { useState } from 'react';
import {
  BottomSheet,
  Button,
  Row,
  SelectField,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { createStylesHook, MIN_TOUCH_SIZE, radii } from '../../../theme';

const MINUTE_STEP = 5;

const listTwoDigitNumbers = (count, step) =>
  Array.from({ length: count }, (_, index) =>
    String(index * step).padStart(2, '0'),
  );

const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(60 / MINUTE_STEP, MINUTE_STEP);

function NumberGrid({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Row
        wrap
        gap={null}
        role="radiogroup"
        aria-label={label}
        style={styles.grid}
      >
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.cell, option === value && styles.selectedCell]}
          >
            <Text
              variant="row"
              align="center"
              color={option === value ? 'onPrimary' : 'text'}
            >
              {option}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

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
        <NumberGrid
          label="Hour"
          options={HOURS}
          value={hour}
          onChange={newHour => onChange(`${newHour}:${minute}`)}
        />
        <NumberGrid
          label="Minutes"
          options={MINUTES}
          value={minute}
          onChange={newMinute => onChange(`${hour}:${newMinute}`)}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { borderRadius: radii.md, backgroundColor: colors.inset },
  cell: {
    flexGrow: 1,
    flexBasis: '16%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
