import {clampValue} from '@shared/utils/clampValue';
import {PHOTO_ZOOM} from '../media.config';

export interface Size {
  width: number;
  height: number;
}

/** Relative to the center of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

/** Multiplies the scale by `factor`, keeping the part of the photo at `focus` in position. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, PHOTO_ZOOM.maxScale);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

/** Limits the offset so that no edge of the photo moves into the viewport. */
export function constrainZoom(zoom: Zoom, photo: Size, viewport: Size): Zoom {
  const displayScale =
    zoom.scale *
    Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, photo.width * displayScale - viewport.width) / 2;
  const maxY = Math.max(0, photo.height * displayScale - viewport.height) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x, -maxX, maxX),
    y: clampValue(zoom.y, -maxY, maxY),
  };
}
