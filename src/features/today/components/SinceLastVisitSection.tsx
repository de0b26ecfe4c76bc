import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VisitActivity} from '@core/api/generatedApi';
import {Card, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {ActivityTile} from './ActivityTile';
import {BookingRow} from './BookingRow';
import {EscalationRow} from './EscalationRow';
import {ExpandableRowGroup} from './ExpandableRowGroup';
import {LeadRow} from './LeadRow';
import {TodaySection} from './TodaySection';

interface SinceLastVisitSectionProps {
  activity: VisitActivity;
}

function buildCategories(activity: VisitActivity) {
  return [
    {
      name: 'leads',
      icon: 'account-plus-outline',
      tone: 'info',
      count: activity.leadCount,
      rows: activity.leads.map(lead => (
        <LeadRow key={lead.clientId} lead={lead} />
      )),
    },
    {
      name: 'agentBookings',
      icon: 'calendar-check-outline',
      tone: 'agent',
      count: activity.agentBookingCount,
      rows: activity.agentBookings.map(booking => (
        <BookingRow key={booking.id} booking={booking} />
      )),
    },
    {
      name: 'flagged',
      icon: 'flag-outline',
      tone: 'warning',
      count: activity.flaggedConversationCount,
      rows: activity.flaggedConversations.map(conversation => (
        <EscalationRow key={conversation.id} conversation={conversation} />
      )),
    },
  ] as const;
}

export const SinceLastVisitSection = memo(
  ({activity}: SinceLastVisitSectionProps) => {
    const {t} = useTranslation('today');
    const {formatRelativeDateTime} = useFormatters();
    const [selectedName, setSelectedName] = useState<string>();
    const categories = buildCategories(activity);
    const highestCount = Math.max(...categories.map(({count}) => count));
    const selected = categories.find(({name, count}) =>
      selectedName ? name === selectedName : count > 0,
    );

    return (
      <TodaySection
        title={t('sinceLastVisit.title')}
        detail={formatRelativeDateTime(activity.since)}>
        <View style={styles.tiles}>
          {categories.map(({name, icon, tone, count}) => (
            <ActivityTile
              key={name}
              icon={icon}
              tone={tone}
              count={count}
              highestCount={highestCount}
              label={t(`sinceLastVisit.${name}.label`)}
              isSelected={name === selected?.name}
              onPress={() => setSelectedName(name)}
            />
          ))}
        </View>
        {selected?.count === 0 && (
          <Card>
            <ThemedText variant="small" color="textSecondary" align="center">
              {t(`sinceLastVisit.${selected.name}.empty`)}
            </ThemedText>
          </Card>
        )}
        {selected && selected.count > 0 && (
          <ExpandableRowGroup key={selected.name} totalCount={selected.count}>
            {selected.rows}
          </ExpandableRowGroup>
        )}
      </TodaySection>
    );
  },
);

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: SPACING_SCALE.sm},
});
