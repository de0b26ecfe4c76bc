import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getErrorCode} from '@core/api/apiError';
import {useDeleteTimeBlockMutation} from '@core/api/generatedApi';
import type {Professional, TimeBlock} from '@core/api/generatedApi';
import {
  BottomSheet,
  ConfirmationDialog,
  Divider,
  FieldFrame,
  ListRow,
  PillButton,
  RequestNotice,
  ThemedText,
  useNestedConfirmation,
  useToast,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useAppDispatch, useIsOffline} from '@shared/hooks';

import {useTimeBlockPeriod} from '../hooks/useTimeBlockPeriod';
import {removeCachedTimeBlock} from '../services/calendarCache';

interface TimeBlockDetailSheetProps {
  timeBlock: TimeBlock;
  professionals: Professional[];
  onClose: () => void;
}

export function TimeBlockDetailSheet({
  timeBlock,
  professionals,
  onClose,
}: TimeBlockDetailSheetProps) {
  const {t} = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const period = useTimeBlockPeriod(timeBlock);
  const [deleteTimeBlock, {error, isLoading}] = useDeleteTimeBlockMutation();
  const professional = professionals.find(
    ({id}) => id === timeBlock.professionalId,
  );

  const handleConfirm = async () => {
    const result = await deleteTimeBlock({timeBlockId: timeBlock.id});
    // `not_found` means that another user, or a request whose response was lost, deleted it.
    if (!result.error || getErrorCode(result.error) === 'not_found') {
      dispatch(removeCachedTimeBlock(timeBlock.id));
      showToast(t('timeBlock.deleted'));
      onClose();
    }
  };
  const {requestConfirmation, dialogProps} =
    useNestedConfirmation(handleConfirm);

  return (
    <BottomSheet
      isVisible
      title={t('timeBlock.title')}
      footer={
        <>
          <RequestNotice
            error={error}
            offlineMessage={t('timeBlock.offline')}
          />
          <PillButton
            variant="danger"
            icon="trash-can-outline"
            label={t('timeBlock.delete')}
            disabled={isOffline}
            isLoading={isLoading}
            onPress={requestConfirmation}
          />
        </>
      }
      onClose={onClose}>
      <View style={styles.rows}>
        <ListRow icon="clock-outline" title={period} />
        <Divider />
        {professional && (
          <ListRow icon="account-outline" title={professional.name} />
        )}
      </View>
      {timeBlock.note ? (
        <FieldFrame label={t('timeBlock.note')}>
          <ThemedText>{timeBlock.note}</ThemedText>
        </FieldFrame>
      ) : null}
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        title={t('timeBlock.confirmation.title')}
        message={t('timeBlock.confirmation.message')}
        confirmLabel={t('timeBlock.confirmation.confirm')}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: {
    marginHorizontal: -SPACING_SCALE.lg,
    marginVertical: -SPACING_SCALE.sm,
  },
});
