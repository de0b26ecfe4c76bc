import type {FlashListRef} from '@shopify/flash-list';
import {useState, type RefObject} from 'react';
import type {ThreadItem} from '../services/threadItems';

/** In points. */
const DEFAULT_DRAW_DISTANCE = 250;

/**
 * Extends the list's draw distance for the one layout that prepends a page.
 *
 * FlashList stores heights by index, so a prepend gives the visible rows the heights of other
 * rows. It picks its scroll anchor from those, and the thread jumps when it measures the real
 * ones. Drawing the new page together with the visible rows measures them before that choice.
 */
export function useDrawDistance(
  listRef: RefObject<FlashListRef<ThreadItem> | null>,
  items: ThreadItem[],
) {
  const firstKey = items.at(0)?.key;
  const [measuredFirstKey, setMeasuredFirstKey] = useState(firstKey);
  const prependedRowCount = items.findIndex(
    ({key}) => key === measuredFirstKey,
  );

  let drawDistance = DEFAULT_DRAW_DISTANCE;
  for (let index = 0; index < prependedRowCount; index++) {
    drawDistance += listRef.current?.getLayout(index)?.height ?? 0;
  }

  return {
    drawDistance,
    handleLayoutCommit: () => setMeasuredFirstKey(firstKey),
  };
}
