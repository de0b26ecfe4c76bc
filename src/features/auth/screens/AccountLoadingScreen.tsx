import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useGetAccountQuery} from '@core/api/generatedApi';
import {BatonLogo, ErrorPlaceholder} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {REFETCH_OPTIONS, useErrorMessage} from '@shared/hooks';
import {createStylesHook, useTheme} from '@shared/theme';

/** Shown when a restored session has no cached account, as after a cache version change. */
export function AccountLoadingScreen() {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const {colors} = useTheme();
  const getErrorMessage = useErrorMessage();
  const {error, isError, refetch} = useGetAccountQuery(
    undefined,
    REFETCH_OPTIONS,
  );

  return (
    <View style={styles.screen}>
      {isError ? (
        <ErrorPlaceholder
          title={t('account.loadFailed')}
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      ) : (
        <>
          <BatonLogo />
          <ActivityIndicator
            color={colors.link}
            accessible
            accessibilityLabel={t('account.loading')}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING_SCALE.xxl,
    backgroundColor: colors.card,
  },
}));
