import {useErrorMessage, useIsOffline} from '@shared/hooks';

import {InlineNotice} from './InlineNotice';

interface RequestNoticeProps {
  error: unknown;
  offlineMessage: string;
}

/** Explains why a sheet's action is disabled, or why its request failed. */
export function RequestNotice({error, offlineMessage}: RequestNoticeProps) {
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  if (isOffline) {
    return (
      <InlineNotice
        tone="neutral"
        icon="cloud-off-outline"
        title={offlineMessage}
      />
    );
  }
  return error ? (
    <InlineNotice tone="danger" title={getErrorMessage(error)} />
  ) : null;
}
