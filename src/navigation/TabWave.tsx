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
  const inflectionX = Math.min(tabWidth, MAX_WAVE_WIDTH) / 2;
  const inflectionY =
    (TAB_BAR_LAYOUT.labelTop + TAB_BAR_LAYOUT.labelBottom) / 2;
  const lowerHeight = height - inflectionY;
  const baseX = Math.min(inflectionX + lowerHeight, tabWidth);
  const lowerControlX = inflectionX + lowerHeight * 0.15;
  const lowerControlY = inflectionY + lowerHeight * 0.65;
  const baseControlX = inflectionX + lowerHeight * 0.4;
  const upperControlX = inflectionX - inflectionY * 0.14;
  const upperControlY = inflectionY * 0.4;
  const peakControlX = inflectionX * 0.58;

  return [
    `M ${-baseX} ${height}`,
    `C ${-baseControlX} ${height} ${-lowerControlX} ${lowerControlY} ${-inflectionX} ${inflectionY}`,
    `C ${-upperControlX} ${upperControlY} ${-peakControlX} 0 0 0`,
    `C ${peakControlX} 0 ${upperControlX} ${upperControlY} ${inflectionX} ${inflectionY}`,
    `C ${lowerControlX} ${lowerControlY} ${baseControlX} ${height} ${baseX} ${height}`,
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
