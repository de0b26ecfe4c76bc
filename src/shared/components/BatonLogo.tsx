import Svg, {
  Defs,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import {GRADIENTS} from '@shared/constants';
import {useTheme} from '@shared/theme';

const SPEECH_BUBBLE_PATH =
  'M25 15h14a11 11 0 0 1 11 11v8a11 11 0 0 1-11 11H24l-8.4 5.6a1 1 0 0 1-1.6-.8V26a11 11 0 0 1 11-11z';

export function BatonLogo() {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id="logoBackground" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={GRADIENTS.logo[0]} />
          <Stop offset="1" stopColor={GRADIENTS.logo[1]} />
        </LinearGradient>
        <LinearGradient id="logoBaton" x1="0" y1="1" x2="1" y2="0">
          <Stop offset="0" stopColor={GRADIENTS.logoBaton[0]} />
          <Stop offset="1" stopColor={GRADIENTS.logoBaton[1]} />
        </LinearGradient>
      </Defs>
      <Rect width="64" height="64" rx="17" fill="url(#logoBackground)" />
      <Path d={SPEECH_BUBBLE_PATH} fill={colors.onPrimary} />
      <Line
        x1="25.5"
        y1="35"
        x2="39"
        y2="24.5"
        stroke="url(#logoBaton)"
        strokeWidth="7"
        strokeLinecap="round"
      />
    </Svg>
  );
}
