import {FeedbackPressable, ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

interface ReplyOptionProps {
  title: string;
  text: string;
  onPress: () => void;
}

/** A saved reply or a template in a sheet. */
export function ReplyOption({title, text, onPress}: ReplyOptionProps) {
  const styles = useStyles();

  return (
    <FeedbackPressable style={styles.option} onPress={onPress}>
      <ThemedText weight="semibold" numberOfLines={1}>
        {title}
      </ThemedText>
      <ThemedText variant="small" color="textSecondary" numberOfLines={2}>
        {text}
      </ThemedText>
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  option: {
    gap: SPACING_SCALE.xxs,
    padding: SPACING_SCALE.md,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.border,
  },
}));
