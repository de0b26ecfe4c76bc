import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getErrorCode} from '@core/api/apiError';
import {
  Card,
  EmptyPlaceholder,
  ErrorPlaceholder,
  ScreenScrollView,
  ShimmerBlock,
  SkeletonRows,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useErrorMessage} from '@shared/hooks';

interface BookingPlaceholderProps {
  error: unknown;
  onRetry: () => void;
}

/** The content of Booking detail while there is no booking to show. */
export function BookingPlaceholder({error, onRetry}: BookingPlaceholderProps) {
  const {t} = useTranslation('bookings');
  const getErrorMessage = useErrorMessage();

  if (getErrorCode(error) === 'not_found') {
    return (
      <EmptyPlaceholder
        icon="calendar-question-outline"
        title={t('detail.notFoundTitle')}
        message={t('detail.notFoundMessage')}
      />
    );
  }
  if (error) {
    return (
      <ErrorPlaceholder
        title={t('detail.loadFailed')}
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <ScreenScrollView>
      <Card style={styles.timeCard}>
        <ShimmerBlock width="30%" height={20} />
        <ShimmerBlock width="55%" height={28} />
        <ShimmerBlock width="65%" height={16} />
      </Card>
      <Card isPadded={false}>
        <SkeletonRows rowCount={3} />
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  timeCard: {gap: SPACING_SCALE.sm, padding: SPACING_SCALE.xl},
});
