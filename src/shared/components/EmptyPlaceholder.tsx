import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {RADII, SPACING_SCALE} from '@shared/constants';
import type {Tone} from '@shared/constants';
import {useTheme} from '@shared/theme';

import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';
import {ThemedText} from './ThemedText';

/** In a shorter window, the regular size would push the action out of view. */
const MIN_REGULAR_HEIGHT = 640;

interface EmptyPlaceholderProps {
  icon: MaterialIconName;
  title: string;
  /** One line that names the next action. */
  message?: string;
  tone?: Tone;
  /** An action under the message. */
  children?: ReactNode;
}

export function EmptyPlaceholder({
  icon,
  title,
  message,
  tone = 'info',
  children,
}: EmptyPlaceholderProps) {
  const {background, border} = useTheme().tones[tone];
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.placeholder, isCompact && styles.compact]}>
      <View
        style={[
          styles.iconCircle,
          isCompact && styles.compactIconCircle,
          {backgroundColor: background, borderColor: border},
        ]}>
        <MaterialIcon name={icon} size={isCompact ? 28 : 44} tone={tone} />
      </View>
      <ThemedText
        role="heading"
        variant="header"
        weight="semibold"
        align="center">
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      )}
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.sm,
    padding: SPACING_SCALE.xxl,
  },
  iconCircle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING_SCALE.sm,
    // The tint alone is nearly the color of the page.
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  compact: {paddingVertical: 0, paddingHorizontal: SPACING_SCALE.lg},
  compactIconCircle: {width: 56, height: 56, marginBottom: 0},
  action: {minWidth: 160, marginTop: SPACING_SCALE.md},
});
