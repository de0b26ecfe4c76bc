import {useTranslation} from 'react-i18next';

import type {BookingDetail} from '@core/api/generatedApi';
import {ListRow, RowGroup} from '@shared/components';
import {useFormatters} from '@shared/hooks';

import {BookingClientRow} from './BookingClientRow';

interface BookingDetailRowsProps {
  booking: BookingDetail;
}

export function BookingDetailRows({booking}: BookingDetailRowsProps) {
  const {t} = useTranslation('bookings');
  const {formatDuration} = useFormatters();
  const {client, conversation, attendeeName, professional, service} = booking;
  const duration = formatDuration(booking.durationMinutes);

  return (
    <RowGroup>
      <BookingClientRow client={client} conversation={conversation} />
      {attendeeName && (
        <ListRow
          icon="account-arrow-right-outline"
          title={attendeeName}
          subtitle={t('detail.attendee')}
        />
      )}
      <ListRow
        icon="account-outline"
        title={professional.name}
        subtitle={t('slot.professional')}
      />
      {service ? (
        <ListRow icon="tag-outline" title={service} subtitle={duration} />
      ) : (
        <ListRow
          icon="timer-outline"
          title={duration}
          subtitle={t('slot.duration')}
        />
      )}
    </RowGroup>
  );
}
