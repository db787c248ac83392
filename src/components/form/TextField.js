import { useState } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  createStylesHook,
  radii,
  spacing,
  typography,
  useColors,
} from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { MAX_FONT_SCALE } from '../Text';
import { InputFrame } from './InputFrame';

/** Other props go to TextInput. Without a `label`, pass `aria-label`. */
export function TextField({
  label,
  hint,
  error,
  icon,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame label={label} hint={hint} error={error}>
      <Row
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
      </Row>
    </InputFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
