import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {FeedbackPressable} from '@shared/components';
import {useOpenUrl} from '@shared/hooks';
import type {Surface} from '../media.config';
import {AttachmentRow} from './AttachmentRow';

interface LocationLinkProps {
  latitude: number;
  longitude: number;
  /** The place's name and address, one per line. */
  text: string | null;
  surface: Surface;
}

export function LocationLink({
  latitude,
  longitude,
  text,
  surface,
}: LocationLinkProps) {
  const {t} = useTranslation('media');
  const openUrl = useOpenUrl();
  const [name, ...addressLines] = (text ?? '').split('\n');
  const coordinates = `${latitude},${longitude}`;
  const mapUrl =
    Platform.OS === 'android'
      ? `geo:${coordinates}?q=${coordinates}`
      : `https://maps.apple.com/?ll=${coordinates}&q=${coordinates}`;

  return (
    <FeedbackPressable role="link" onPress={() => openUrl(mapUrl)}>
      <AttachmentRow
        icon="map-marker-outline"
        title={name || t('kinds.location')}
        description={addressLines.join('\n') || t('location.open')}
        surface={surface}
      />
    </FeedbackPressable>
  );
}
