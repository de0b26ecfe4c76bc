import {StyleSheet, View} from 'react-native';
import {MaterialIcon, ThemedText} from '@shared/components';
import {SPACING_SCALE, type ColorName} from '@shared/constants';
import type {MessageSummary} from '../services/messageSummary';

interface PreviewLineProps extends MessageSummary {
  color?: ColorName;
}

export function PreviewLine({
  icon,
  text,
  color = 'textSecondary',
}: PreviewLineProps) {
  return (
    <View style={styles.line}>
      {icon && <MaterialIcon name={icon} size={16} color={color} />}
      <ThemedText color={color} numberOfLines={1} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
  },
  text: {flex: 1, fontSize: 14},
});
