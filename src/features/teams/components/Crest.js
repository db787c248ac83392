import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components';
import { useImageUrl } from '../../../hooks/useImageUrl';
import { identityColors, useColors } from '../../../theme';
import { getInitials } from '../../../utils/text';

const SHIELD_PATH =
  'M20 1 37 6.5V19C37 28.5 30.5 35.5 20 39 9.5 35.5 3 28.5 3 19V6.5Z';
const RIGHT_HALF_PATH = 'M20 1 37 6.5V19C37 28.5 30.5 35.5 20 39Z';

/**
 * A team's uploaded crest, or a shield with its initials. Decorative: show the name beside it.
 *
 * @param {{team: import('../../../api/generated/schema').components['schemas']['TeamSummary']}} props
 */
export function Crest({ team, size = 40 }) {
  const { scrim } = useColors();
  const uri = useImageUrl(team.crest, 'list');
  const dimensions = { width: size, height: size };
  if (uri) {
    return (
      <Image
        aria-hidden
        source={{ uri }}
        style={[dimensions, { borderRadius: size / 4 }]}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.crest, dimensions]}>
      <Svg viewBox="0 0 40 40" {...dimensions} style={StyleSheet.absoluteFill}>
        <Path d={SHIELD_PATH} fill={identityColors[team.color]} />
        <Path d={RIGHT_HALF_PATH} fill={scrim} fillOpacity={0.18} />
      </Svg>
      <Text
        variant="title"
        color="onDark"
        allowFontScaling={false}
        style={{ fontSize: size * 0.32, lineHeight: size * 0.42 }}
      >
        {getInitials(team.name, 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  crest: { alignItems: 'center', justifyContent: 'center' },
});
