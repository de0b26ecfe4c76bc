import {Pressable} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {ThemedText} from '@shared/components';
import {RADII} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {useCalendarActions} from '../hooks/useCalendarActions';
import type {TimeBlockPrefill} from '../services/timeBlockForm';

interface FreeSlotProps extends TimeBlockPrefill {
  label: string;
  style: StyleProp<ViewStyle>;
}

/** A press starts a booking, and a long press a time block. */
export function FreeSlot({label, style, ...prefill}: FreeSlotProps) {
  const styles = useStyles();
  const {startBooking, startTimeBlock} = useCalendarActions();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({pressed}) => [styles.slot, style, pressed && styles.pressed]}
      onPress={() => startBooking(prefill)}
      onLongPress={() => startTimeBlock(prefill)}>
      {({pressed}) =>
        pressed && (
          <ThemedText variant="tag" tone="info" numberOfLines={1}>
            {prefill.startTime}
          </ThemedText>
        )
      }
    </Pressable>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {borderRadius: RADII.block, backgroundColor: tones.info.background},
}));
