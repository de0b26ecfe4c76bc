import {Animated, View} from 'react-native';

import {Avatar, ThemedText} from '@shared/components';
import {
  CONTROL_SIZES,
  FIXED_CONTAINER_MAX_FONT_SCALE,
  SPACING_SCALE,
} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import {getShortName} from '@shared/utils/personNames';

import {GRID_LAYOUT} from '../calendar.config';
import type {Column} from '../services/columnLayout';

interface ProfessionalColumnHeadersProps {
  columns: Column[];
  columnWidth: number;
  /** Horizontal scroll offset of the columns. */
  scrollX: Animated.Value;
}

export function ProfessionalColumnHeaders({
  columns,
  columnWidth,
  scrollX,
}: ProfessionalColumnHeadersProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.viewport}>
        <Animated.View
          style={[
            styles.headers,
            {
              width: columns.length * columnWidth,
              transform: [{translateX: Animated.multiply(scrollX, -1)}],
            },
          ]}>
          {columns.map(({professional}) => (
            <View
              key={professional.id}
              style={[styles.header, {width: columnWidth}]}>
              <Avatar name={professional.name} size={26} />
              <ThemedText
                role="heading"
                aria-label={professional.name}
                variant="small"
                weight="semibold"
                numberOfLines={2}
                maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}
                style={styles.name}>
                {getShortName(professional.name)}
              </ThemedText>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    paddingLeft: GRID_LAYOUT.gutterWidth,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  viewport: {overflow: 'hidden'},
  headers: {flexDirection: 'row'},
  header: {
    minHeight: CONTROL_SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.xxs,
  },
  name: {flex: 1, lineHeight: 15, letterSpacing: -0.2},
}));
