import { useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useIsMotionReduced } from './useIsMotionReduced';

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;
// Longer than the animation that hides a sheet.
const RESET_DELAY_MS = 300;

/**
 * Follows a downward drag, and calls `onClose` after a long or fast one. The offset always returns
 * to 0, because `onClose` may leave the sheet open.
 *
 * @returns {{gesture: object, offset: Animated.Value}}
 */
export function useDragToClose(onClose) {
  const [offset] = useState(() => new Animated.Value(0));
  const isMotionReduced = useIsMotionReduced();
  const gesture = usePanGesture({
    testID: 'drag-to-close',
    disableReanimated: true,
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const isClosing =
        !canceled &&
        (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      if (isClosing) {
        onClose();
      }
      Animated.timing(offset, {
        toValue: 0,
        delay: isClosing ? RESET_DELAY_MS : 0,
        duration: isMotionReduced ? 0 : 150,
        useNativeDriver: false,
      }).start();
    },
  });
  return { gesture, offset };
}
