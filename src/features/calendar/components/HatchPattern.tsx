import {StyleSheet} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';

import {useTheme} from '@shared/theme';

/** Fills its parent with diagonal lines that repeat every 8 points. */
export function HatchPattern() {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="hatch" width={8} height={8} patternUnits="userSpaceOnUse">
          <Path
            d="M-2 2l4-4M0 8l8-8M6 10l4-4"
            stroke={colors.borderStrong}
            strokeOpacity={0.45}
            strokeWidth={1.5}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#hatch)" />
    </Svg>
  );
}
