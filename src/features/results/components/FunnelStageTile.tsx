import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FunnelStage} from '@core/api/generatedApi';
import {ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE, type Tone} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {useTheme} from '@shared/theme';
import {useMetricFormatters} from '../hooks/useMetricFormatters';

interface FunnelStageTileProps {
  label: string;
  stage: FunnelStage;
  tone: Tone;
}

export function FunnelStageTile({label, stage, tone}: FunnelStageTileProps) {
  const {t} = useTranslation('results');
  const {tones} = useTheme();
  const {formatNumber} = useFormatters();
  const {formatAmount} = useMetricFormatters();

  return (
    <View
      accessible
      style={[styles.tile, {backgroundColor: tones[tone].background}]}>
      <ThemedText
        variant="tag"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </ThemedText>
      <ThemedText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(stage.leadCount)}
      </ThemedText>
      {stage.costPerLead !== null && (
        <ThemedText variant="caption" tone={tone} align="center">
          {t('campaigns.costEach', {cost: formatAmount(stage.costPerLead)})}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING_SCALE.xs,
    paddingVertical: 10,
    borderRadius: RADII.input,
  },
});
