import {useWindowDimensions} from 'react-native';

/** Under this window width, at a font scale of 1, tags leave too little room for a name. */
const NARROW_WIDTH = 360;

export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
