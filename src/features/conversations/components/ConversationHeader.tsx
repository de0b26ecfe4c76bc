import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import {
  Avatar,
  ChannelBadge,
  FeedbackPressable,
  MaterialIcon,
  StackHeader,
  ThemedText,
} from '@shared/components';
import {
  CHANNEL_PRESENTATION,
  CONTROL_SIZES,
  SPACING_SCALE,
} from '@shared/constants';
import {useFormatters, useIsNarrowScreen} from '@shared/hooks';
import type {Responder} from '../services/conversationState';
import {ConversationMenu} from './ConversationMenu';
import {HandlerTag} from './HandlerTag';

interface ConversationHeaderProps {
  conversation: Conversation;
  nextBookingStart: string | null;
  responder: Responder;
}

export function ConversationHeader({
  conversation,
  nextBookingStart,
  responder,
}: ConversationHeaderProps) {
  const {t} = useTranslation('conversations');
  const navigation = useNavigation();
  const {formatDateTime, formatPhone} = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const {client, channel} = conversation;
  const contact = client.phone
    ? formatPhone(client.phone)
    : CHANNEL_PRESENTATION[channel].name;

  return (
    <StackHeader
      titleContent={
        <FeedbackPressable
          aria-label={t('thread.openClient', {name: client.name})}
          style={styles.client}
          onPress={() => navigation.navigate('Client', {clientId: client.id})}>
          {!isNarrow && <Avatar name={client.name} channel={channel} />}
          <View style={styles.texts}>
            <View style={styles.nameRow}>
              <ThemedText variant="title" numberOfLines={1} style={styles.name}>
                {client.name}
              </ThemedText>
              <MaterialIcon
                name="chevron-right"
                size={16}
                color="textSecondary"
              />
            </View>
            <View style={styles.subtitleRow}>
              {isNarrow && <ChannelBadge channel={channel} size={14} />}
              <ThemedText
                variant="small"
                color="textSecondary"
                numberOfLines={1}
                style={styles.subtitle}>
                {nextBookingStart
                  ? t('thread.nextVisit', {
                      dateTime: formatDateTime(nextBookingStart),
                    })
                  : contact}
              </ThemedText>
            </View>
          </View>
        </FeedbackPressable>
      }
      trailing={
        <>
          <View testID="handler-badge">
            <HandlerTag conversation={conversation} />
          </View>
          <ConversationMenu conversation={conversation} responder={responder} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  client: {
    minHeight: CONTROL_SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
  },
  texts: {flex: 1},
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.xxs},
  name: {flexShrink: 1},
  subtitleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
  },
  subtitle: {flexShrink: 1, fontSize: 12, lineHeight: 16},
});
