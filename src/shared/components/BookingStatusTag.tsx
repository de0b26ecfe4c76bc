import {useTranslation} from 'react-i18next';

import type {Booking} from '@core/api/generatedApi';
import {BOOKING_STATUS_PRESENTATION} from '@shared/constants';

import {Tag} from './Tag';

interface BookingStatusTagProps {
  status: Booking['status'];
  hasIcon?: boolean;
}

export function BookingStatusTag({
  status,
  hasIcon = false,
}: BookingStatusTagProps) {
  const {t} = useTranslation('components');
  const {tone, icon} = BOOKING_STATUS_PRESENTATION[status];
  return (
    <Tag
      label={t(`bookingStatus.${status}`)}
      tone={tone}
      icon={hasIcon ? icon : undefined}
    />
  );
}
