import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {QuotedMessage} from '@core/api/generatedApi';
import {SURFACE_COLORS, type Surface} from '@features/media';
import {MaterialIcon, ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {useTheme} from '@shared/theme';
import {summarizeMessage} from '../services/messageSummary';

interface MessageQuoteProps {
  message: QuotedMessage;
  surface: Surface;
}

/** An excerpt of the message that a reply answers. */
export function MessageQuote({message, surface}: MessageQuoteProps) {
  const {t} = useTranslation('conversations');
  const {colors} = useTheme();
  const {accent, fill, secondaryText} = SURFACE_COLORS[surface];
  const {icon, text} = summarizeMessage(message, t);
  const author = message.isAutomated
    ? t('message.automated')
    : t(`quote.senders.${message.sender}`);

  return (
    <View
      accessible
      aria-label={t('quote.label', {author, text})}
      style={[styles.quote, {backgroundColor: colors[fill]}]}>
      <View style={[styles.bar, {backgroundColor: colors[accent]}]} />
      <View style={styles.content}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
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
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.xs},
  text: {flexShrink: 1},
});
