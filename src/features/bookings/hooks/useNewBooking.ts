import {nanoid} from '@reduxjs/toolkit';
import {useRef, useState} from 'react';

import {
  useCreateBookingMutation,
  type ClientSummary,
  type Professional,
  type Service,
} from '@core/api/generatedApi';
import {parseContact, type Contact} from '@features/clients';
import {useAppDispatch, useBusiness, useFormatters} from '@shared/hooks';
import type {StackRouteParams} from '@shared/types';

import {cacheBookingDetail} from '../services/bookingCache';
import {resolveContact} from '../services/contact';
import {buildInitialSlot, getRejectedField} from '../services/slot';
import {useSlotForm, type SaveSlot} from './useSlotForm';

interface NewBookingOptions {
  prefill: StackRouteParams['NewBooking'];
  professionals: Professional[];
  client: ClientSummary | undefined;
  onInvalidContact: () => void;
  onInvalidSlot: () => void;
}

export function useNewBooking({
  prefill,
  professionals,
  client,
  onInvalidContact,
  onInvalidSlot,
}: NewBookingOptions) {
  const dispatch = useAppDispatch();
  const {country} = useBusiness();
  const today = useFormatters().getLocalDate();
  const [createBooking, request] = useCreateBookingMutation();
  const slotForm = useSlotForm(
    buildInitialSlot(prefill, professionals, today),
    request,
  );
  const [service, setService] = useState<Service>();
  // One key for the form's lifetime: saving again after a lost response never adds a second booking.
  const [idempotencyKey] = useState(() => nanoid());
  // A ref, so that a keystroke does not re-render the whole form.
  const typedContact = useRef<Partial<Contact>>({});
  const [hasTypedText, setHasTypedText] = useState(false);

  const {date: prefilledDate = today} = prefill;
  const isDateReplaced = prefilledDate < today && slotForm.slot.date === today;

  const changeContact = (contact: Partial<Contact>) => {
    typedContact.current = contact;
    setHasTypedText(Object.values(contact).some(text => text.trim() !== ''));
    if (getRejectedField(request.error) === 'phone') {
      slotForm.clearError();
    }
  };

  const changeService = (nextService: Service | undefined) => {
    setService(nextService);
    if (nextService) {
      slotForm.changeSlot({durationMinutes: nextService.durationMinutes});
    }
  };

  const saveBooking: SaveSlot = async ({allowOutsideHours}) => {
    const slot = slotForm.validateSlot();
    const contact = parseContact(resolveContact(typedContact.current, client), {
      country,
      storedPhone: client?.phone,
    });
    if (!contact) {
      onInvalidContact();
      return;
    }
    if (!slot) {
      onInvalidSlot();
      return;
    }
    const {data: booking, error} = await createBooking({
      bookingInput: {
        ...slot,
        idempotencyKey,
        clientName: contact.name,
        clientPhone: contact.phone,
        clientId: prefill.clientId,
        conversationId: prefill.conversationId,
        service: service?.name,
        allowOutsideHours,
      },
    });
    const rejectedField = getRejectedField(error);
    if (booking) {
      dispatch(cacheBookingDetail(booking));
    } else if (rejectedField === 'phone') {
      onInvalidContact();
    } else if (rejectedField) {
      onInvalidSlot();
    }
    return error;
  };

  return {
    slotForm,
    service,
    hasTypedText,
    replacedPastDate: isDateReplaced ? prefilledDate : undefined,
    savedBooking: request.data,
    changeContact,
    changeService,
    saveBooking,
  };
}
