import { StyleSheet, View } from 'react-native';
import { getToneColorNames, radii, useColors } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, size = 32, tone = 'accent', isRound }) {
  const colors = useColors();
  const { foreground, background } = getToneColorNames(tone);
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
