import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CampaignFunnel} from '@core/api/generatedApi';
import {MaterialIcon} from '@shared/components';
import {useMetricFormatters} from '../hooks/useMetricFormatters';
import {FunnelStageTile} from './FunnelStageTile';
import {TitledCard} from './TitledCard';

const STAGES = [
  {name: 'leads', tone: 'neutral'},
  {name: 'booked', tone: 'info'},
  {name: 'attended', tone: 'success'},
] as const;

interface CampaignFunnelCardProps {
  funnel: CampaignFunnel;
}

export function CampaignFunnelCard({funnel}: CampaignFunnelCardProps) {
  const {t} = useTranslation('results');
  const {formatAmount} = useMetricFormatters();
  const spendText =
    funnel.spend === null
      ? undefined
      : t('campaigns.spend', {amount: formatAmount(funnel.spend)});

  return (
    <TitledCard title={funnel.campaign} detail={spendText}>
      <View style={styles.stages}>
        {STAGES.map(({name, tone}, index) => (
          <Fragment key={name}>
            {index > 0 && (
              <MaterialIcon
                name="chevron-right"
                size={14}
                color="textSecondary"
                style={styles.arrow}
              />
            )}
            <FunnelStageTile
              label={t(`campaigns.${name}`)}
              stage={funnel[name]}
              tone={tone}
            />
          </Fragment>
        ))}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  stages: {flexDirection: 'row'},
  arrow: {alignSelf: 'center'},
});
