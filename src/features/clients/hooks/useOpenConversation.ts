import {useNavigation} from '@react-navigation/native';

import {findRoutesByParam} from '../services/routes';

/** Opens a conversation, or goes back to it if it is already in the stack. */
export function useOpenConversation(): (conversationId: string) => void {
  const navigation = useNavigation();

  return conversationId => {
    const isInStack = findRoutesByParam(
      navigation.getState(),
      'conversationId',
      conversationId,
    ).some(route => route.name === 'Conversation');
    navigation.navigate('Conversation', {conversationId}, {pop: isInStack});
  };
}
