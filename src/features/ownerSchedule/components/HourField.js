import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Chip, Row, SelectField } from '../../../components';
import { spacing } from '../../../theme';
import { formatHour } from '../../../utils/time';

export function HourField({ label, value, maxHour, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const hours = Array.from({ length: maxHour + 1 }, (_, hour) => hour);

  function chooseHour(hour) {
    onChange(hour);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="clock-outline"
        valueText={formatHour(value)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Row wrap gap={null} role="radiogroup" aria-label={label}>
          {hours.map(hour => (
            <View key={hour} style={styles.cell}>
              <Chip
                role="radio"
                label={formatHour(hour)}
                isSelected={hour === value}
                onPress={() => chooseHour(hour)}
              />
            </View>
          ))}
        </Row>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: 80, maxWidth: '34%', padding: spacing.xs },
});
