import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProfessionalSummary} from '@core/api/generatedApi';
import {DateField, SelectField, TimeField} from '@shared/components';
import {useFormatters} from '@shared/hooks';

import {useFieldError} from '../hooks/useFieldError';
import type {SlotForm} from '../hooks/useSlotForm';
import {DurationField} from './DurationField';
import {FieldRow} from './FieldRow';
import {FreeTimesField} from './FreeTimesField';

const MIN_WIDTH_FOR_NAME_COLUMNS = 350;

interface SlotFieldsProps {
  form: SlotForm;
  professionals: ProfessionalSummary[];
  /** The booking being rescheduled, whose own time counts as free. */
  excludedBookingId?: string;
  /** Rendered beside the professional. */
  serviceField?: ReactNode;
}

export function SlotFields({
  form,
  professionals,
  excludedBookingId,
  serviceField,
}: SlotFieldsProps) {
  const {t} = useTranslation('bookings');
  const {getLocalDate} = useFormatters();
  const {slot, changeSlot} = form;
  const professionalError = useFieldError(form.error, 'professionalId');
  const startTimeError = useFieldError(form.error, 'startTime');
  const isStartTimeMissing = form.wasSubmitted && slot.startTime === null;

  return (
    <>
      <FieldRow minWidth={MIN_WIDTH_FOR_NAME_COLUMNS}>
        <SelectField
          label={t('slot.professional')}
          options={professionals.map(({id, name}) => ({
            value: id,
            label: name,
          }))}
          value={slot.professionalId}
          error={professionalError}
          onChange={professionalId =>
            professionalId && changeSlot({professionalId})
          }
        />
        {serviceField}
      </FieldRow>
      <FieldRow>
        <DateField
          label={t('slot.date')}
          value={slot.date}
          minimumDate={getLocalDate()}
          onChange={date => changeSlot({date})}
        />
        <TimeField
          label={t('slot.start')}
          value={slot.startTime}
          error={isStartTimeMissing ? t('slot.startRequired') : startTimeError}
          onChange={startTime => changeSlot({startTime})}
        />
      </FieldRow>
      <FreeTimesField
        slot={slot}
        excludedBookingId={excludedBookingId}
        onSelect={startTime => changeSlot({startTime})}
      />
      <DurationField
        minutes={slot.durationMinutes}
        onChange={durationMinutes => changeSlot({durationMinutes})}
      />
    </>
  );
}
