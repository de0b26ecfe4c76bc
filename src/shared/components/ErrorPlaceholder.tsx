import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyPlaceholder} from './EmptyPlaceholder';
import {PillButton} from './PillButton';

interface ErrorPlaceholderProps {
  /** Names what failed. */
  title: string;
  message?: string;
  /** The button shows a spinner while a returned promise is pending. */
  onRetry: () => unknown;
}

export function ErrorPlaceholder({
  title,
  message,
  onRetry,
}: ErrorPlaceholderProps) {
  const {t} = useTranslation('components');
  const [isRetrying, setIsRetrying] = useState(false);

  const handleRetry = async () => {
    setIsRetrying(true);
    try {
      await onRetry();
    } finally {
      setIsRetrying(false);
    }
  };

  return (
    <EmptyPlaceholder
      icon="cloud-alert-outline"
      tone="danger"
      title={title}
      message={message ?? t('retryHint')}>
      <PillButton
        label={t('retry')}
        icon="refresh"
        isLoading={isRetrying}
        onPress={handleRetry}
      />
    </EmptyPlaceholder>
  );
}
