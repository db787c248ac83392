import { StyleSheet, View } from 'react-native';
import { Badge, IconButton as PaperIconButton } from 'react-native-paper';
import { MIN_TOUCH_SIZE, radii, typography, useColors } from '../theme';
import { formatBadgeCount } from '../utils/text';

const VARIANTS = {
  default: { background: 'inset', border: 'border', icon: 'text' },
  primary: { background: 'primary', border: 'primary', icon: 'onPrimary' },
  overlay: { background: 'overlay', border: 'transparent', icon: 'onDark' },
  plain: { background: 'transparent', border: 'transparent', icon: 'muted' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'default',
  badgeCount,
  isDisabled,
}) {
  const colors = useColors();
  const { background, border, icon: iconColor } = VARIANTS[variant];
  return (
    <View>
      <PaperIconButton
        icon={icon}
        size={22}
        iconColor={colors[iconColor]}
        hitSlop={0}
        rippleColor={colors.ripple}
        aria-label={badgeCount ? `${label}, ${badgeCount} new` : label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[
          styles.button,
          { backgroundColor: colors[background], borderColor: colors[border] },
          isDisabled && styles.disabled,
        ]}
      />
      {badgeCount > 0 && (
        <Badge
          aria-hidden
          size={18}
          style={[
            styles.badge,
            { backgroundColor: colors.badge, color: colors.onDark },
          ]}
        >
          {formatBadgeCount(badgeCount)}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    fontFamily: typography.tag.fontFamily,
    fontSize: 11,
    pointerEvents: 'none',
  },
});
