import { useState } from 'react';

/** The state of a sheet about one `item`, which stays set while the sheet slides away. */
export function useSheetSelection() {
  const [state, setState] = useState({ item: null, isVisible: false });
  return {
    ...state,
    open: item => setState({ item, isVisible: true }),
    close: () => setState(current => ({ ...current, isVisible: false })),
  };
}
