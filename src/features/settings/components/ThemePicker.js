import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card, Icon, Row, Text } from '../../../components';
import {
  selectThemePreference,
  setThemePreference,
} from '../../../store/settingsSlice';
import { spacing } from '../../../theme';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function ThemePicker() {
  const dispatch = useDispatch();
  const preference = useSelector(selectThemePreference);
  return (
    <Row role="radiogroup" aria-label="Theme" align="stretch">
      {THEME_OPTIONS.map(({ value, label, icon }) => {
        const isSelected = value === preference;
        return (
          <Card
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            isHighlighted={isSelected}
            onPress={() => dispatch(setThemePreference(value))}
            style={styles.option}
          >
            <Icon
              name={icon}
              size={26}
              color={isSelected ? 'accent' : 'muted'}
            />
            <Row gap="xs">
              {isSelected && <Icon name="check" size={14} color="accent" />}
              <Text variant="label">{label}</Text>
            </Row>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
