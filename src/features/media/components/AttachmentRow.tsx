import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  MaterialIcon,
  ThemedText,
  type MaterialIconName,
} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';
import {useTheme} from '@shared/theme';
import {SURFACE_COLORS, THUMBNAIL_SIZE, type Surface} from '../media.config';

interface AttachmentRowProps {
  icon: MaterialIconName;
  title: string;
  description: string;
  surface: Surface;
  state?: 'ready' | 'processing' | 'failed';
  /** Drawn over the icon. */
  thumbnail?: ReactNode;
}

/** An icon and two lines, for a document, a location, a story, or a file that is not ready. */
export function AttachmentRow({
  icon,
  title,
  description,
  surface,
  state = 'ready',
  thumbnail,
}: AttachmentRowProps) {
  const {colors} = useTheme();
  const {accent, fill, text, secondaryText} = SURFACE_COLORS[surface];

  return (
    <View style={styles.row}>
      <View style={[styles.tile, {backgroundColor: colors[fill]}]}>
        {state === 'processing' ? (
          <ActivityIndicator color={colors[secondaryText]} />
        ) : (
          <MaterialIcon
            name={icon}
            size={24}
            color={state === 'ready' ? accent : secondaryText}
          />
        )}
        {thumbnail}
      </View>
      <View style={styles.texts}>
        <ThemedText weight="medium" color={text} numberOfLines={2}>
          {title}
        </ThemedText>
        <ThemedText variant="small" color={secondaryText}>
          {description}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minWidth: THUMBNAIL_SIZE.width - SPACING_SCALE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: SPACING_SCALE.xs,
    paddingBottom: SPACING_SCALE.xxs,
  },
  tile: {
    width: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    overflow: 'hidden',
  },
  texts: {flexShrink: 1},
});
