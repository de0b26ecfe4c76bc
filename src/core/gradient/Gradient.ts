import type {ViewProps} from 'react-native';

/** Coordinates as fractions of the view's width and height. */
export interface GradientPoint {
  x: number;
  y: number;
}

export interface GradientProps extends ViewProps {
  colors: string[];
  locations?: number[];
  start?: GradientPoint;
  end?: GradientPoint;
}
