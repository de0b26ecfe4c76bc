import {useWindowDimensions} from 'react-native';

import {FIXED_CONTAINER_MAX_FONT_SCALE} from '@shared/constants';

import {GRID_LAYOUT} from '../calendar.config';

/** Returns the width beside the hour gutter, and the factor by which the grid grows with the font. */
export function useGridSize(): {availableWidth: number; scale: number} {
  const {width, fontScale} = useWindowDimensions();
  return {
    availableWidth: width - GRID_LAYOUT.gutterWidth,
    scale: Math.min(Math.max(fontScale, 1), FIXED_CONTAINER_MAX_FONT_SCALE),
  };
}
