import { useState } from 'react';
import { ScreenBody } from './Screen';
import { OverlayHeader } from './ScreenHeader';
import { Stack } from './Stack';

// The scroll offset from which text would pass under the header's buttons.
const TITLE_SCROLL_OFFSET = 48;

/**
 * The scrolling content of an edge-to-edge screen that starts with a photo, under a header with
 * `actions`. The header shows `title` once the photo scrolls away.
 */
export function PhotoScreenBody({ title, actions, ...props }) {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Stack fill>
      <ScreenBody
        isFlush
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        {...props}
      />
      <OverlayHeader title={isScrolled ? title : undefined}>
        {actions}
      </OverlayHeader>
    </Stack>
  );
}
