import { StyleSheet } from 'react-native';
import { Icon, Row, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, identityColors, radii } from '../../../theme';

/** `value` is a key of `identityColors`. */
export function ColorPicker({ value, onChange }) {
  return (
    <Row wrap gap="md" role="radiogroup" aria-label="Colour">
      {Object.entries(identityColors).map(([name, backgroundColor]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.swatch, { backgroundColor }]}
        >
          {name === value && <Icon name="check-bold" color="onDark" />}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
