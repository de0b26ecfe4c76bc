import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {MOTION} from '@shared/constants';
import {useReducedMotion, useTheme} from '@shared/theme';
import {MAX_WAVE_WIDTH, TAB_BAR_LAYOUT} from './tabBar.config';

interface TabWaveProps {
  tabIndex: number;
  tabWidth: number;
  height: number;
}

/**
 * Returns a bell centered on x = 0. It is at most one tab wide beside the labels
 * and widens only below them, so it covers no neighboring label.
 */
function buildWavePath(tabWidth: number, height: number): string {
  const waistX = Math.min(tabWidth, MAX_WAVE_WIDTH) / 2;
  const waistY = (TAB_BAR_LAYOUT.labelTop + TAB_BAR_LAYOUT.labelBottom) / 2;
  const skirtHeight = height - waistY;
  const baseX = Math.min(waistX + skirtHeight, tabWidth);
  const skirtX = waistX + skirtHeight * 0.15;
  const skirtY = waistY + skirtHeight * 0.65;
  const footX = waistX + skirtHeight * 0.4;
  const shoulderX = waistX - waistY * 0.14;
  const shoulderY = waistY * 0.4;
  const crownX = waistX * 0.58;

  return [
    `M ${-baseX} ${height}`,
    `C ${-footX} ${height} ${-skirtX} ${skirtY} ${-waistX} ${waistY}`,
    `C ${-shoulderX} ${shoulderY} ${-crownX} 0 0 0`,
    `C ${crownX} 0 ${shoulderX} ${shoulderY} ${waistX} ${waistY}`,
    `C ${skirtX} ${skirtY} ${footX} ${height} ${baseX} ${height}`,
    'Z',
  ].join(' ');
}

export function TabWave({tabIndex, tabWidth, height}: TabWaveProps) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const width = tabWidth * 2;
  const offset = (tabIndex - 0.5) * tabWidth;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    if (isMotionReduced) {
      translateX.setValue(offset);
      return;
    }
    Animated.spring(translateX, {
      ...MOTION.spring,
      toValue: offset,
      useNativeDriver: true,
    }).start();
  }, [translateX, offset, isMotionReduced]);

  return (
    <Animated.View style={[styles.wave, {transform: [{translateX}]}]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-tabWidth} 0 ${width} ${height}`}>
        <Path d={buildWavePath(tabWidth, height)} fill={colors.primary} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wave: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
