import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenContainer, SearchField, TabHeader} from '@shared/components';
import {useDebouncedValue} from '@shared/hooks';
import {ConversationResults} from '../components/ConversationResults';
import {FilterChips} from '../components/FilterChips';
import {MAX_SEARCH_LENGTH} from '../conversations.config';
import {useConversationFilter} from '../hooks/useConversationFilter';

export function ConversationListScreen() {
  const {t} = useTranslation('conversations');
  const {filter, setFilter} = useConversationFilter();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  return (
    <ScreenContainer
      isTab
      background="card"
      header={
        <TabHeader title={t('list.title')}>
          <SearchField
            value={searchText}
            placeholder={t('list.search')}
            maxLength={MAX_SEARCH_LENGTH}
            onChangeText={setSearchText}
          />
          <FilterChips selectedFilter={filter} onSelect={setFilter} />
        </TabHeader>
      }>
      {/* The key resets the scroll position for each query. */}
      <ConversationResults
        key={`${filter} ${search}`}
        filter={filter}
        search={search}
      />
    </ScreenContainer>
  );
}
