import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOffline } from '../hooks/useIsOffline';
import { MIN_TOUCH_SIZE, radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', text: 'onPrimary' },
  secondary: { background: 'transparent', border: 'border', text: 'text' },
  danger: { background: 'transparent', border: 'error', text: 'error' },
  text: { background: 'transparent', border: 'transparent', text: 'accent' },
};
const DISABLED = { background: 'inset', border: 'inset', text: 'muted' };

/**
 * `requiresNetwork` disables the button while the app is offline. Paper's own Button is not used,
 * because it cuts a long label to one line.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  isDisabled,
  requiresNetwork,
  style,
  ...props
}) {
  const colors = useColors();
  const isOffline = useIsOffline();
  const isUnavailable = Boolean(isDisabled || (requiresNetwork && isOffline));
  const { background, border, text } = isUnavailable
    ? DISABLED
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden size={16} color={colors[text]} />
      )}
      {icon && !isLoading && <Icon name={icon} size={18} color={text} />}
      <Text
        variant={isCompact ? 'label' : 'row'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
