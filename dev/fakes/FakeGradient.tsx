import {View} from 'react-native';
import type {GradientProps} from '@core/gradient/Gradient';

export function FakeGradient(props: GradientProps) {
  return <View {...props} />;
}
