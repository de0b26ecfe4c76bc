import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {createStylesHook} from '@shared/theme';
import {QUOTE_NAVIGATION} from '../conversations.config';

const INITIAL_OPACITY = 0.2;
const FADE_DURATION_MS = 600;

/** A band behind a row that fades out within `highlightDurationMs`. */
export function RowHighlight() {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(INITIAL_OPACITY));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 0,
      delay: QUOTE_NAVIGATION.highlightDurationMs - FADE_DURATION_MS,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return <Animated.View style={[styles.band, {opacity}]} />;
}

const useStyles = createStylesHook(({colors}) => ({
  band: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.link,
    pointerEvents: 'none',
  },
}));
