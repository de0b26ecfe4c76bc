import type {ReactNode} from 'react';
import {View} from 'react-native';

import {RADII, SPACING_SCALE} from '@shared/constants';
import type {Tone} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {BottomSheet} from './BottomSheet';
import type {BottomSheetProps} from './BottomSheet';
import {FeedbackPressable} from './FeedbackPressable';
import {IconTile} from './IconTile';
import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';
import {ThemedText} from './ThemedText';

export interface SheetOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: MaterialIconName;
  iconTone?: Tone;
  /** A custom leading element, such as an Avatar. */
  leading?: ReactNode;
}

interface OptionSheetProps<Value extends string> extends Omit<
  BottomSheetProps,
  'children'
> {
  options: readonly SheetOption<Value>[];
  /** Makes the options radio buttons. Omit for a menu of actions. */
  selectedValue?: Value;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const styles = useStyles();
  const isRadioGroup = selectedValue !== undefined;

  const handleSelect = (value: Value) => {
    onSelect(value);
    sheetProps.onClose();
  };

  return (
    <BottomSheet {...sheetProps}>
      <View
        role={isRadioGroup ? 'radiogroup' : undefined}
        style={styles.options}>
        {options.map(
          ({value, label, description, icon, iconTone = 'info', leading}) => {
            const isSelected = value === selectedValue;
            return (
              <FeedbackPressable
                key={value}
                role={isRadioGroup ? 'radio' : 'button'}
                aria-checked={isRadioGroup ? isSelected : undefined}
                style={[styles.option, isSelected && styles.selected]}
                onPress={() => handleSelect(value)}>
                {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
                <View style={styles.texts}>
                  <ThemedText weight={isSelected ? 'semibold' : 'medium'}>
                    {label}
                  </ThemedText>
                  {description !== undefined && (
                    <ThemedText variant="small" color="textSecondary">
                      {description}
                    </ThemedText>
                  )}
                </View>
                {isSelected && <MaterialIcon name="check" color="link" />}
              </FeedbackPressable>
            );
          },
        )}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  options: {marginHorizontal: -SPACING_SCALE.sm},
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.sm,
    borderRadius: RADII.input,
  },
  selected: {backgroundColor: tones.info.background},
  texts: {flex: 1},
}));
