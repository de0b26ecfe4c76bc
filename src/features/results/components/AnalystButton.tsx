import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FeedbackPressable, MaterialIcon, ThemedText} from '@shared/components';
import {
  CONTROL_SIZES,
  FIXED_CONTAINER_MAX_FONT_SCALE,
  RADII,
  SPACING_SCALE,
} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

export function AnalystButton() {
  const styles = useStyles();
  const {t} = useTranslation('analyst');
  const navigation = useNavigation();

  return (
    <FeedbackPressable
      aria-label={t('title')}
      style={styles.touchTarget}
      onPress={() => navigation.navigate('Analyst')}>
      <View style={styles.pill}>
        <MaterialIcon name="creation" size={16} tone="agent" />
        <ThemedText
          variant="small"
          weight="semibold"
          tone="agent"
          maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}>
          {t('title')}
        </ThemedText>
      </View>
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  touchTarget: {
    minHeight: CONTROL_SIZES.touchTarget,
    justifyContent: 'center',
    paddingLeft: SPACING_SCALE.sm,
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.md,
    borderRadius: RADII.pill,
    backgroundColor: tones.agent.background,
  },
}));
