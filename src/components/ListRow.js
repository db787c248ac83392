import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `leading` replaces the icon, and `trailing` replaces the chevron of a pressable row. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress: () => onPress() })}
      style={[styles.row, style]}
      {...props}
    >
      {leading ??
        (icon && <IconTile icon={icon} tone={tone} size={40} isRound />)}
      <Stack fill>
        <Text variant="row" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
});
