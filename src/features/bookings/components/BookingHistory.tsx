import {useTranslation} from 'react-i18next';

import type {BookingChange} from '@core/api/generatedApi';
import {Card, DottedTimeline, SectionHeading} from '@shared/components';
import {useFormatters} from '@shared/hooks';
import {getShortName} from '@shared/utils/personNames';

import {describeBookingChange} from '../services/bookingText';

interface BookingHistoryProps {
  changes: BookingChange[];
}

export function BookingHistory({changes}: BookingHistoryProps) {
  const {t} = useTranslation('bookings');
  const formatters = useFormatters();

  if (changes.length === 0) {
    return null;
  }
  const entries = changes.map(change => {
    const author = change.userName
      ? getShortName(change.userName)
      : t(`history.actor.${change.actor}`);
    return {
      id: change.id,
      title: describeBookingChange(change, t, formatters),
      subtitle: `${author} · ${formatters.formatRelativeDateTime(change.createdAt)}`,
    };
  });
  return (
    <>
      <SectionHeading title={t('history.title')} />
      <Card>
        <DottedTimeline entries={entries} />
      </Card>
    </>
  );
}
