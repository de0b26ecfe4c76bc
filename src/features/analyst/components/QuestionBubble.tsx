import {View} from 'react-native';
import {ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

interface QuestionBubbleProps {
  question: string;
}

export function QuestionBubble({question}: QuestionBubbleProps) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <ThemedText selectable color="onPrimary">
        {question}
      </ThemedText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bubble: {
    maxWidth: '82%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: RADII.bubble,
    borderBottomRightRadius: RADII.bubbleCorner,
    backgroundColor: colors.primary,
  },
}));
