import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {
  CONTROL_SIZES,
  ELEVATIONS,
  FIXED_CONTAINER_MAX_FONT_SCALE,
  RADII,
  SPACING_SCALE,
} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {FeedbackPressable} from './FeedbackPressable';
import {ThemedText} from './ThemedText';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  style?: StyleProp<ViewStyle>;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  style,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <FeedbackPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <ThemedText
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}>
                {option.label}
              </ThemedText>
            </View>
          </FeedbackPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  control: {
    flexDirection: 'row',
    marginVertical: -TRACK_PADDING,
    paddingHorizontal: TRACK_PADDING,
  },
  track: {
    position: 'absolute',
    top: TRACK_PADDING,
    right: 0,
    bottom: TRACK_PADDING,
    left: 0,
    borderRadius: RADII.input,
    backgroundColor: colors.inputFill,
  },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    height: CONTROL_SIZES.touchTarget,
    paddingVertical: 2 * TRACK_PADDING,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING_SCALE.xs,
    borderRadius: RADII.input - TRACK_PADDING,
  },
  selected: {backgroundColor: colors.card, ...ELEVATIONS.raised},
}));
