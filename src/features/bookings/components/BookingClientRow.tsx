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
import {useFormatters, useOpenUrl} from '@shared/hooks';

const ACTION_HIT_SLOP =
  (CONTROL_SIZES.touchTarget - CONTROL_SIZES.iconTile) / 2;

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
  const {id, name, phone} = client;

  return (
    <View style={styles.row}>
      <FeedbackPressable
        aria-label={t('detail.openClient', {name})}
        style={styles.client}
        onPress={() => navigation.navigate('Client', {clientId: id})}>
        <Avatar
          name={name}
          channel={conversation?.channel}
          size={CONTROL_SIZES.iconTile}
        />
        <View style={styles.texts}>
          <ThemedText weight="medium" numberOfLines={3}>
            {name}
          </ThemedText>
          {phone && (
            <ThemedText
              variant="small"
              color="textSecondary"
              style={styles.phone}>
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
          hitSlop={ACTION_HIT_SLOP}
          style={styles.action}
          onPress={() => openConversation(conversation.id)}
        />
      )}
      {phone && (
        <IconButton
          variant="tinted"
          icon="phone-outline"
          iconSize={20}
          label={t('detail.call')}
          hitSlop={ACTION_HIT_SLOP}
          style={styles.action}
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
    gap: 2 * ACTION_HIT_SLOP,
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
  phone: {letterSpacing: -0.3},
  action: {width: CONTROL_SIZES.iconTile, height: CONTROL_SIZES.iconTile},
});
