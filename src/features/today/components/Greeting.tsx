import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ThemedText} from '@shared/components';
import {
  useBusiness,
  useCurrentUser,
  useFormatters,
  useNow,
} from '@shared/hooks';
import {getShortName} from '@shared/utils/personNames';

function getDayPeriod(localTime: string) {
  if (localTime < '05:00' || localTime >= '18:00') {
    return 'evening';
  }
  return localTime < '12:00' ? 'morning' : 'afternoon';
}

export function Greeting() {
  const {t} = useTranslation('today');
  const {formatDate, formatZonedTime} = useFormatters();
  const business = useBusiness();
  const firstName = getShortName(useCurrentUser().name);
  const now = useNow();

  return (
    <View>
      <ThemedText variant="small" color="textSecondary" numberOfLines={2}>
        {formatDate(now, 'long')} · {business.name}
      </ThemedText>
      <ThemedText variant="hero" numberOfLines={2}>
        {t(`greeting.${getDayPeriod(formatZonedTime(now))}`, {firstName})}
      </ThemedText>
    </View>
  );
}
