import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Conversation} from '@core/api/generatedApi';
import {ListRow, RowGroup, TextButton} from '@shared/components';
import {TodaySection} from './TodaySection';
import {WaitingRow} from './WaitingRow';

interface WaitingSectionProps {
  conversations: Conversation[];
  totalCount: number;
}

export function WaitingSection({
  conversations,
  totalCount,
}: WaitingSectionProps) {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const hiddenCount = totalCount - conversations.length;

  return (
    <TodaySection
      title={t('waiting.title')}
      count={totalCount}
      countTone="warning">
      <RowGroup>
        {conversations.map(conversation => (
          <WaitingRow key={conversation.id} conversation={conversation} />
        ))}
        {totalCount === 0 && (
          <ListRow
            icon="check-circle-outline"
            iconTone="success"
            title={t('waiting.emptyTitle')}
            subtitle={t('waiting.emptyMessage')}
          />
        )}
        {hiddenCount > 0 && (
          <TextButton
            textVariant="small"
            label={t('waiting.seeMore', {hiddenCount})}
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Conversations',
                params: {filter: 'waiting'},
              })
            }
          />
        )}
      </RowGroup>
    </TodaySection>
  );
}
