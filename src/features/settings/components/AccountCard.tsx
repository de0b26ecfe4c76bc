import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Card, Tag, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useBusiness, useCurrentUser} from '@shared/hooks';

const AVATAR_SIZE = 56;

export function AccountCard() {
  const {t} = useTranslation('settings');
  const user = useCurrentUser();
  const business = useBusiness();
  // An IANA name ends with its city, in English and without accents.
  const cityId = business.timezone.replace(/.*\//, '');
  const city = t(`cities.${cityId}`, {defaultValue: cityId.replace(/_/g, ' ')});

  return (
    <Card style={styles.card}>
      <Avatar name={user.name} size={AVATAR_SIZE} tone="info" />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <ThemedText variant="title" numberOfLines={2} style={styles.name}>
            {user.name}
          </ThemedText>
          <Tag label={t(`account.roles.${user.role}`)} tone="info" />
        </View>
        <ThemedText variant="small" color="textSecondary">
          {t('account.business', {business: business.name, city})}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.md},
  texts: {flex: 1, gap: SPACING_SCALE.xxs},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
  name: {flexShrink: 1},
});
