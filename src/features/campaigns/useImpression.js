import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { useTopInset } from '../../components';

const POLL_INTERVAL_MS = 500;
const REQUIRED_POLL_COUNT = 2;
// Content that has scrolled under the tab's header is still inside the window.
const HEADER_HEIGHT = 70;

/**
 * Calls `onImpression` once at least half of `viewRef` has stayed on a focused, foreground screen
 * for two consecutive polls. Another `key`, or a return to the screen, starts again.
 */
export function useImpression(viewRef, key, onImpression) {
  const isFocused = useIsFocused();
  const viewportTop = useTopInset() + HEADER_HEIGHT;
  const viewportBottom = useWindowDimensions().height;
  const reportImpression = useEffectEvent(onImpression);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let visiblePollCount = 0;
    function checkVisibility(x, y, width, height) {
      const centreY = y + height / 2;
      const isVisible =
        AppState.currentState === 'active' &&
        height > 0 &&
        centreY >= viewportTop &&
        centreY <= viewportBottom;
      visiblePollCount = isVisible ? visiblePollCount + 1 : 0;
      if (visiblePollCount === REQUIRED_POLL_COUNT) {
        reportImpression();
      }
    }
    const timer = setInterval(
      () => viewRef.current?.measureInWindow(checkVisibility),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isFocused, key, viewRef, viewportBottom, viewportTop]);
}
