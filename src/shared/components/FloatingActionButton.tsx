import {StyleSheet} from 'react-native';

import {CONTROL_SIZES, ELEVATIONS, SPACING_SCALE} from '@shared/constants';

import {IconButton} from './IconButton';

/** Bottom padding that lets scrolled content clear the button. */
export const FLOATING_BUTTON_CLEARANCE =
  CONTROL_SIZES.floatingButton + 2 * SPACING_SCALE.lg;

interface FloatingActionButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingActionButton({
  label,
  onPress,
}: FloatingActionButtonProps) {
  return (
    <IconButton
      variant="filled"
      icon="plus"
      iconSize={28}
      label={label}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING_SCALE.lg,
    bottom: SPACING_SCALE.lg,
    width: CONTROL_SIZES.floatingButton,
    height: CONTROL_SIZES.floatingButton,
    ...ELEVATIONS.floatingButton,
  },
});
