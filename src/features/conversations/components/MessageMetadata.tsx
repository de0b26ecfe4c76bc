import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Message} from '@core/api/generatedApi';
import {PlaybackTime} from '@features/media';
import {MaterialIcon, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';
import {BUBBLE_COLORS} from '../conversations.config';

const DELIVERY_ICONS = {
  pending: 'clock-outline',
  sent: 'check',
  delivered: 'check-all',
} as const;

interface MessageMetadataProps extends Pick<
  Message,
  'sender' | 'sentAt' | 'deliveryState'
> {
  isEdited?: boolean;
  /** The track of a voice message, whose length or position precedes the time. */
  audio?: {id: string; durationSec?: number | null};
}

export function MessageMetadata({
  sender,
  sentAt,
  deliveryState,
  isEdited = false,
  audio,
}: MessageMetadataProps) {
  const {t} = useTranslation('conversations');
  const time = useFormatters().formatZonedTime(sentAt);
  const color = BUBBLE_COLORS[sender].secondaryText;

  return (
    <View style={styles.metadata}>
      <ThemedText tabular variant="caption" color={color}>
        {audio && (
          <PlaybackTime
            trackId={audio.id}
            durationSec={audio.durationSec}
            suffix=" · "
          />
        )}
        {isEdited ? `${t('message.edited')} · ${time}` : time}
      </ThemedText>
      {sender !== 'client' && deliveryState !== 'failed' && (
        <View
          accessible
          role="img"
          aria-label={t(`message.states.${deliveryState}`)}>
          <MaterialIcon
            name={DELIVERY_ICONS[deliveryState]}
            size={14}
            color={color}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metadata: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACING_SCALE.xs,
  },
});
