import {StyleSheet} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';

import {InputBox} from './InputBox';
import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';
import {ThemedText} from './ThemedText';

interface PickerBoxProps {
  text: string;
  isPlaceholder: boolean;
  icon: MaterialIconName;
  hasError: boolean;
  disabled?: boolean;
}

/** The closed appearance of a select, date or time field. */
export function PickerBox({
  text,
  isPlaceholder,
  icon,
  hasError,
  disabled,
}: PickerBoxProps) {
  return (
    <InputBox hasError={hasError} disabled={disabled} style={styles.box}>
      <ThemedText
        color={isPlaceholder ? 'textSecondary' : 'text'}
        numberOfLines={2}
        style={styles.text}>
        {text}
      </ThemedText>
      <MaterialIcon name={icon} size={20} color="textSecondary" />
    </InputBox>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: SPACING_SCALE.xs,
    paddingLeft: SPACING_SCALE.md,
    paddingRight: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.xxs,
  },
  text: {flex: 1},
});
