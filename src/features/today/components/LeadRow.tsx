import {useNavigation} from '@react-navigation/native';
import type {NewLead} from '@core/api/generatedApi';
import {Avatar, ListRow} from '@shared/components';
import {useFormatters} from '@shared/hooks';

interface LeadRowProps {
  lead: NewLead;
}

export function LeadRow({lead}: LeadRowProps) {
  const navigation = useNavigation();
  const {formatRelativeDateTime} = useFormatters();
  const {clientId, conversationId, name, channel, createdAt} = lead;

  const handlePress = () =>
    conversationId
      ? navigation.navigate('Conversation', {conversationId})
      : navigation.navigate('Client', {clientId});

  return (
    <ListRow
      title={name}
      titleWeight="semibold"
      subtitle={formatRelativeDateTime(createdAt)}
      leading={<Avatar name={name} channel={channel ?? undefined} />}
      onPress={handlePress}
    />
  );
}
