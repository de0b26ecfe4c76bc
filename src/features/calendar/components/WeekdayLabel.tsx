import {ThemedText} from '@shared/components';
import {FIXED_CONTAINER_MAX_FONT_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

interface WeekdayLabelProps {
  date: string;
}

export function WeekdayLabel({date}: WeekdayLabelProps) {
  const {formatDate} = useFormatters();
  return (
    <ThemedText
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}>
      {formatDate(date, 'weekday')}
    </ThemedText>
  );
}
