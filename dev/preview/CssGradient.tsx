import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '@core/gradient/Gradient';

export function CssGradient({
  colors,
  locations,
  start = {x: 0.5, y: 0},
  end = {x: 0.5, y: 1},
  style,
  ...viewProps
}: GradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const colorStops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  // react-native-web passes CSS properties through.
  const background = {
    backgroundImage: `linear-gradient(${angle}rad, ${colorStops.join(', ')})`,
  } as ViewStyle;

  return <View {...viewProps} style={[style, background]} />;
}
