import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns the measured width of a view and the `onLayout` handler that updates it. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width)];
}
