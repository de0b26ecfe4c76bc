import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {CONTROL_SIZES} from '@shared/constants';
import {useTheme} from '@shared/theme';
import {TextButton} from './TextButton';

interface PageLoaderProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** The end of a list that has another page. */
export function PageLoader({hasFailed, onRetry}: PageLoaderProps) {
  const {t} = useTranslation('components');
  const {colors} = useTheme();

  return hasFailed ? (
    <TextButton
      label={t('paging.retry')}
      textVariant="small"
      onPress={() => onRetry()}
    />
  ) : (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('paging.loading')}
      color={colors.textSecondary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {height: CONTROL_SIZES.touchTarget},
});
