import {useTranslation} from 'react-i18next';
import type {Today} from '@core/api/generatedApi';
import {InlineNotice} from '@shared/components';
import {CHANNEL_PRESENTATION} from '@shared/constants';
import {AttendanceSection} from './AttendanceSection';
import {ConversationCountCard} from './ConversationCountCard';
import {MissedSection} from './MissedSection';
import {NextBookingsSection} from './NextBookingsSection';
import {SinceLastVisitSection} from './SinceLastVisitSection';
import {WaitingSection} from './WaitingSection';

interface TodayContentProps {
  today: Today;
}

export function TodayContent({today}: TodayContentProps) {
  const {t} = useTranslation('today');

  return (
    <>
      {today.disconnectedChannels.map(channel => (
        <InlineNotice
          key={channel}
          tone="danger"
          icon="link-variant-off"
          title={t('disconnected.title', {
            channel: CHANNEL_PRESENTATION[channel].name,
          })}
          message={t('disconnected.message')}
        />
      ))}
      <ConversationCountCard
        conversationCount={today.conversationCount}
        agentHandledCount={today.agentHandledCount}
      />
      <WaitingSection
        conversations={today.waitingConversations}
        totalCount={today.waitingCount}
      />
      <MissedSection
        conversations={today.missedConversations}
        totalCount={today.missedCount}
      />
      <SinceLastVisitSection activity={today.sinceLastVisit} />
      <NextBookingsSection bookings={today.upcomingBookings} />
      <AttendanceSection unmarkedBookings={today.unmarkedBookings} />
    </>
  );
}
