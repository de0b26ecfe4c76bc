import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Message} from '@core/api/generatedApi';
import {
  MaterialIcon,
  ThemedText,
  type MaterialIconName,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useCurrentUser} from '@shared/hooks';
import {BUBBLE_COLORS} from '../conversations.config';

interface MessageAuthorProps {
  message: Message;
}

function describeAuthor(
  message: Message,
  t: TFunction<'conversations'>,
): {icon: MaterialIconName; label: string} {
  if (message.isAutomated) {
    return {icon: 'bell-outline', label: t('message.automated')};
  }
  if (message.sender === 'agent') {
    return {icon: 'creation', label: t('tags.agent')};
  }
  return message.userName
    ? {icon: 'account', label: message.userName}
    : {icon: 'cellphone', label: t('message.sentOutsideApp')};
}

/** Names the author of an outgoing message that the current user did not write. */
export function MessageAuthor({message}: MessageAuthorProps) {
  const {t} = useTranslation('conversations');
  const user = useCurrentUser();
  if (message.sender === 'client' || message.userId === user.id) {
    return null;
  }

  const {icon, label} = describeAuthor(message, t);
  const color = BUBBLE_COLORS[message.sender].secondaryText;
  const tone = message.sender === 'agent' ? 'agent' : undefined;
  return (
    <View style={[styles.author, message.media && styles.aboveMedia]}>
      <MaterialIcon name={icon} size={12} color={color} tone={tone} />
      <ThemedText
        variant="tag"
        color={color}
        tone={tone}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  author: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.xs},
  aboveMedia: {marginBottom: SPACING_SCALE.sm},
  label: {flexShrink: 1},
});
