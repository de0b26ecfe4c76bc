import {useTranslation} from 'react-i18next';
import {getErrorCode} from '@core/api/apiError';
import {HostedLoginError} from '@core/hostedLogin/HostedLogin';
import {selectSessionEndReason} from '@core/session';
import {InlineNotice} from '@shared/components';
import {useAppSelector, useErrorMessage} from '@shared/hooks';

interface SignInNoticeProps {
  requestError: unknown;
}

/** Explains why the last attempt failed, or else why the last session ended. */
export function SignInNotice({requestError}: SignInNoticeProps) {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const endReason = useAppSelector(selectSessionEndReason);
  const isNotSetUp = requestError
    ? getErrorCode(requestError) === 'business_not_set_up'
    : endReason === 'notSetUp';

  if (isNotSetUp) {
    return (
      <InlineNotice
        tone="warning"
        icon="account-alert-outline"
        title={t('errors.business_not_set_up')}
      />
    );
  }
  if (requestError instanceof HostedLoginError) {
    return <InlineNotice tone="danger" title={t('signIn.browserFailed')} />;
  }
  if (requestError) {
    return <InlineNotice tone="danger" title={getErrorMessage(requestError)} />;
  }
  if (endReason === 'expired') {
    return <InlineNotice title={t('sessionEnded.expired')} />;
  }
  return null;
}
