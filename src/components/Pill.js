import { StyleSheet } from 'react-native';
import { getToneColorNames, radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A status or a tag. */
export function Pill({ label, tone = 'neutral', icon, iconColor, style }) {
  const colors = useColors();
  const { foreground, background } = getToneColorNames(tone);
  return (
    <Row
      gap="xs"
      style={[styles.pill, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={14} color={iconColor ?? foreground} />}
      <Text variant="tag" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
