import { StyleSheet, View, useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced';
import { confettiColors } from '../theme';

/** One burst over the parent, unless motion is reduced. */
export function Confetti() {
  const { width } = useWindowDimensions();
  return useIsMotionReduced() ? null : (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        count={80}
        origin={{ x: width / 2, y: -20 }}
        colors={confettiColors}
        fadeOut
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
