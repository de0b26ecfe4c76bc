import type {ComponentClass} from 'react';
import {useWindowDimensions} from 'react-native';
import type {DimensionValue, StyleProp, ViewStyle} from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';

import {useDependencies} from '@core/dependencies';
import type {GradientProps} from '@core/gradient/Gradient';
import {RADII} from '@shared/constants';
import {useReducedMotion, useTheme} from '@shared/theme';

const SHIMMER_DURATION_MS = 1400;

interface ShimmerBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export function ShimmerBlock({
  width = '100%',
  height,
  borderRadius = RADII.block,
  style,
}: ShimmerBlockProps) {
  const {Gradient} = useDependencies();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const {width: windowWidth} = useWindowDimensions();
  return (
    <ShimmerPlaceholder
      // The library renders any component, but its types accept only classes.
      LinearGradient={Gradient as ComponentClass<GradientProps>}
      // This prop is the distance that the highlight travels; `style` sets the size.
      width={windowWidth}
      height={height}
      duration={SHIMMER_DURATION_MS}
      isInteraction={false}
      stopAutoRun={isMotionReduced}
      shimmerColors={[
        colors.shimmerBase,
        colors.shimmerHighlight,
        colors.shimmerBase,
      ]}
      style={[{width, borderRadius}, style]}
    />
  );
}
