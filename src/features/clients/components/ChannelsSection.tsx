import {useTranslation} from 'react-i18next';

import type {ClientConversation} from '@core/api/generatedApi';
import {
  ChannelBadge,
  ListRow,
  RowGroup,
  SectionHeading,
} from '@shared/components';
import {CHANNEL_PRESENTATION, CONTROL_SIZES} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

import {useOpenConversation} from '../hooks/useOpenConversation';

interface ChannelsSectionProps {
  conversations: ClientConversation[];
}

export function ChannelsSection({conversations}: ChannelsSectionProps) {
  const {t} = useTranslation('clients');
  const {formatRelativeDateTime} = useFormatters();
  const openConversation = useOpenConversation();

  if (conversations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('channels.title')} />
      <RowGroup>
        {conversations.map(({id, channel, lastMessageAt}) => (
          <ListRow
            key={id}
            leading={
              <ChannelBadge channel={channel} size={CONTROL_SIZES.iconTile} />
            }
            title={CHANNEL_PRESENTATION[channel].name}
            subtitle={t('channels.lastMessage', {
              dateTime: formatRelativeDateTime(lastMessageAt),
            })}
            onPress={() => openConversation(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
