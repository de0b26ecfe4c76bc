import {differenceInMinutes} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import {InlineNotice} from '@shared/components';
import {RADII} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {useEscalationReason} from '../hooks/useEscalationReason';

interface EscalationNoticeProps {
  conversation: Conversation;
  now: Date;
}

export function EscalationNotice({conversation, now}: EscalationNoticeProps) {
  const {t} = useTranslation('conversations');
  const {formatDuration} = useFormatters();
  const getEscalationReason = useEscalationReason();
  const reason = getEscalationReason(
    conversation.escalationCause,
    conversation.escalationReason,
  );
  const waitingMinutes = differenceInMinutes(
    now,
    conversation.waitingSince ?? now,
  );
  const waitingTime =
    waitingMinutes > 0
      ? t('escalation.waiting', {duration: formatDuration(waitingMinutes)})
      : t('tags.waiting');

  return (
    // A long summary scrolls, so that it cannot push the thread off the screen.
    <ScrollView alwaysBounceVertical={false} style={styles.container}>
      <InlineNotice
        tone="warning"
        icon="clock-outline"
        title={`${waitingTime} · ${reason}`}
        message={conversation.escalationSummary ?? undefined}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {maxHeight: 132, flexGrow: 0, borderRadius: RADII.input},
});
