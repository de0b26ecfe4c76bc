import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Conversation} from '@core/api/generatedApi';
import {useAppDispatch, useIsForeground, useIsOffline} from '@shared/hooks';
import {cacheConversation} from '../services/cacheUpdates';
import {conversationsApi} from '../services/conversationsApi';

/** Resets `unreadCount` and `isMissed` while the screen is focused and the app is in the foreground. */
export function useMarkAsRead(conversation: Conversation | undefined): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    const isUnread =
      conversation && (conversation.unreadCount > 0 || conversation.isMissed);
    if (!isUnread || !isFocused || !isForeground || isOffline) {
      return;
    }
    dispatch(
      conversationsApi.endpoints.markConversationRead.initiate(
        {conversationId: conversation.id},
        {track: false},
      ),
    ).then(({data}) => data && dispatch(cacheConversation(data)));
  }, [dispatch, conversation, isFocused, isForeground, isOffline]);
}
