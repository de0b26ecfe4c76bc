import {differenceInMinutes} from 'date-fns';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Conversation} from '@core/api/generatedApi';
import {Tag} from '@shared/components';
import {useFormatters, useNow} from '@shared/hooks';
import {getWaitStart} from '../services/todayPatches';
import {OVERDUE_WAIT_MINUTES} from '../today.config';
import {EscalationRow} from './EscalationRow';

interface WaitingRowProps {
  conversation: Conversation;
}

export const WaitingRow = memo(({conversation}: WaitingRowProps) => {
  const {t} = useTranslation('today');
  const {formatDuration} = useFormatters();
  const minutes = differenceInMinutes(useNow(), getWaitStart(conversation));

  return (
    <EscalationRow
      conversation={conversation}
      trailing={
        <Tag
          icon="clock-outline"
          label={minutes < 1 ? t('waiting.justNow') : formatDuration(minutes)}
          tone={minutes >= OVERDUE_WAIT_MINUTES ? 'danger' : 'warning'}
        />
      }
    />
  );
});
