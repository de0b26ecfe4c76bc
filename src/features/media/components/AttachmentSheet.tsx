import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {PickerSource} from '@core/mediaPicker/MediaPicker';
import {OptionSheet} from '@shared/components';
import {useFileSizeFormatter} from '../hooks/useFileSizeFormatter';
import {MAX_UPLOAD_BYTES} from '../media.config';

const SOURCES = [
  {value: 'cameraPhoto', icon: 'camera-outline'},
  {value: 'cameraVideo', icon: 'video-outline'},
  {value: 'library', icon: 'image-multiple-outline'},
] as const;

interface AttachmentSheetProps {
  isVisible: boolean;
  /** Called once the sheet is off screen, because iOS cannot present a picker before then. */
  onSelect: (source: PickerSource) => void;
  onClose: () => void;
}

export function AttachmentSheet({
  isVisible,
  onSelect,
  onClose,
}: AttachmentSheetProps) {
  const {t} = useTranslation('media');
  const formatFileSize = useFileSizeFormatter();
  const selectedSource = useRef<PickerSource>(null);
  const limits = {
    imageLimit: formatFileSize(MAX_UPLOAD_BYTES.image),
    videoLimit: formatFileSize(MAX_UPLOAD_BYTES.video),
  };

  const handleHidden = () => {
    const source = selectedSource.current;
    selectedSource.current = null;
    if (source) {
      onSelect(source);
    }
  };

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('attach.title')}
      options={SOURCES.map(({value, icon}) => ({
        value,
        icon,
        label: t(`attach.${value}.label`),
        description: t(`attach.${value}.description`, limits),
      }))}
      onSelect={source => {
        selectedSource.current = source;
      }}
      onClose={onClose}
      onHidden={handleHidden}
    />
  );
}
