import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ClientListItem} from '@core/api/generatedApi';
import {
  Avatar,
  FeedbackPressable,
  MaterialIcon,
  Tag,
  ThemedText,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {getShortName} from '@shared/utils/personNames';

interface ClientResultRowProps {
  client: ClientListItem;
}

export function ClientResultRow({client}: ClientResultRowProps) {
  const {t} = useTranslation('clients');
  const navigation = useNavigation();
  const {formatPhone, formatRelativeDateTime} = useFormatters();
  const {id, name, phone, sourceChannel, nextBooking} = client;

  return (
    <FeedbackPressable
      style={styles.row}
      onPress={() => navigation.navigate('Client', {clientId: id})}>
      <Avatar name={name} channel={sourceChannel ?? undefined} />
      <View style={styles.texts}>
        <ThemedText weight="semibold" numberOfLines={1}>
          {name}
        </ThemedText>
        <ThemedText variant="small" color="textSecondary">
          {phone ? formatPhone(phone) : t('search.noPhone')}
        </ThemedText>
        {nextBooking && (
          <Tag
            tone="info"
            icon="calendar-blank-outline"
            label={`${formatRelativeDateTime(nextBooking.start)} · ${getShortName(nextBooking.professional.name)}`}
            style={styles.nextBooking}
          />
        )}
      </View>
      <MaterialIcon name="chevron-right" size={20} color="textSecondary" />
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
  texts: {flex: 1},
  nextBooking: {alignSelf: 'flex-start', marginTop: SPACING_SCALE.xs},
});
