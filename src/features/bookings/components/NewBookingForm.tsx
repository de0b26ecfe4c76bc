import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ScrollView} from 'react-native';

import type {ClientSummary, Professional} from '@core/api/generatedApi';
import {
  Card,
  InlineNotice,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import type {StackRouteParams} from '@shared/types';

import {useDiscardGuard} from '../hooks/useDiscardGuard';
import {useExitAfterSave} from '../hooks/useExitAfterSave';
import {useNewBooking} from '../hooks/useNewBooking';
import {ContactFields} from './ContactFields';
import {DiscardDialog} from './DiscardDialog';
import {ServiceField} from './ServiceField';
import {SlotFields} from './SlotFields';
import {SlotFooter} from './SlotFooter';

interface NewBookingFormProps {
  header: ReactNode;
  prefill: StackRouteParams['NewBooking'];
  professionals: Professional[];
  client: ClientSummary | undefined;
}

export function NewBookingForm({
  header,
  prefill,
  professionals,
  client,
}: NewBookingFormProps) {
  const {t} = useTranslation('bookings');
  const {formatDate} = useFormatters();
  const scrollViewRef = useRef<ScrollView>(null);
  const {slotForm, ...form} = useNewBooking({
    prefill,
    professionals,
    client,
    onInvalidContact: () => scrollViewRef.current?.scrollTo({y: 0}),
    onInvalidSlot: () => scrollViewRef.current?.scrollToEnd(),
  });

  const discard = useDiscardGuard(form.hasTypedText && !form.savedBooking);
  useExitAfterSave(form.savedBooking, prefill);

  return (
    <ScreenContainer
      header={header}
      footer={
        <SlotFooter
          form={slotForm}
          professionals={professionals}
          saveLabel={t('newBooking.save')}
          onSave={form.saveBooking}
        />
      }>
      <ScreenScrollView ref={scrollViewRef} keyboardDismissMode="on-drag">
        <Card style={styles.card}>
          <ContactFields
            client={client}
            wasSubmitted={slotForm.wasSubmitted}
            saveError={slotForm.error}
            onChange={form.changeContact}
          />
        </Card>
        <Card style={styles.card}>
          {form.replacedPastDate && (
            <InlineNotice
              tone="warning"
              title={t('newBooking.pastDate', {
                date: formatDate(form.replacedPastDate),
              })}
            />
          )}
          <SlotFields
            form={slotForm}
            professionals={professionals}
            serviceField={
              <ServiceField
                service={form.service}
                onChange={form.changeService}
              />
            }
          />
        </Card>
      </ScreenScrollView>
      <DiscardDialog subject="booking" confirmation={discard} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING_SCALE.md},
});
