import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import type {Booking} from '@core/api/generatedApi';
import {useToast} from '@shared/components';
import {useFormatters} from '@shared/hooks';
import type {StackRouteParams, StackScreenProps} from '@shared/types';

/** Closes New booking once `savedBooking` is set, and offers to tell the client. */
export function useExitAfterSave(
  savedBooking: Booking | undefined,
  prefill: StackRouteParams['NewBooking'],
): void {
  const {t} = useTranslation('bookings');
  const navigation =
    useNavigation<StackScreenProps<'NewBooking'>['navigation']>();
  const showToast = useToast();
  const {getLocalDate, formatZonedTime} = useFormatters();

  const handleSaved = useEffectEvent(({id, start, professionalId}: Booking) => {
    showToast(t('newBooking.saved'), 'success', {
      label: t('notice.toastAction'),
      onPress: () =>
        navigation.navigate('BookingDetail', {
          bookingId: id,
          isNoticeExpanded: true,
        }),
    });
    // Staff who came from a conversation or a client record continue there.
    if (prefill.clientId) {
      navigation.goBack();
      return;
    }
    navigation.popTo('Tabs', {
      screen: 'Calendar',
      params: {
        date: getLocalDate(start),
        startTime: formatZonedTime(start),
        professionalId,
      },
    });
  });

  // An effect, so that the guard against discarding typed text is off before the screen closes.
  useEffect(() => {
    if (savedBooking) {
      handleSaved(savedBooking);
    }
  }, [savedBooking]);
}
