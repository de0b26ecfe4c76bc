import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {BookingNotice} from '@core/api/generatedApi';
import {InlineNotice, ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

interface NoticePreviewProps {
  notice: BookingNotice;
}

/** The message that the client gets, or the reason why none can be sent. */
export function NoticePreview({notice}: NoticePreviewProps) {
  const styles = useStyles();
  const {t} = useTranslation('bookings');

  if (notice.unavailableReason) {
    return (
      <InlineNotice
        tone="warning"
        title={t('notice.unavailable.title')}
        message={t(`notice.unavailable.${notice.unavailableReason}`)}
      />
    );
  }
  return (
    <>
      <View style={styles.bubble}>
        <ThemedText>{notice.text}</ThemedText>
      </View>
      {notice.method === 'template' && !notice.sentAt && (
        <ThemedText variant="small" color="textSecondary">
          {t('notice.templateHint')}
        </ThemedText>
      )}
    </>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  bubble: {
    padding: SPACING_SCALE.md,
    borderRadius: RADII.bubble,
    borderBottomRightRadius: RADII.bubbleCorner,
    backgroundColor: tones.info.background,
  },
}));
