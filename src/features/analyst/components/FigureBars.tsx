import type {AnalystFigure} from '@core/api/generatedApi';
import {HorizontalBar} from '@shared/components';

interface FigureBarsProps {
  figures: AnalystFigure[];
}

export function FigureBars({figures}: FigureBarsProps) {
  const maxValue = Math.max(...figures.map(figure => figure.value ?? 0));

  return figures.map(({label, value, formattedValue, caption}, index) => (
    <HorizontalBar
      key={index}
      label={label}
      detail={caption ?? undefined}
      valueLabel={formattedValue}
      fraction={value ? value / maxValue : 0}
    />
  ));
}
