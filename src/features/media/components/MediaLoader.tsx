import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ErrorPlaceholder} from '@shared/components';
import {useIsOffline} from '@shared/hooks';
import {useTheme} from '@shared/theme';

interface LoadHandlers {
  onLoad: () => void;
  onError: () => void;
}

interface MediaLoaderProps {
  failureTitle: string;
  /** The URI is Instagram's, and fails once it has expired. */
  isExternal?: boolean;
  children: (handlers: LoadHandlers) => ReactNode;
}

/** The loading and error states of a full-screen photo or video. Retry mounts it again. */
export function MediaLoader({
  failureTitle,
  isExternal,
  children,
}: MediaLoaderProps) {
  const {t} = useTranslation('media');
  const {colors} = useTheme();
  const isOffline = useIsOffline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const [handlers] = useState({
    onLoad: () => setStatus('loaded'),
    onError: () => setStatus('failed'),
  });

  return (
    <View style={styles.container}>
      {status === 'failed' ? (
        <ErrorPlaceholder
          title={failureTitle}
          message={isExternal && !isOffline ? t('states.expired') : undefined}
          onRetry={() => setStatus('loading')}
        />
      ) : (
        children(handlers)
      )}
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.onPrimary}
          accessible
          accessibilityLabel={t('viewer.loading')}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center'},
  spinner: {pointerEvents: 'none'},
});
