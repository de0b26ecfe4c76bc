import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ScreenContainer, SearchField, StackHeader} from '@shared/components';
import {useDebouncedValue} from '@shared/hooks';

import {CLIENT_LIMITS} from '../clients.config';
import {ClientResults} from '../components/ClientResults';

export function ClientSearchScreen() {
  const {t} = useTranslation('clients');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  return (
    <ScreenContainer
      background="card"
      header={
        <StackHeader title={t('search.title')}>
          <SearchField
            autoFocus
            value={searchText}
            placeholder={t('search.placeholder')}
            maxLength={CLIENT_LIMITS.maxSearchLength}
            onChangeText={setSearchText}
          />
        </StackHeader>
      }>
      <ClientResults search={search} />
    </ScreenContainer>
  );
}
