import {useTranslation} from 'react-i18next';
import type {Channel} from '@core/api/generatedApi';
import {ThemedText} from '@shared/components';
import {CHANNEL_PRESENTATION} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import type {TextUsage} from '../services/textLimits';

interface TextLimitCounterProps {
  usage: TextUsage;
  channel: Channel;
}

export function TextLimitCounter({usage, channel}: TextLimitCounterProps) {
  const {t} = useTranslation('conversations');
  const {formatNumber} = useFormatters();
  const counter = `${formatNumber(usage.length)} / ${formatNumber(usage.maxLength)}`;

  return (
    <ThemedText
      tabular
      role={usage.isOverLimit ? 'alert' : undefined}
      variant="small"
      align="right"
      color={usage.isOverLimit ? 'error' : 'textSecondary'}>
      {usage.isOverLimit
        ? t('composer.tooLong', {
            channel: CHANNEL_PRESENTATION[channel].name,
            counter,
          })
        : counter}
    </ThemedText>
  );
}
