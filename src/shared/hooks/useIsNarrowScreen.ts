import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True if the window, measured in text at its default size, is narrower than `minWidth`. */
export function useIsNarrowScreen(minWidth = MIN_REGULAR_WIDTH): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
