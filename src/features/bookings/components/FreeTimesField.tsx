import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip, FieldFrame, ShimmerBlock, ThemedText} from '@shared/components';
import {CONTROL_SIZES, RADII} from '@shared/constants';

import {useFreeTimes} from '../hooks/useFreeTimes';
import type {Slot} from '../services/slot';
import {TimeChips} from './TimeChips';

const SKELETON_CHIP_COUNT = 4;

interface FreeTimesFieldProps {
  slot: Slot;
  excludedBookingId?: string;
  onSelect: (startTime: string) => void;
}

export function FreeTimesField({
  slot,
  excludedBookingId,
  onSelect,
}: FreeTimesFieldProps) {
  const {t} = useTranslation(['bookings', 'components']);
  const {startTimes, isError, isFetching, refetch} = useFreeTimes(
    slot,
    excludedBookingId,
  );
  // A cached list can be outdated, so the default waits for the response.
  const defaultTime =
    slot.startTime === null && !isFetching ? startTimes?.[0] : undefined;

  useEffect(() => {
    if (defaultTime) {
      onSelect(defaultTime);
    }
  }, [defaultTime, onSelect]);

  const renderContent = () => {
    if (startTimes?.length) {
      return (
        <TimeChips
          // A new list has new chip offsets.
          key={startTimes.join()}
          times={startTimes}
          selectedTime={slot.startTime}
          onSelect={onSelect}
        />
      );
    }
    if (startTimes || isError) {
      return (
        <View style={styles.row}>
          <ThemedText variant="small" style={styles.message}>
            {t(startTimes ? 'slot.noFreeTimes' : 'slot.freeTimesFailed')}
          </ThemedText>
          {!startTimes && (
            <Chip
              icon="refresh"
              label={t('components:retry')}
              onPress={refetch}
            />
          )}
        </View>
      );
    }
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('components:loading')}
        style={styles.row}>
        {Array.from({length: SKELETON_CHIP_COUNT}, (_, index) => (
          <ShimmerBlock
            key={index}
            width="21%"
            height={CONTROL_SIZES.chip}
            borderRadius={RADII.pill}
          />
        ))}
      </View>
    );
  };

  return <FieldFrame label={t('slot.freeTimes')}>{renderContent()}</FieldFrame>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  message: {flex: 1},
});
