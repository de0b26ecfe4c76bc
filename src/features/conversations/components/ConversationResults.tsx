import {
  useIsFocused,
  useNavigation,
  useScrollToTop,
} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import {
  Divider,
  ErrorPlaceholder,
  PageLoader,
  ScreenScrollView,
  SkeletonRows,
} from '@shared/components';
import {
  useAppSelector,
  useFormatters,
  useNow,
  usePullToRefresh,
} from '@shared/hooks';
import {useConversationList} from '../hooks/useConversationList';
import type {ConversationListArgs} from '../services/conversationList';
import {selectDrafts} from '../services/draftsSlice';
import {ConversationRow} from './ConversationRow';
import {EmptyConversations} from './EmptyConversations';

export const ConversationResults = memo(
  ({filter, search}: ConversationListArgs) => {
    const {t} = useTranslation('conversations');
    const navigation = useNavigation();
    const {conversations, hasNextPage, hasFailed, loadNextPage, refetch} =
      useConversationList({filter, search});
    const refreshControl = <RefreshControl {...usePullToRefresh(refetch)} />;
    const today = useFormatters().getLocalDate(useNow());
    // A covered list does not follow the keystrokes in the composer above it.
    const isFocused = useIsFocused();
    const drafts = useAppSelector(state =>
      isFocused ? selectDrafts(state) : undefined,
    );
    const listRef = useRef<FlashListRef<Conversation>>(null);
    useScrollToTop(listRef);

    const handleOpen = useCallback(
      (conversationId: string) =>
        navigation.navigate('Conversation', {conversationId}),
      [navigation],
    );

    if (!conversations) {
      return hasFailed ? (
        <ScreenScrollView>
          <ErrorPlaceholder title={t('list.loadFailed')} onRetry={refetch} />
        </ScreenScrollView>
      ) : (
        <SkeletonRows rowCount={8} />
      );
    }
    if (conversations.length === 0 && !hasNextPage) {
      return (
        <ScreenScrollView refreshControl={refreshControl}>
          <EmptyConversations filter={filter} search={search} />
        </ScreenScrollView>
      );
    }
    return (
      <FlashList
        ref={listRef}
        testID="conversation-list"
        data={conversations}
        keyExtractor={conversation => conversation.id}
        renderItem={({item}) => (
          <ConversationRow
            conversation={item}
            draft={drafts?.[item.id]}
            today={today}
            onOpen={handleOpen}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={
          hasNextPage ? (
            <PageLoader hasFailed={hasFailed} onRetry={loadNextPage} />
          ) : null
        }
        // An anchored list would hide a conversation that moves to the top above its first row.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
      />
    );
  },
);
