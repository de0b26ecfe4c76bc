import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SPACING_SCALE} from '@shared/constants';
import {
  selectAccount,
  useAppSelector,
  useFormatters,
  useOfflineStatus,
} from '@shared/hooks';
import {createStylesHook} from '@shared/theme';

import {MaterialIcon} from './MaterialIcon';
import {TextButton} from './TextButton';
import {ThemedText} from './ThemedText';

function LastUpdateMessage({lastUpdatedAt}: {lastUpdatedAt: number}) {
  const {t} = useTranslation('components');
  const {formatDateTime, formatZonedTime, getLocalDate} = useFormatters();
  const isToday = getLocalDate(lastUpdatedAt) === getLocalDate();
  const time = isToday
    ? formatZonedTime(lastUpdatedAt)
    : formatDateTime(lastUpdatedAt);
  return t('offlineWithLastUpdate', {time});
}

/** Renders nothing while online. ScreenContainer includes it. */
export function OfflineBanner() {
  const styles = useStyles();
  const {t} = useTranslation('components');
  // Before sign-in there is nothing to refetch, and each form reports its own failure.
  const hasAccount = useAppSelector(state => Boolean(selectAccount(state)));
  const {isOffline, lastUpdatedAt, retry} = useOfflineStatus();
  if (!isOffline || !hasAccount) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <MaterialIcon name="cloud-off-outline" size={16} color="onPrimary" />
      <ThemedText
        role="alert"
        variant="small"
        color="onPrimary"
        style={styles.message}>
        {lastUpdatedAt ? (
          <LastUpdateMessage lastUpdatedAt={lastUpdatedAt} />
        ) : (
          t('offline')
        )}
      </ThemedText>
      <TextButton
        label={t('retry')}
        textVariant="small"
        color="onPrimary"
        onPress={retry}
      />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.lg,
    backgroundColor: colors.banner,
  },
  message: {flex: 1, paddingVertical: SPACING_SCALE.xs},
}));
