import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CONTROL_SIZES, SPACING_SCALE} from '@shared/constants';
import {useReducedMotion} from '@shared/theme';
import {useDrawDistance} from '../hooks/useDrawDistance';
import {useQuoteNavigation} from '../hooks/useQuoteNavigation';
import {useScrollPosition} from '../hooks/useScrollPosition';
import type {MessageLoadResult} from '../hooks/useThread';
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
  /** Loads the pages up to the original of a quote. */
  loadMessage: (messageId: string) => Promise<MessageLoadResult>;
  onStartReached: () => void;
  /** Shown above the oldest row. */
  children: ReactNode;
}

/** Releases the rows that `useDrawDistance` mounts for one layout. */
const MAX_RECYCLED_ROW_COUNT = 20;

function getItemKey(item: ThreadItem): string {
  return item.key;
}

function getItemType(item: ThreadItem): string {
  return item.type === 'message' ? item.message.kind : item.type;
}

export function ThreadList({
  items,
  lastQueuedKey,
  loadMessage,
  onStartReached,
  children,
}: ThreadListProps) {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isAnimated = !useReducedMotion();
  const {isPinnedToEnd, isAwayFromEnd, newMessageCount, handleScroll} =
    useScrollPosition(items);
  const {drawDistance, handleLayoutCommit} = useDrawDistance(listRef, items);
  const {highlightedMessageId, loadingMessageId, showMessage} =
    useQuoteNavigation({
      items,
      loadMessage,
      scrollToIndex: index => {
        // Measuring rows on the way changes the content size, which would scroll back to the end.
        isPinnedToEnd.current = false;
        listRef.current?.scrollToIndex({
          index,
          viewPosition: 0.5,
          animated: false,
        });
      },
    });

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

  const renderItem = ({item}: ListRenderItemInfo<ThreadItem>) => {
    switch (item.type) {
      case 'day':
        return <DaySeparator date={item.date} />;
      case 'event':
        return <EventRow event={item.event} />;
      case 'message':
        return (
          <MessageBubble
            message={item.message}
            isHighlighted={item.message.id === highlightedMessageId}
            isQuoteLoading={
              item.message.quotedMessage !== null &&
              item.message.quotedMessage.id === loadingMessageId
            }
            onQuotePress={showMessage}
          />
        );
      case 'queued':
        return <QueuedMessageBubble message={item.message} />;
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
        drawDistance={drawDistance}
        maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        onCommitLayoutEffect={handleLayoutCommit}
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
