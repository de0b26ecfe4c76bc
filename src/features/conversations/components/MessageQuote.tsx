import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {QuotedMessage} from '@core/api/generatedApi';
import {SURFACE_COLORS, type Surface} from '@features/media';
import {FeedbackPressable, MaterialIcon, ThemedText} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';
import {useTheme} from '@shared/theme';
import {summarizeMessage} from '../services/messageSummary';

interface MessageQuoteProps {
  message: QuotedMessage;
  surface: Surface;
  /** The pages up to the original are loading. */
  isLoading: boolean;
  onPress: () => void;
}

/** An excerpt of the message that a reply answers. */
export function MessageQuote({
  message,
  surface,
  isLoading,
  onPress,
}: MessageQuoteProps) {
  const {t} = useTranslation('conversations');
  const {colors} = useTheme();
  const {accent, fill, secondaryText} = SURFACE_COLORS[surface];
  const {icon, text} = summarizeMessage(message, t);
  const author = message.isAutomated
    ? t('message.automated')
    : t(`quote.senders.${message.sender}`);

  return (
    <FeedbackPressable
      aria-label={t('quote.label', {author, text})}
      accessibilityHint={t('quote.hint')}
      aria-busy={isLoading}
      style={[styles.quote, {backgroundColor: colors[fill]}]}
      onPress={onPress}>
      <View style={[styles.bar, {backgroundColor: colors[accent]}]} />
      <View style={[styles.content, isLoading && styles.loadingContent]}>
        <ThemedText variant="tag" color={accent}>
          {author}
        </ThemedText>
        <View style={styles.summary}>
          {icon && <MaterialIcon name={icon} size={16} color={secondaryText} />}
          <ThemedText
            variant="small"
            color={secondaryText}
            numberOfLines={2}
            style={styles.text}>
            {text}
          </ThemedText>
        </View>
      </View>
      {isLoading && (
        <ActivityIndicator
          color={colors[accent]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  quote: {
    minHeight: CONTROL_SIZES.touchTarget,
    flexDirection: 'row',
    marginHorizontal: -SPACING_SCALE.xs,
    marginBottom: SPACING_SCALE.xs,
    borderRadius: RADII.tag,
    overflow: 'hidden',
  },
  bar: {width: SPACING_SCALE.xs},
  content: {
    flexShrink: 1,
    paddingHorizontal: SPACING_SCALE.sm,
    paddingVertical: 6,
  },
  loadingContent: {opacity: 0.3},
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.xs},
  text: {flexShrink: 1},
});
