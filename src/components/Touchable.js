import { Pressable, StyleSheet } from 'react-native';
import { useColors } from '../theme';

/** The base of every custom control: a button role and pressed feedback. */
export function Touchable({ role = 'button', style, ...props }) {
  const colors = useColors();
  return (
    <Pressable
      role={role}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
});
