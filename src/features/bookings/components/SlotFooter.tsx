import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {ProfessionalSummary} from '@core/api/generatedApi';
import {
  ConfirmationDialog,
  PillButton,
  RequestNotice,
  useNestedConfirmation,
} from '@shared/components';
import {useFormatters, useIsOffline} from '@shared/hooks';
import {getShortName} from '@shared/utils/personNames';

import type {SaveSlot, SlotForm} from '../hooks/useSlotForm';
import {
  getAlternativeTimes,
  getRejectedField,
  isOutsideHoursError,
} from '../services/slot';
import {SlotSummary} from './SlotSummary';
import {SlotTakenNotice} from './SlotTakenNotice';

interface SlotFooterProps {
  form: SlotForm;
  professionals: ProfessionalSummary[];
  saveLabel: string;
  onSave: SaveSlot;
}

/** The save button, with the chosen slot or the reason why it cannot be saved. */
export function SlotFooter({
  form,
  professionals,
  saveLabel,
  onSave,
}: SlotFooterProps) {
  const {t} = useTranslation('bookings');
  const isOffline = useIsOffline();
  const {formatDate} = useFormatters();
  const {slot, error} = form;
  const professional = professionals.find(({id}) => id === slot.professionalId);
  const professionalName = getShortName(professional?.name ?? '');
  const outsideHoursWarning = useNestedConfirmation(() =>
    onSave({allowOutsideHours: true}),
  );

  const renderStatus = () => {
    const alternativeTimes = getAlternativeTimes(error);
    if (alternativeTimes && !isOffline) {
      return (
        <SlotTakenNotice
          requestedDate={slot.date}
          freeTimes={alternativeTimes}
          onSelect={form.changeSlot}
        />
      );
    }
    const isErrorShownElsewhere =
      isOutsideHoursError(error) || getRejectedField(error);
    if (isOffline || (error && !isErrorShownElsewhere)) {
      return <RequestNotice error={error} offlineMessage={t('slot.offline')} />;
    }
    return <SlotSummary slot={slot} professionalName={professionalName} />;
  };

  const handleSavePress = async () => {
    Keyboard.dismiss();
    const saveError = await onSave({allowOutsideHours: false});
    if (isOutsideHoursError(saveError)) {
      outsideHoursWarning.requestConfirmation();
    }
  };

  return (
    <>
      {renderStatus()}
      <PillButton
        label={saveLabel}
        disabled={isOffline}
        isLoading={form.isSaving}
        onPress={handleSavePress}
      />
      <ConfirmationDialog
        {...outsideHoursWarning.dialogProps}
        title={t('outsideHours.title')}
        message={t('outsideHours.message', {
          professional: professionalName,
          date: formatDate(slot.date),
          startTime: slot.startTime,
        })}
        confirmLabel={t('outsideHours.confirm')}
        cancelLabel={t('outsideHours.cancel')}
      />
    </>
  );
}
