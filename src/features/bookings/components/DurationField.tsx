import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip, ChipRow, FieldFrame, SelectField} from '@shared/components';
import {useFormatters} from '@shared/hooks';

import {PRESET_DURATIONS_MINUTES} from '../bookings.config';
import {getCustomDurations} from '../services/slot';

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

  const handlePresetPress = (presetMinutes: number) => {
    setIsOtherPressed(false);
    onChange(presetMinutes);
  };

  return (
    <>
      <FieldFrame label={t('slot.duration')}>
        <ChipRow>
          {PRESET_DURATIONS_MINUTES.map(presetMinutes => (
            <Chip
              key={presetMinutes}
              label={formatDuration(presetMinutes)}
              isSelected={!isCustom && presetMinutes === minutes}
              onPress={() => handlePresetPress(presetMinutes)}
            />
          ))}
          <Chip
            label={t('slot.otherDuration')}
            isSelected={isCustom}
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
