import { StyleSheet, View } from 'react-native';
import { getToneColorNames, radii, useColors } from '../theme';
import { Icon } from './Icon';

const SOLID_COLOR_NAMES = { foreground: 'onPrimary', background: 'primary' };

/** `isSolid` is for a tile on a tinted card, where its own tint would not show. */
export function IconTile({
  icon,
  size = 32,
  tone = 'accent',
  isRound,
  isSolid,
}) {
  const colors = useColors();
  const { foreground, background } = isSolid
    ? SOLID_COLOR_NAMES
    : getToneColorNames(tone);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.full : radii.sm,
    backgroundColor: colors[background],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
