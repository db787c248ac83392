import { useId, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useImageUrl } from '../hooks/useImageUrl';
import { useColors } from '../theme';
import { illustrations } from '../theme/illustrations';
import { pickByKey } from '../utils/text';

/** A gradient that darkens its parent's lower part, behind white text. */
export function Scrim({ bottomOpacity = 0.85 }) {
  const { scrim } = useColors();
  const gradientId = useId().replace(/\W/g, '');
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.2" stopColor={scrim} stopOpacity={0.1} />
          <Stop offset="1" stopColor={scrim} stopOpacity={bottomOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/**
 * An uploaded `image` with `children` on top. Until it has loaded, or without one, a pitch
 * illustration shows, chosen by `fallbackKey`.
 */
export function Photo({
  image,
  size = 'list',
  fallbackKey = '',
  hasScrim,
  style,
  children,
}) {
  const uri = useImageUrl(image, size);
  const [loadedUri, setLoadedUri] = useState(null);
  const illustration = pickByKey(Object.values(illustrations), fallbackKey);
  return (
    <View style={[styles.container, style]}>
      {(!uri || uri !== loadedUri) && (
        <Image source={illustration} style={styles.image} />
      )}
      {uri && (
        <Image
          source={{ uri }}
          onLoad={() => setLoadedUri(uri)}
          style={styles.image}
        />
      )}
      {hasScrim && <Scrim />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  image: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
  },
});
