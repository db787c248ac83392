import { Image, StyleSheet, View } from 'react-native';
import { useImageUrl } from '../hooks/useImageUrl';
import { identityColors, radii } from '../theme';
import { getInitials, pickByKey } from '../utils/text';
import { Text } from './Text';

/** @param {{user: import('../api/generated/schema').components['schemas']['UserSummary']}} props */
export function Avatar({ user, size = 40 }) {
  const uri = useImageUrl(user.photo, 'list');
  const backgroundColor = pickByKey(Object.values(identityColors), user.id);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant="section"
        color="onDark"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.52 }}
      >
        {getInitials(user.nickname, 1)}
      </Text>
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
});
