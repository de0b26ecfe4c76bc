import {useTranslation} from 'react-i18next';
import type {Conversation} from '@core/api/generatedApi';
import {Tag} from '@shared/components';
import {useFormatters} from '@shared/hooks';
import {EscalationRow} from './EscalationRow';
import {ExpandableRowGroup} from './ExpandableRowGroup';
import {TodaySection} from './TodaySection';

interface MissedSectionProps {
  conversations: Conversation[];
  totalCount: number;
}

export function MissedSection({conversations, totalCount}: MissedSectionProps) {
  const {t} = useTranslation('today');
  const {formatListTimestamp} = useFormatters();
  if (conversations.length === 0) {
    return null;
  }

  return (
    <TodaySection
      title={t('missed.title')}
      count={totalCount}
      countTone="danger"
      detail={t('missed.detail')}>
      <ExpandableRowGroup totalCount={totalCount}>
        {conversations.map(conversation => (
          <EscalationRow
            key={conversation.id}
            conversation={conversation}
            trailing={
              <Tag
                tone="danger"
                icon="message-alert-outline"
                label={formatListTimestamp(conversation.lastMessageAt)}
              />
            }
          />
        ))}
      </ExpandableRowGroup>
    </TodaySection>
  );
}
