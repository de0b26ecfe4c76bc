import {Platform, StyleSheet, Switch} from 'react-native';

import {MOTION} from '@shared/constants';
import {useTheme} from '@shared/theme';

import {ListRow} from './ListRow';
import type {ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconTone'
> {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  disabled,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          trackColor={{false: colors.borderStrong, true: colors.switchOn}}
          thumbColor={colors.onPrimary}
          style={disabled && styles.disabled}
          onValueChange={onValueChange}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Only iOS dims a disabled switch that has custom colors.
  disabled: {opacity: Platform.OS === 'ios' ? 1 : MOTION.disabledOpacity},
});
