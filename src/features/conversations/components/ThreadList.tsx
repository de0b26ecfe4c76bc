import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTROL_SIZES, SPACING_SCALE} from '@shared/constants';
import {useReducedMotion} from '@shared/theme';
import {useScrollPosition} from '../hooks/useScrollPosition';
import type {ThreadItem} from '../services/threadItems';
import {DaySeparator} from './DaySeparator';
import {EventRow} from './EventRow';
import {JumpToLatestButton} from './JumpToLatestButton';
import {MessageBubble} from './MessageBubble';
import {QueuedMessageBubble} from './QueuedMessageBubble';

interface ThreadListProps {
  items: ThreadItem[];
  /** The list scrolls to its end when the user queues a message. */
  lastQueuedKey?: string;
  onStartReached: () => void;
  /** Shown above the oldest row. */
  children: ReactNode;
}

function renderItem({item}: ListRenderItemInfo<ThreadItem>) {
  switch (item.type) {
    case 'day':
      return <DaySeparator date={item.date} />;
    case 'event':
      return <EventRow event={item.event} />;
    case 'message':
      return <MessageBubble message={item.message} />;
    case 'queued':
      return <QueuedMessageBubble message={item.message} />;
  }
}

function getItemKey(item: ThreadItem): string {
  return item.key;
}

function getItemType(item: ThreadItem): string {
  return item.type === 'message' ? item.message.kind : item.type;
}

export function ThreadList({
  items,
  lastQueuedKey,
  onStartReached,
  children,
}: ThreadListProps) {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isAnimated = !useReducedMotion();
  const {isPinnedToEnd, isAwayFromEnd, newMessageCount, handleScroll} =
    useScrollPosition(items);

  useEffect(() => {
    if (lastQueuedKey) {
      listRef.current?.scrollToEnd({animated: false});
    }
  }, [lastQueuedKey]);

  const scrollToContentEnd = () =>
    listRef.current?.getNativeScrollRef()?.scrollToEnd({animated: false});

  // The keyboard shrinks the list by more than its own autoscroll threshold.
  const handleLayout = () => {
    if (!isAwayFromEnd) {
      scrollToContentEnd();
    }
  };

  // The list's own autoscroll stops when rows are added faster than it scrolls.
  const handleContentSizeChange = () => {
    if (isPinnedToEnd.current) {
      scrollToContentEnd();
    }
  };

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        testID="thread"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.2,
          animateAutoScrollToBottom: false,
        }}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={handleContentSizeChange}
        onScroll={handleScroll}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
      />
      {isAwayFromEnd && (
        <JumpToLatestButton
          newMessageCount={newMessageCount}
          onPress={() => listRef.current?.scrollToEnd({animated: isAnimated})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {paddingBottom: SPACING_SCALE.md},
  // The height is constant, so the rows do not move when the oldest page removes the loader.
  header: {height: CONTROL_SIZES.touchTarget},
});
