import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Message} from '@core/api/generatedApi';
import {LocationLink, MediaContent, type Surface} from '@features/media';
import {MaterialIcon, ThemedText} from '@shared/components';
import {BUBBLE_COLORS} from '../conversations.config';
import {summarizeMessage} from '../services/messageSummary';
import {MessageText} from './MessageText';

interface MessageContentProps {
  message: Message;
  surface: Surface;
}

export function MessageContent({message, surface}: MessageContentProps) {
  const {t} = useTranslation('conversations');
  const {kind, text, media, latitude, longitude, deletedAt} = message;
  const colors = BUBBLE_COLORS[message.sender];
  const messageText = text ? (
    <MessageText text={text} color={colors.text} />
  ) : null;

  if (deletedAt === null) {
    if (kind === 'text') {
      return messageText;
    }
    if (media) {
      return (
        <MediaContent
          media={media}
          sentAt={message.sentAt}
          surface={surface}
          caption={messageText}
        />
      );
    }
    if (latitude !== null && longitude !== null) {
      return (
        <LocationLink
          latitude={latitude}
          longitude={longitude}
          text={text}
          surface={surface}
        />
      );
    }
  }

  const summary = summarizeMessage({kind, deletedAt}, t);
  return (
    <>
      <View style={styles.summary}>
        {summary.icon && (
          <MaterialIcon
            name={summary.icon}
            size={16}
            color={colors.secondaryText}
          />
        )}
        <ThemedText color={colors.secondaryText} style={styles.summaryText}>
          {summary.text}
        </ThemedText>
      </View>
      {deletedAt === null && messageText}
      {deletedAt === null && kind === 'unsupported' && !text && (
        <ThemedText variant="small" color={colors.secondaryText}>
          {t('message.unsupportedHint')}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 6},
  summaryText: {flexShrink: 1},
});
