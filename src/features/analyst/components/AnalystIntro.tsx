import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  Chip,
  MaterialIcon,
  ScreenScrollView,
  ThemedText,
} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import {EXAMPLE_QUESTIONS} from '../analyst.config';

interface AnalystIntroProps {
  form: ReactNode;
  canAsk: boolean;
  onAsk: (question: string) => void;
}

export function AnalystIntro({form, canAsk, onAsk}: AnalystIntroProps) {
  const styles = useStyles();
  const {t} = useTranslation('analyst');

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View style={styles.hero}>
        <View style={styles.icon}>
          <MaterialIcon name="creation" size={28} tone="agent" />
        </View>
        <ThemedText role="heading" variant="hero" align="center">
          {t('intro.title')}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {t('intro.message')}
        </ThemedText>
      </View>
      <Card style={styles.formCard}>{form}</Card>
      <View style={styles.examples}>
        {EXAMPLE_QUESTIONS.map(({name, icon}) => {
          const question = t(`examples.${name}`);
          return (
            <Chip
              key={name}
              label={question}
              icon={icon}
              disabled={!canAsk}
              style={styles.example}
              onPress={() => onAsk(question)}
            />
          );
        })}
      </View>
    </ScreenScrollView>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  content: {justifyContent: 'center', gap: SPACING_SCALE.xl},
  hero: {alignItems: 'center', gap: SPACING_SCALE.sm},
  icon: {
    padding: 14,
    marginBottom: SPACING_SCALE.xs,
    borderRadius: RADII.dialog,
    backgroundColor: tones.agent.background,
  },
  formCard: {padding: SPACING_SCALE.md, borderRadius: RADII.sheet},
  examples: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 2 * CONTROL_SIZES.chipHitSlop,
  },
  example: {maxWidth: '100%'},
}));
