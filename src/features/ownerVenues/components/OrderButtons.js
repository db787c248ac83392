import { IconButton } from '../../../components';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** Moves `items[index]` one position up or down, and passes the new array to `onReorder`. */
export function OrderButtons({ label, items, index, isDisabled, onReorder }) {
  const isOffline = useIsOffline();

  function moveItem(targetIndex) {
    const reorderedItems = [...items];
    reorderedItems[index] = items[targetIndex];
    reorderedItems[targetIndex] = items[index];
    onReorder(reorderedItems);
  }

  return items.length > 1 ? (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${label} up`}
        isDisabled={isDisabled || isOffline || index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${label} down`}
        isDisabled={isDisabled || isOffline || index === items.length - 1}
        onPress={() => moveItem(index + 1)}
      />
    </>
  ) : null;
}
