import { View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import {
  createStylesHook,
  radii,
  spacing,
  typography,
  useColors,
} from '../../theme';
import { Icon } from '../Icon';
import { MAX_FONT_SCALE } from '../Text';
import { InputFrame } from './InputFrame';

const INPUT_HEIGHT = 52;
const INPUT_PADDING = 15;
const ICON_SIZE = 20;

/** Other props go to TextInput. Without a `label`, pass `aria-label`. */
export function TextField({ label, hint, error, icon, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const theme = useTheme();
  return (
    <InputFrame label={label} hint={hint} error={error}>
      <View>
        <TextInput
          dense
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          style={styles.container}
          outlineStyle={styles.outline}
          contentStyle={[
            styles.input,
            icon && styles.afterIcon,
            props.multiline && styles.multiline,
            style,
          ]}
          {...props}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={ICON_SIZE} color="muted" />
          </View>
        )}
      </View>
    </InputFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { backgroundColor: colors.inset },
  outline: { borderRadius: radii.md, borderWidth: 1 },
  input: {
    ...typography.input,
    height: 'auto',
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: INPUT_PADDING,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  afterIcon: { paddingLeft: INPUT_PADDING + ICON_SIZE + spacing.sm },
  multiline: { minHeight: 96 },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: INPUT_PADDING,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
