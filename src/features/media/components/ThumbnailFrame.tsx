import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import {THUMBNAIL_SIZE} from '../media.config';
import {
  getThumbnailHeight,
  type MediaDimensions,
} from '../services/getThumbnailHeight';

/** The thumbnail extends into the bubble's padding and leaves a border of this width. */
const BORDER_WIDTH = SPACING_SCALE.xs;
const HORIZONTAL_OVERLAP = SPACING_SCALE.md - BORDER_WIDTH;

interface ThumbnailFrameProps {
  dimensions: MediaDimensions;
  /** Wraps at the thumbnail's width. */
  caption?: ReactNode;
  children: ReactNode;
}

/** Keeps its first height, so the thread does not jump when a conversion reports `dimensions`. */
export function ThumbnailFrame({
  dimensions,
  caption,
  children,
}: ThumbnailFrameProps) {
  const styles = useStyles();
  const [height] = useState(() => getThumbnailHeight(dimensions));
  return (
    <View style={styles.container}>
      <View testID="thumbnail-frame" style={[styles.frame, {height}]}>
        {children}
      </View>
      {caption}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {
    width: THUMBNAIL_SIZE.width - 2 * HORIZONTAL_OVERLAP,
    gap: 6,
    marginBottom: SPACING_SCALE.xxs,
  },
  frame: {
    marginTop: BORDER_WIDTH - SPACING_SCALE.sm,
    marginHorizontal: -HORIZONTAL_OVERLAP,
    borderRadius: RADII.bubble - BORDER_WIDTH,
    backgroundColor: colors.inputFill,
    overflow: 'hidden',
  },
}));
