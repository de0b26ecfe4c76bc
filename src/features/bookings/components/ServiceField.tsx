import {useTranslation} from 'react-i18next';

import {useListServicesQuery, type Service} from '@core/api/generatedApi';
import {SelectField} from '@shared/components';
import {REFETCH_OPTIONS} from '@shared/hooks';

interface ServiceFieldProps {
  service: Service | undefined;
  onChange: (service: Service | undefined) => void;
}

export function ServiceField({service, onChange}: ServiceFieldProps) {
  const {t} = useTranslation('bookings');
  const {data, isError} = useListServicesQuery(undefined, REFETCH_OPTIONS);
  const services = data?.items ?? [];

  return (
    <SelectField
      label={t('newBooking.service')}
      placeholder={t('newBooking.noService')}
      hint={isError && !data ? t('newBooking.servicesFailed') : undefined}
      options={services.map(({id, name}) => ({value: id, label: name}))}
      value={service?.id ?? null}
      disabled={services.length === 0}
      onChange={serviceId =>
        onChange(services.find(({id}) => id === serviceId))
      }
    />
  );
}
