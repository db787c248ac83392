import { useCallback, useState } from 'react';

/** The state of a sheet about one `item`, which stays set while the sheet slides away. */
export function useSheetSelection(initialItem = null) {
  const [item, setItem] = useState(initialItem);
  const [isVisible, setIsVisible] = useState(false);
  const open = useCallback(selectedItem => {
    setItem(selectedItem);
    setIsVisible(true);
  }, []);
  return { item, isVisible, open, close: () => setIsVisible(false) };
}
