import {useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {ThreadItem} from '../services/threadItems';

/** The distance from the end of the thread, in points, beyond which it counts as out of view. */
const END_DISTANCE_THRESHOLD = 160;
/** The distance from the end, in points, that absorbs the rounding of scroll offsets. */
const END_DISTANCE_TOLERANCE = 4;

function countClientMessagesAfter(items: ThreadItem[], key: string): number {
  const index = items.findIndex(item => item.key === key);
  const newItems = index === -1 ? [] : items.slice(index + 1);
  return newItems.filter(
    item => item.type === 'message' && item.message.sender === 'client',
  ).length;
}

/** Tracks whether the end of the thread is out of view, and the client messages added since. */
export function useScrollPosition(items: ThreadItem[]) {
  // The key of the last row at the moment the end went out of view.
  const [lastSeenKey, setLastSeenKey] = useState<string>();
  // Only scrolling up clears this. A new row also moves the end, but does not.
  const isPinnedToEnd = useRef(true);
  const previousOffset = useRef(0);

  const handleScroll = ({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const {contentSize, contentOffset, layoutMeasurement} = nativeEvent;
    const endDistance =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (endDistance <= END_DISTANCE_TOLERANCE) {
      isPinnedToEnd.current = true;
    } else if (contentOffset.y < previousOffset.current) {
      isPinnedToEnd.current = false;
    }
    previousOffset.current = contentOffset.y;
    setLastSeenKey(
      endDistance > END_DISTANCE_THRESHOLD
        ? (lastSeenKey ?? items.at(-1)?.key)
        : undefined,
    );
  };

  return {
    isPinnedToEnd,
    isAwayFromEnd: lastSeenKey !== undefined,
    newMessageCount:
      lastSeenKey === undefined
        ? 0
        : countClientMessagesAfter(items, lastSeenKey),
    handleScroll,
  };
}
