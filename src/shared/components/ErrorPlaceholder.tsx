import {useTranslation} from 'react-i18next';

import {EmptyPlaceholder} from './EmptyPlaceholder';
import {PillButton} from './PillButton';

interface ErrorPlaceholderProps {
  /** Names what failed. */
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorPlaceholder({
  title,
  message,
  onRetry,
}: ErrorPlaceholderProps) {
  const {t} = useTranslation('components');
  return (
    <EmptyPlaceholder
      icon="cloud-alert-outline"
      tone="danger"
      title={title}
      message={message ?? t('retryHint')}>
      <PillButton label={t('retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyPlaceholder>
  );
}
