import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewProps} from 'react-native';

import type {Booking} from '@core/api/generatedApi';
import {Card, ListRow, MaterialIcon} from '@shared/components';
import {CHANNEL_PRESENTATION, SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

import {useClientNotice} from '../hooks/useClientNotice';
import {NoticeComposer} from './NoticeComposer';

interface ClientNoticeCardProps {
  booking: Booking;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onLayout: ViewProps['onLayout'];
}

export function ClientNoticeCard({
  booking,
  isExpanded,
  onExpandedChange,
  onLayout,
}: ClientNoticeCardProps) {
  const {t} = useTranslation('bookings');
  const {formatRelativeDateTime} = useFormatters();
  const state = useClientNotice(booking.id);
  const {channel, sentAt} = state.notice ?? {};
  const details = [
    channel && CHANNEL_PRESENTATION[channel].name,
    sentAt && formatRelativeDateTime(sentAt),
    sentAt === null && t('notice.notSent'),
  ];

  return (
    <Card isPadded={false} onLayout={onLayout}>
      <ListRow
        icon={sentAt ? 'message-check-outline' : 'message-arrow-right-outline'}
        iconTone={sentAt ? 'success' : 'info'}
        title={t(sentAt ? 'notice.sent' : 'notice.title')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <MaterialIcon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="textSecondary"
          />
        }
        onPress={() => onExpandedChange(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.body}>
          <NoticeComposer
            state={state}
            clientPhone={booking.client.phone}
            onDismiss={() => onExpandedChange(false)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingBottom: SPACING_SCALE.lg,
  },
});
