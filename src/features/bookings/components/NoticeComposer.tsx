import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  InlineNotice,
  PillButton,
  RequestNotice,
  ShimmerBlock,
} from '@shared/components';
import {CONTROL_SIZES, RADII, SPACING_SCALE} from '@shared/constants';
import {useIsOffline, useOpenUrl} from '@shared/hooks';

import type {useClientNotice} from '../hooks/useClientNotice';
import {NoticePreview} from './NoticePreview';

interface NoticeComposerProps {
  state: ReturnType<typeof useClientNotice>;
  clientPhone: string | null;
  onDismiss: () => void;
}

export function NoticeComposer({
  state,
  clientPhone,
  onDismiss,
}: NoticeComposerProps) {
  const {t} = useTranslation(['bookings', 'components']);
  const isOffline = useIsOffline();
  const openUrl = useOpenUrl();
  const {notice} = state;

  if (!notice) {
    return state.loadError ? (
      <>
        <RequestNotice
          error={state.loadError}
          offlineMessage={t('notice.offline')}
        />
        <PillButton
          size="small"
          variant="info"
          label={t('components:retry')}
          onPress={state.refetch}
        />
      </>
    ) : (
      <ShimmerBlock height={64} borderRadius={RADII.bubble} />
    );
  }
  if (notice.sentAt) {
    return <NoticePreview notice={notice} />;
  }

  const canSend = notice.unavailableReason === null;
  return (
    <>
      {state.hasDeliveryFailed && (
        <InlineNotice tone="danger" title={t('notice.deliveryFailed')} />
      )}
      <NoticePreview notice={notice} />
      {canSend && (
        <RequestNotice
          error={state.sendError}
          offlineMessage={t('notice.offline')}
        />
      )}
      <View style={styles.buttons}>
        <PillButton
          size="small"
          variant="neutral"
          label={t('notice.dismiss')}
          style={styles.button}
          onPress={onDismiss}
        />
        {canSend ? (
          <PillButton
            size="small"
            icon="send-outline"
            label={t('notice.send')}
            disabled={isOffline}
            isLoading={state.isSending}
            style={styles.button}
            onPress={state.sendNotice}
          />
        ) : (
          <PillButton
            size="small"
            icon="phone-outline"
            label={t('notice.call')}
            disabled={!clientPhone}
            style={styles.button}
            onPress={() => openUrl(`tel:${clientPhone}`)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING_SCALE.sm},
  button: {flex: 1, minHeight: CONTROL_SIZES.touchTarget},
});
