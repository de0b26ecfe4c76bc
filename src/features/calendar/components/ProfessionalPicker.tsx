import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Professional} from '@core/api/generatedApi';
import {Avatar, Chip, OptionSheet} from '@shared/components';
import type {SheetOption} from '@shared/components';
import {CONTROL_SIZES} from '@shared/constants';
import {getShortName} from '@shared/utils/personNames';

const ALL_PROFESSIONALS = 'all';

interface ProfessionalPickerProps {
  professionals: Professional[];
  /** Undefined while all professionals are selected. */
  selectedProfessional: Professional | undefined;
  onChange: (professionalId: string | null) => void;
}

export function ProfessionalPicker({
  professionals,
  selectedProfessional,
  onChange,
}: ProfessionalPickerProps) {
  const {t} = useTranslation('calendar');
  const [isOpen, setIsOpen] = useState(false);
  const options: SheetOption<string>[] = [
    {
      value: ALL_PROFESSIONALS,
      label: t('professionals.all'),
      icon: 'account-multiple-outline',
      iconTone: 'neutral',
    },
    ...professionals.map(({id, name}) => ({
      value: id,
      label: name,
      leading: <Avatar name={name} size={CONTROL_SIZES.iconTile} />,
    })),
  ];

  return (
    <>
      <Chip
        icon="account-multiple-outline"
        trailingIcon="chevron-down"
        label={
          selectedProfessional
            ? getShortName(selectedProfessional.name)
            : t('professionals.allShort')
        }
        aria-label={t('professionals.selected', {
          name: selectedProfessional?.name ?? t('professionals.all'),
        })}
        style={styles.chip}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('professionals.title')}
        options={options}
        selectedValue={selectedProfessional?.id ?? ALL_PROFESSIONALS}
        onSelect={value => onChange(value === ALL_PROFESSIONALS ? null : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '44%'},
});
