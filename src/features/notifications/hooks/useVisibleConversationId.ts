import {useNavigation, type RouteProp} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useIsForeground} from '@shared/hooks';
import type {StackRouteParams} from '@shared/types';

type ConversationRoute = RouteProp<StackRouteParams, 'Conversation'>;

/** Returns null unless a thread is the top screen and the app is in the foreground. */
export function useVisibleConversationId(): string | null {
  const navigation = useNavigation();
  const isForeground = useIsForeground();

  // `useNavigationState` works only inside a navigator.
  const subscribeToState = useCallback(
    (onChange: () => void) => navigation.addListener('state', onChange),
    [navigation],
  );
  const conversationId = useSyncExternalStore(subscribeToState, () => {
    const route = navigation.getState()?.routes.at(-1);
    return route?.name === 'Conversation'
      ? (route as ConversationRoute).params.conversationId
      : null;
  });

  return isForeground ? conversationId : null;
}
