import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';

interface TitledCardProps {
  title: string;
  /** Secondary text at the trailing edge of the title. */
  detail?: string;
  children: ReactNode;
}

export function TitledCard({title, detail, children}: TitledCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ThemedText
          role="heading"
          variant="title"
          numberOfLines={3}
          style={styles.title}>
          {title}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="small" color="textSecondary">
            {detail}
          </ThemedText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING_SCALE.md},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
  title: {flexShrink: 1},
});
