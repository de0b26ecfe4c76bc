import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '@core/dependencies';
import {useBusiness, useFormatters} from '@shared/hooks';
import {buildWidgetSnapshot} from '../services/buildWidgetSnapshot';
import {useUpcomingBookings} from './useUpcomingBookings';

/** Rewrites the widget store when the bookings, the language or the timezone change. */
export function useWidgetSync(): void {
  const {t} = useTranslation('widget');
  const {crashReporter, widgetStore} = useDependencies();
  const {timezone} = useBusiness();
  const formatters = useFormatters();
  const {bookings, fetchedAtMs} = useUpcomingBookings();

  useEffect(() => {
    if (bookings === undefined || fetchedAtMs === undefined) {
      return;
    }
    const context = {fetchedAtMs, timezone, formatters, t};
    widgetStore
      .writeSnapshot(buildWidgetSnapshot(bookings, context))
      .catch(error => crashReporter.recordError(error));
  }, [
    bookings,
    fetchedAtMs,
    timezone,
    formatters,
    t,
    widgetStore,
    crashReporter,
  ]);
}
