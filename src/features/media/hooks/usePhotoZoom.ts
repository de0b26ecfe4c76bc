import {useRef, useState} from 'react';
import {Animated, type LayoutChangeEvent} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {MOTION} from '@shared/constants';
import {useReducedMotion} from '@shared/theme';
import {PHOTO_ZOOM} from '../media.config';
import {
  constrainZoom,
  INITIAL_ZOOM,
  scaleZoom,
  type Point,
  type Size,
  type Zoom,
} from '../services/zoom';

const MAX_TAP_DISTANCE = 20;

/** Pinch, pan and double tap. Without `photoSize`, the photo is assumed to fill the viewport. */
export function usePhotoZoom(photoSize: Size | undefined) {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useRef(INITIAL_ZOOM);
  const viewport = useRef<Size>({width: 1, height: 1});

  function getFocus(x: number, y: number): Point {
    const {width, height} = viewport.current;
    return {x: x - width / 2, y: y - height / 2};
  }

  function saveZoom(newZoom: Zoom): Zoom {
    const photo = photoSize ?? viewport.current;
    zoom.current = constrainZoom(newZoom, photo, viewport.current);
    setIsZoomed(newZoom.scale > 1);
    return zoom.current;
  }

  function setZoom(newZoom: Zoom) {
    const {scale: newScale, ...newOffset} = saveZoom(newZoom);
    scale.setValue(newScale);
    offset.setValue(newOffset);
  }

  function toggleZoom(focus: Point = INITIAL_ZOOM) {
    const {scale: newScale, ...newOffset} = saveZoom(
      zoom.current.scale > 1
        ? INITIAL_ZOOM
        : scaleZoom(INITIAL_ZOOM, PHOTO_ZOOM.doubleTapScale, focus),
    );
    const timing = {
      duration: isMotionReduced ? 0 : MOTION.transitionDurationMs,
      useNativeDriver: true,
    };
    Animated.timing(scale, {...timing, toValue: newScale}).start();
    Animated.timing(offset, {...timing, toValue: newOffset}).start();
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({scaleChange, focalX, focalY}) =>
        setZoom(scaleZoom(zoom.current, scaleChange, getFocus(focalX, focalY))),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: ({changeX, changeY}) => {
        const {x, y} = zoom.current;
        setZoom({...zoom.current, x: x + changeX, y: y + changeY});
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: MAX_TAP_DISTANCE,
      onActivate: ({x, y}) => toggleZoom(getFocus(x, y)),
    }),
  );

  return {
    gesture,
    isZoomed,
    toggleZoom,
    transform: [...offset.getTranslateTransform(), {scale}],
    handleLayout: (event: LayoutChangeEvent) => {
      viewport.current = event.nativeEvent.layout;
    },
  };
}
