import { createStylesHook, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { InputFrame } from './InputFrame';

/** Looks like a text field, and opens a sheet or a picker. */
export function SelectField({
  label,
  valueText,
  placeholder,
  hint,
  error,
  icon,
  onPress,
}) {
  const styles = useStyles();
  return (
    <InputFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.box, error && styles.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Stack fill>
          <Text variant="input" color={valueText ? 'text' : 'muted'}>
            {valueText ?? placeholder}
          </Text>
        </Stack>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
    </InputFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.error },
}));
