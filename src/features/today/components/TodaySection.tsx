import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionHeading, Tag} from '@shared/components';
import {SPACING_SCALE, type Tone} from '@shared/constants';
import {useTheme} from '@shared/theme';

interface TodaySectionProps {
  title: string;
  count?: number;
  countTone?: Tone;
  detail?: string;
  children: ReactNode;
}

export function TodaySection({
  title,
  count = 0,
  countTone = 'neutral',
  detail,
  children,
}: TodaySectionProps) {
  const {tones} = useTheme();
  const countTag = (
    <Tag
      label={String(count)}
      tone={countTone}
      style={[styles.count, {borderColor: tones[countTone].border}]}
    />
  );

  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionHeading
        title={title}
        detail={detail}
        accessory={count > 0 && countTag}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING_SCALE.md},
  count: {borderWidth: 1},
});
