import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Row, Text } from '../../../components';
import { createStylesHook, radii } from '../../../theme';

const CODE_LENGTH = 6;

/** Pasted text may be the whole email, which also holds other numbers. */
function extractDigits(text) {
  const code = text.match(/\b\d{6}\b/)?.[0];
  return code ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** A transparent input covers the cells, so that paste and the system's autofill work. */
export function CodeInput({ value, onChange, onComplete, isInvalid }) {
  const styles = useStyles();
  const theme = useTheme();

  function changeText(text) {
    const digits = extractDigits(text);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== value) {
      onComplete?.();
    }
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              index === value.length && styles.current,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        value={value}
        onChangeText={changeText}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.error },
  current: { borderWidth: 2, borderColor: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
