import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';

import {ThemedText} from './ThemedText';
import {useAnnouncement} from './useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  /** Applies to the whole field: label, control and message. */
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  children: ReactNode;
}

export function FieldFrame({
  label,
  error,
  hint,
  style,
  children,
}: FieldFrameProps) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <ThemedText variant="label" color="textSecondary">
        {label}
      </ThemedText>
      {children}
      {error ? (
        <ThemedText role="alert" variant="small" color="error">
          {error}
        </ThemedText>
      ) : null}
      {hint && !error ? (
        <ThemedText variant="small" color="textSecondary">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING_SCALE.xs},
});
