import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../theme';

/** The base of every custom control: a button role and pressed feedback. */
export function Touchable({ role = 'button', style, children, ...props }) {
  const colors = useColors();
  return (
    <TouchableRipple
      role={role}
      rippleColor={colors.ripple}
      // On Android, a foreground ripple also shows over a photo.
      background={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...props}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
});
