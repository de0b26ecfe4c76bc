import {useTranslation} from 'react-i18next';

import {getErrorCode} from '@core/api/apiError';
import {EmptyPlaceholder, ErrorPlaceholder} from '@shared/components';
import {useErrorMessage} from '@shared/hooks';

interface ClientLoadErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function ClientLoadError({error, onRetry}: ClientLoadErrorProps) {
  const {t} = useTranslation('clients');
  const getErrorMessage = useErrorMessage();

  return getErrorCode(error) === 'not_found' ? (
    <EmptyPlaceholder
      icon="account-question-outline"
      title={t('record.notFoundTitle')}
      message={t('record.notFoundMessage')}
    />
  ) : (
    <ErrorPlaceholder
      title={t('record.loadFailed')}
      message={getErrorMessage(error)}
      onRetry={onRetry}
    />
  );
}
