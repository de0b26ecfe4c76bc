import {skipToken} from '@reduxjs/toolkit/query';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type TextInput} from 'react-native';

import {useLookUpClientQuery, type ClientSummary} from '@core/api/generatedApi';
import {
  MergeOffer,
  parseTypedPhone,
  useContactErrors,
  type Contact,
} from '@features/clients';
import {TextField} from '@shared/components';
import {REFETCH_OPTIONS, useBusiness} from '@shared/hooks';

import {useFieldError} from '../hooks/useFieldError';
import {isSameName, resolveContact} from '../services/contact';
import {ClientSuggestionRow} from './ClientSuggestionRow';

interface ContactFieldsProps {
  /** The client of the conversation or record that the booking started from. */
  client: ClientSummary | undefined;
  wasSubmitted: boolean;
  saveError: unknown;
  onChange: (typedContact: Partial<Contact>) => void;
}

export function ContactFields({
  client,
  wasSubmitted,
  saveError,
  onChange,
}: ContactFieldsProps) {
  const {t} = useTranslation('bookings');
  const {country} = useBusiness();
  const nameInputRef = useRef<TextInput>(null);
  const [typedContact, setTypedContact] = useState<Partial<Contact>>({});

  const contact = resolveContact(typedContact, client);
  const rules = {country, storedPhone: client?.phone};
  const contactErrors = useContactErrors(contact, rules);
  const errors = wasSubmitted ? contactErrors : {};
  const rejectedPhoneError = useFieldError(saveError, 'phone');

  const phone = parseTypedPhone(contact.phone, rules);
  const suggestion = useLookUpClientQuery(
    phone ? {phone} : skipToken,
    REFETCH_OPTIONS,
  ).currentData?.suggestion;
  const phoneOwner = suggestion?.isExactMatch ? suggestion : undefined;
  const hasOwnerName = phoneOwner && isSameName(contact.name, phoneOwner.name);
  const isForAnotherPerson = phoneOwner && contact.name.trim() && !hasOwnerName;
  const clientWithoutPhone = client?.phone === null ? client : undefined;

  const changeContact = (changes: Partial<Contact>) => {
    const nextContact = {...typedContact, ...changes};
    setTypedContact(nextContact);
    onChange(nextContact);
  };

  const applySuggestion = (suggestedClient: ClientSummary) => {
    changeContact(resolveContact({}, suggestedClient));
    Keyboard.dismiss();
  };

  return (
    <>
      <TextField
        label={t('contact.phone')}
        placeholder={t('contact.phonePlaceholder')}
        value={contact.phone}
        error={errors.phone ?? rejectedPhoneError}
        hint={
          clientWithoutPhone && !phoneOwner
            ? t('contact.phoneHint', {name: clientWithoutPhone.name})
            : undefined
        }
        autoComplete="off"
        inputMode="tel"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={text => changeContact({phone: text})}
        onSubmitEditing={() => nameInputRef.current?.focus()}
      />
      {clientWithoutPhone && phoneOwner ? (
        <MergeOffer
          duplicate={clientWithoutPhone}
          target={phoneOwner}
          message={t('contact.mergeHint', {name: phoneOwner.name})}
          onMerged={Keyboard.dismiss}
        />
      ) : (
        suggestion && (
          <ClientSuggestionRow
            suggestion={suggestion}
            isApplied={Boolean(hasOwnerName)}
            onPress={() => applySuggestion(suggestion)}
          />
        )
      )}
      <TextField
        ref={nameInputRef}
        label={t('contact.name')}
        placeholder={t('contact.namePlaceholder')}
        value={contact.name}
        error={errors.name}
        hint={
          isForAnotherPerson
            ? t('contact.attendeeHint', {name: phoneOwner.name})
            : undefined
        }
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={name => changeContact({name})}
      />
    </>
  );
}
