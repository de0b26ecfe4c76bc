import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ClientRecord} from '@core/api/generatedApi';
import {Avatar, Card, TextButton, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters, useOpenUrl} from '@shared/hooks';

import {useOpenConversation} from '../hooks/useOpenConversation';
import {ActionTile} from './ActionTile';
import {SourceTag} from './SourceTag';

const AVATAR_SIZE = 72;

interface ClientProfileCardProps {
  client: ClientRecord;
  onAddPhone: () => void;
}

export function ClientProfileCard({
  client,
  onAddPhone,
}: ClientProfileCardProps) {
  const {t} = useTranslation('clients');
  const navigation = useNavigation();
  const {formatPhone} = useFormatters();
  const openConversation = useOpenConversation();
  const openUrl = useOpenUrl();
  const {id, name, phone, conversations} = client;

  return (
    <Card style={styles.card}>
      <Avatar name={name} size={AVATAR_SIZE} />
      <ThemedText
        role="heading"
        variant="header"
        align="center"
        style={styles.name}>
        {name}
      </ThemedText>
      {phone ? (
        <ThemedText selectable color="textSecondary">
          {formatPhone(phone)}
        </ThemedText>
      ) : (
        <TextButton
          label={t('record.addPhone')}
          style={styles.addPhone}
          onPress={onAddPhone}
        />
      )}
      <SourceTag client={client} />
      <View style={styles.actions}>
        <ActionTile
          icon="message-outline"
          label={t('record.message')}
          disabled={conversations.length === 0}
          onPress={() => openConversation(conversations[0].id)}
        />
        <ActionTile
          icon="phone-outline"
          label={t('record.call')}
          disabled={!phone}
          onPress={() => openUrl(`tel:${phone}`)}
        />
        <ActionTile
          icon="calendar-plus"
          label={t('record.book')}
          onPress={() => navigation.navigate('NewBooking', {clientId: id})}
        />
      </View>
      {conversations.length === 0 && (
        <ThemedText
          variant="small"
          color="textSecondary"
          align="center"
          style={styles.hint}>
          {t('record.noConversation')}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 6},
  name: {marginTop: SPACING_SCALE.xs, fontSize: 20, lineHeight: 26},
  addPhone: {marginVertical: -SPACING_SCALE.md},
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: SPACING_SCALE.sm,
    marginTop: SPACING_SCALE.sm,
  },
  hint: {marginTop: SPACING_SCALE.xs},
});
