import {useNavigation, useRoute} from '@react-navigation/native';
import {useCallback} from 'react';
import type {ConversationFilter} from '@core/api/generatedApi';
import type {TabScreenProps} from '@shared/types';
import {CONVERSATION_FILTERS} from '../conversations.config';

type ListScreenProps = TabScreenProps<'Conversations'>;

/** The filter is a route param, so that Today can open the list on one. */
export function useConversationFilter() {
  const navigation = useNavigation<ListScreenProps['navigation']>();
  const {params} = useRoute<ListScreenProps['route']>();
  const setFilter = useCallback(
    (filter: ConversationFilter) => navigation.setParams({filter}),
    [navigation],
  );

  return {
    // A link can set the param to any text.
    filter: CONVERSATION_FILTERS.find(name => name === params?.filter) ?? 'all',
    setFilter,
  };
}
