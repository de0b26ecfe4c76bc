import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Conversation} from '@core/api/generatedApi';
import {useEscalationReason} from '@features/conversations';
import {Avatar, ListRow} from '@shared/components';

interface EscalationRowProps {
  conversation: Conversation;
  trailing?: ReactNode;
}

export function EscalationRow({conversation, trailing}: EscalationRowProps) {
  const navigation = useNavigation();
  const getEscalationReason = useEscalationReason();
  const {id, client, channel, escalationCause, escalationReason} = conversation;

  return (
    <ListRow
      title={client.name}
      titleWeight="semibold"
      subtitle={getEscalationReason(escalationCause, escalationReason)}
      leading={<Avatar name={client.name} channel={channel} />}
      trailing={trailing}
      onPress={() => navigation.navigate('Conversation', {conversationId: id})}
    />
  );
}
