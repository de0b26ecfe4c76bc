import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ClientSuggestion} from '@core/api/generatedApi';
import {
  Avatar,
  FeedbackPressable,
  MaterialIcon,
  ThemedText,
} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';

interface ClientSuggestionRowProps {
  suggestion: ClientSuggestion;
  isApplied: boolean;
  onPress: () => void;
}

export function ClientSuggestionRow({
  suggestion,
  isApplied,
  onPress,
}: ClientSuggestionRowProps) {
  const styles = useStyles();
  const {t} = useTranslation(['bookings', 'clients']);
  const {formatPhone} = useFormatters();
  const {name, phone, isExactMatch, attendedCount} = suggestion;
  const details = isExactMatch
    ? [
        t('contact.existingClient'),
        attendedCount > 0 &&
          t('clients:bookings.attended', {count: attendedCount}),
      ]
    : [t('contact.similarPhone'), phone && formatPhone(phone)];

  return (
    <FeedbackPressable
      aria-live="polite"
      aria-selected={isApplied}
      style={styles.row}
      onPress={onPress}>
      <Avatar name={name} size={CONTROL_SIZES.iconTile} />
      <View style={styles.texts}>
        <ThemedText weight="semibold" numberOfLines={2}>
          {name}
        </ThemedText>
        <ThemedText variant="small" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </ThemedText>
      </View>
      {isApplied ? (
        <MaterialIcon name="check-circle" tone="info" />
      ) : (
        <ThemedText weight="semibold" tone="info">
          {t('contact.useClient')}
        </ThemedText>
      )}
    </FeedbackPressable>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: RADII.input,
    backgroundColor: tones.info.background,
  },
  texts: {flex: 1},
}));
