import { Text as PaperText } from 'react-native-paper';
import { typography, useColors } from '../theme';

export const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
