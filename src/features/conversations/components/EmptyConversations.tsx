import {useTranslation} from 'react-i18next';
import type {ConversationFilter} from '@core/api/generatedApi';
import {EmptyPlaceholder, type MaterialIconName} from '@shared/components';
import type {Tone} from '@shared/constants';
import type {ConversationListArgs} from '../services/conversationList';

const APPEARANCES: Record<
  ConversationFilter,
  {icon: MaterialIconName; tone: Tone}
> = {
  all: {icon: 'forum-outline', tone: 'info'},
  waiting: {icon: 'check-circle-outline', tone: 'success'},
  human: {icon: 'account-outline', tone: 'info'},
  agent: {icon: 'creation', tone: 'agent'},
  closed: {icon: 'archive-outline', tone: 'neutral'},
};

export function EmptyConversations({filter, search}: ConversationListArgs) {
  const {t} = useTranslation('conversations');

  if (search !== '') {
    return (
      <EmptyPlaceholder
        icon="magnify"
        tone="neutral"
        title={t('list.noResults.title', {search})}
        message={t(
          filter === 'all'
            ? 'list.noResults.message'
            : 'list.noResults.filteredMessage',
        )}
      />
    );
  }
  return (
    <EmptyPlaceholder
      {...APPEARANCES[filter]}
      title={t(`list.empty.${filter}.title`)}
      message={t(`list.empty.${filter}.message`)}
    />
  );
}
