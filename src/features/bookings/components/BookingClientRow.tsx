import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BookingDetail} from '@core/api/generatedApi';
import {useOpenConversation} from '@features/clients';
import {
  Avatar,
  FeedbackPressable,
  IconButton,
  ThemedText,
} from '@shared/components';
import {CONTROL_SIZES, SPACING_SCALE} from '@shared/constants';
import {useFormatters, useIsNarrowScreen, useOpenUrl} from '@shared/hooks';

type BookingClientRowProps = Pick<BookingDetail, 'client' | 'conversation'>;

export function BookingClientRow({
  client,
  conversation,
}: BookingClientRowProps) {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const {formatPhone} = useFormatters();
  const openConversation = useOpenConversation();
  const openUrl = useOpenUrl();
  const isNarrow = useIsNarrowScreen();
  const {id, name, phone} = client;

  return (
    <View style={styles.row}>
      <FeedbackPressable
        aria-label={t('detail.openClient', {name})}
        style={styles.client}
        onPress={() => navigation.navigate('Client', {clientId: id})}>
        {!isNarrow && (
          <Avatar
            name={name}
            channel={conversation?.channel}
            size={CONTROL_SIZES.iconTile}
          />
        )}
        <View style={styles.texts}>
          <ThemedText weight="medium" numberOfLines={3}>
            {name}
          </ThemedText>
          {phone && (
            <ThemedText variant="small" color="textSecondary">
              {formatPhone(phone)}
            </ThemedText>
          )}
        </View>
      </FeedbackPressable>
      {conversation && (
        <IconButton
          variant="tinted"
          icon="message-outline"
          iconSize={20}
          label={t('detail.message')}
          onPress={() => openConversation(conversation.id)}
        />
      )}
      {phone && (
        <IconButton
          variant="tinted"
          icon="phone-outline"
          iconSize={20}
          label={t('detail.call')}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING_SCALE.lg,
  },
  client: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.md,
  },
  texts: {flex: 1},
});
