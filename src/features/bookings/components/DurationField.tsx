import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Chip,
  ChipRow,
  FieldFrame,
  SelectField,
  useChipScroll,
} from '@shared/components';
import {useFormatters} from '@shared/hooks';

import {PRESET_DURATIONS_MINUTES} from '../bookings.config';
import {getCustomDurations} from '../services/slot';

const OTHER_CHIP_KEY = 'other';

interface DurationFieldProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function DurationField({minutes, onChange}: DurationFieldProps) {
  const {t} = useTranslation('bookings');
  const {formatDuration} = useFormatters();
  const [isOtherPressed, setIsOtherPressed] = useState(false);
  const isCustom =
    isOtherPressed || !PRESET_DURATIONS_MINUTES.includes(minutes);
  const {rowRef, recordChipOffset} = useChipScroll(
    isCustom ? OTHER_CHIP_KEY : String(PRESET_DURATIONS_MINUTES[0]),
  );

  const handlePresetPress = (presetMinutes: number) => {
    setIsOtherPressed(false);
    onChange(presetMinutes);
  };

  return (
    <>
      <FieldFrame label={t('slot.duration')}>
        <ChipRow ref={rowRef}>
          {PRESET_DURATIONS_MINUTES.map(presetMinutes => (
            <Chip
              key={presetMinutes}
              label={formatDuration(presetMinutes)}
              isSelected={!isCustom && presetMinutes === minutes}
              onLayout={event => recordChipOffset(String(presetMinutes), event)}
              onPress={() => handlePresetPress(presetMinutes)}
            />
          ))}
          <Chip
            label={t('slot.otherDuration')}
            isSelected={isCustom}
            onLayout={event => recordChipOffset(OTHER_CHIP_KEY, event)}
            onPress={() => setIsOtherPressed(true)}
          />
        </ChipRow>
      </FieldFrame>
      {isCustom && (
        <SelectField
          label={t('slot.customDuration')}
          options={getCustomDurations(minutes).map(optionMinutes => ({
            value: String(optionMinutes),
            label: formatDuration(optionMinutes),
          }))}
          value={String(minutes)}
          onChange={value => onChange(Number(value))}
        />
      )}
    </>
  );
}
