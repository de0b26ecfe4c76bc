import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  CONTROL_SIZES,
  ELEVATIONS,
  MOTION,
  RADII,
  SPACING_SCALE,
} from '@shared/constants';
import {createStylesHook, useReducedMotion} from '@shared/theme';

import {MaterialIcon} from './MaterialIcon';
import {PillButton} from './PillButton';
import {ThemedText} from './ThemedText';

export interface ToastProps {
  message: string;
  kind: 'success' | 'error';
  /** An optional next step. It must also be reachable after the toast is gone. */
  action?: {label: string; onPress: () => void};
}

/** Placed under the screen's title, where no keyboard, footer or tab bar covers it. */
export function Toast({message, kind, action}: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const isError = kind === 'error';

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: MOTION.transitionDurationMs,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <View
      style={[
        styles.container,
        action && styles.interactive,
        {top: insets.top + CONTROL_SIZES.header + SPACING_SCALE.xs},
      ]}>
      <Animated.View style={[styles.toast, isError && styles.error, {opacity}]}>
        <MaterialIcon
          name={isError ? 'alert-circle' : 'check-circle'}
          size={20}
          color={isError ? 'onPrimary' : 'switchOn'}
        />
        <ThemedText
          role="status"
          weight="medium"
          color="onPrimary"
          style={styles.message}>
          {message}
        </ThemedText>
        {action && (
          <PillButton size="small" style={styles.action} {...action} />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {
    position: 'absolute',
    left: SPACING_SCALE.lg,
    right: SPACING_SCALE.lg,
    pointerEvents: 'none',
  },
  interactive: {pointerEvents: 'box-none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
    borderRadius: RADII.card,
    backgroundColor: colors.banner,
    ...ELEVATIONS.overlay,
  },
  error: {backgroundColor: colors.destructive},
  message: {flex: 1},
  action: {
    marginVertical: -SPACING_SCALE.xs,
    marginLeft: SPACING_SCALE.xs,
    marginRight: -SPACING_SCALE.sm,
  },
}));
