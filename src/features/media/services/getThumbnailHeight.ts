import {clampValue} from '@shared/utils/clampValue';
import {THUMBNAIL_SIZE} from '../media.config';

/** A square crops a portrait and a landscape photo equally. */
const DEFAULT_ASPECT_RATIO = 1;

export interface MediaDimensions {
  width?: number | null;
  height?: number | null;
}

/** Depends only on stored dimensions, so a row keeps its height when its image loads. */
export function getThumbnailHeight({width, height}: MediaDimensions): number {
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
  return clampValue(
    Math.round(THUMBNAIL_SIZE.width / aspectRatio),
    THUMBNAIL_SIZE.minHeight,
    THUMBNAIL_SIZE.maxHeight,
  );
}
