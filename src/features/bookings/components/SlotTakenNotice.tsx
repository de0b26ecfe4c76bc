import {useTranslation} from 'react-i18next';

import type {FreeTime} from '@core/api/generatedApi';
import {Chip, ChipRow, InlineNotice} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

import type {Slot} from '../services/slot';

interface SlotTakenNoticeProps {
  requestedDate: string;
  freeTimes: FreeTime[];
  onSelect: (changes: Pick<Slot, 'date' | 'startTime'>) => void;
}

export function SlotTakenNotice({
  requestedDate,
  freeTimes,
  onSelect,
}: SlotTakenNoticeProps) {
  const {t} = useTranslation('bookings');
  const {formatDateTime} = useFormatters();
  const hasFreeTimes = freeTimes.length > 0;

  return (
    <InlineNotice
      tone="danger"
      title={t('errors.slot_taken')}
      message={t(hasFreeTimes ? 'slot.nearestTimes' : 'slot.noNearestTimes')}>
      {hasFreeTimes && (
        <ChipRow parentPadding={SPACING_SCALE.md}>
          {freeTimes.map(({date, startTime, start}) => (
            <Chip
              key={start}
              label={date === requestedDate ? startTime : formatDateTime(start)}
              aria-label={formatDateTime(start)}
              onPress={() => onSelect({date, startTime})}
            />
          ))}
        </ChipRow>
      )}
    </InlineNotice>
  );
}
