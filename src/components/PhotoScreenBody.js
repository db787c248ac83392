import { useState } from 'react';
import { ScreenBody } from './Screen';
import { OverlayHeader } from './ScreenHeader';
import { Stack } from './Stack';

// The scroll offset from which text would pass under the header's buttons.
const TITLE_SCROLL_OFFSET = 48;

/** `isScrolled` says whether the list with `scrollProps` has scrolled past its photo's top. */
export function usePhotoScroll() {
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET);
  return { isScrolled, scrollProps: { scrollEventThrottle: 32, onScroll } };
}

/**
 * The scrolling content of an edge-to-edge screen that starts with a photo, under a header with
 * `actions`. The header shows `title` once the photo scrolls away.
 */
export function PhotoScreenBody({ title, actions, ...props }) {
  const { isScrolled, scrollProps } = usePhotoScroll();
  return (
    <Stack fill>
      <ScreenBody isFlush {...scrollProps} {...props} />
      <OverlayHeader title={isScrolled ? title : undefined}>
        {actions}
      </OverlayHeader>
    </Stack>
  );
}
