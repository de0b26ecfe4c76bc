import {
  FeedbackPressable,
  MaterialIcon,
  ThemedText,
  type MaterialIconName,
} from '@shared/components';
import {MOTION, RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

interface ActionTileProps {
  icon: MaterialIconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function ActionTile({icon, label, disabled, onPress}: ActionTileProps) {
  const styles = useStyles();
  return (
    <FeedbackPressable
      aria-label={label}
      disabled={disabled}
      style={[styles.tile, disabled && styles.disabled]}
      onPress={onPress}>
      <MaterialIcon name={icon} tone="info" />
      <ThemedText
        variant="small"
        weight="semibold"
        tone="info"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </ThemedText>
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.xxs,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: RADII.input,
    backgroundColor: tones.info.background,
  },
  disabled: {opacity: MOTION.disabledOpacity},
}));
