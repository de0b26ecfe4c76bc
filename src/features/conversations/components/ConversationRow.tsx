import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import {
  Avatar,
  CountBadge,
  FeedbackPressable,
  Tag,
  ThemedText,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters, useIsNarrowScreen} from '@shared/hooks';
import {ConversationPreview} from './ConversationPreview';
import {HandlerTag} from './HandlerTag';

interface ConversationRowProps {
  conversation: Conversation;
  draft?: string;
  /** The business's current date, which relative timestamps depend on. */
  today: string;
  onOpen: (conversationId: string) => void;
}

export const ConversationRow = memo(
  ({conversation, draft, today, onOpen}: ConversationRowProps) => {
    const {t} = useTranslation('conversations');
    const {formatListTimestamp} = useFormatters();
    const {client, channel, status, isMissed, unreadCount, lastMessageAt} =
      conversation;
    const isUnread = unreadCount > 0;
    const isNarrow = useIsNarrowScreen();
    const attentionTag = (
      <>
        {status === 'waiting' && (
          <Tag label={t('tags.waiting')} tone="warning" />
        )}
        {status !== 'waiting' && isMissed && (
          <Tag label={t('tags.missed')} tone="danger" />
        )}
      </>
    );

    return (
      <FeedbackPressable
        style={styles.row}
        onPress={() => onOpen(conversation.id)}>
        <Avatar name={client.name} channel={channel} size={48} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <ThemedText variant="title" numberOfLines={1} style={styles.name}>
              {client.name}
            </ThemedText>
            <HandlerTag conversation={conversation} isIconOnly={isNarrow} />
            {!isNarrow && attentionTag}
            <ThemedText
              tabular
              variant="small"
              weight={isUnread ? 'semibold' : 'regular'}
              color={isUnread ? 'link' : 'textSecondary'}
              style={styles.time}>
              {formatListTimestamp(lastMessageAt, today)}
            </ThemedText>
          </View>
          <View style={styles.line}>
            {isNarrow && attentionTag}
            <ConversationPreview conversation={conversation} draft={draft} />
            {isUnread && (
              <View aria-label={t('list.unread', {count: unreadCount})}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </View>
        </View>
      </FeedbackPressable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
  lines: {flex: 1, gap: SPACING_SCALE.xxs},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
  time: {marginLeft: 'auto', fontSize: 12},
});
