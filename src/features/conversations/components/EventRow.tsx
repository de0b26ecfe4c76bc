import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConversationEvent} from '@core/api/generatedApi';
import {useCurrentUser, useFormatters} from '@shared/hooks';
import {useEscalationReason} from '../hooks/useEscalationReason';
import {BookingEventCard} from './BookingEventCard';
import {NoteCard} from './NoteCard';
import {ThreadCaption} from './ThreadCaption';

const BOOKING_ICONS = {
  booked: 'calendar-check-outline',
  rescheduled: 'calendar-refresh-outline',
  cancelled: 'calendar-remove-outline',
} as const;

interface EventRowProps {
  event: ConversationEvent;
}

function getActor({userId}: ConversationEvent, currentUserId: string) {
  if (userId === null) {
    return 'system';
  }
  return userId === currentUserId ? 'currentUser' : 'colleague';
}

export const EventRow = memo(({event}: EventRowProps) => {
  const {t} = useTranslation('conversations');
  const getEscalationReason = useEscalationReason();
  const actor = getActor(event, useCurrentUser().id);
  const time = useFormatters().formatZonedTime(event.createdAt);
  const {kind, booking, text, userName: name} = event;

  switch (kind) {
    case 'note':
      return (
        <NoteCard
          text={text ?? ''}
          authorName={actor === 'currentUser' ? t('note.you') : name}
          time={time}
        />
      );
    case 'booked':
    case 'rescheduled':
    case 'cancelled':
      return (
        booking && (
          <BookingEventCard
            booking={booking}
            icon={BOOKING_ICONS[kind]}
            title={t(`events.${kind}.${actor}`, {
              name,
              service: booking.service ?? t('events.visit'),
            })}
            isByAgent={actor === 'system'}
          />
        )
      );
    case 'escalated': {
      const reason = getEscalationReason(event.escalationCause, text);
      return (
        <ThreadCaption>{`${t('events.escalated', {reason})} · ${time}`}</ThreadCaption>
      );
    }
    default:
      return (
        <ThreadCaption>
          {`${t(`events.${kind}.${actor}`, {name})} · ${time}`}
          {kind === 'returned' && text
            ? `\n${t('events.instruction', {text})}`
            : null}
        </ThreadCaption>
      );
  }
});
