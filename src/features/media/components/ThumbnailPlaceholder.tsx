import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  MaterialIcon,
  ThemedText,
  type MaterialIconName,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useTheme} from '@shared/theme';

interface ThumbnailPlaceholderProps {
  /** Omit for a spinner. */
  icon?: MaterialIconName;
  message?: string;
}

export function ThumbnailPlaceholder({
  icon,
  message,
}: ThumbnailPlaceholderProps) {
  const {colors} = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {icon ? (
        <MaterialIcon name={icon} size={28} color="textSecondary" />
      ) : (
        <ActivityIndicator color={colors.textSecondary} />
      )}
      {message !== undefined && (
        <ThemedText variant="small" color="textSecondary" align="center">
          {message}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING_SCALE.lg,
  },
});
