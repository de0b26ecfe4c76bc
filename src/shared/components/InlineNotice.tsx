import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';

import {RADII, SPACING_SCALE} from '@shared/constants';
import type {Tone} from '@shared/constants';
import {useTheme} from '@shared/theme';

import {MaterialIcon} from './MaterialIcon';
import type {MaterialIconName} from './MaterialIcon';
import {ThemedText} from './ThemedText';
import {useAnnouncement} from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, MaterialIconName> = {
  info: 'information-outline',
  agent: 'creation',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-outline',
};

interface InlineNoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: MaterialIconName;
  style?: StyleProp<ViewStyle>;
  /** Actions or details under the message. */
  children?: ReactNode;
}

export function InlineNotice({
  title,
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  style,
  children,
}: InlineNoticeProps) {
  const {tones} = useTheme();
  useAnnouncement(title);
  return (
    <View
      style={[styles.notice, {backgroundColor: tones[tone].background}, style]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        style={styles.texts}>
        <View style={styles.titleRow}>
          <MaterialIcon name={icon} size={16} tone={tone} style={styles.icon} />
          <ThemedText
            variant="small"
            weight="semibold"
            tone={tone}
            style={styles.title}>
            {title}
          </ThemedText>
        </View>
        {message ? <ThemedText variant="small">{message}</ThemedText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING_SCALE.sm,
    padding: SPACING_SCALE.md,
    borderRadius: RADII.input,
  },
  texts: {gap: SPACING_SCALE.xxs},
  titleRow: {flexDirection: 'row', gap: 6},
  icon: {marginTop: 1},
  title: {flex: 1},
});
