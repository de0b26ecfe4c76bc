import {View} from 'react-native';
import type {ViewProps} from 'react-native';

import {CONTROL_SIZES, MOTION, RADII} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

interface InputBoxProps extends ViewProps {
  hasError: boolean;
  isFocused?: boolean;
  disabled?: boolean;
}

/** The filled, rounded surface of a form control. */
export function InputBox({
  hasError,
  isFocused,
  disabled,
  style,
  ...viewProps
}: InputBoxProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook(({colors}) => ({
  box: {
    minHeight: CONTROL_SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.inputFill,
    backgroundColor: colors.inputFill,
  },
  focused: {borderColor: colors.link},
  invalid: {borderColor: colors.error},
  disabled: {opacity: MOTION.disabledOpacity},
}));
