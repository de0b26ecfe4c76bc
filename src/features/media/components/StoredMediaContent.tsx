import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDependencies} from '@core/dependencies';
import {RADII} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import type {StoredMedia} from '../services/storedMedia';
import {BubbleVoicePlayer} from './BubbleVoicePlayer';
import {MediaThumbnail} from './MediaThumbnail';
import {ThumbnailFrame} from './ThumbnailFrame';
import {UploadProgressButton} from './UploadProgressButton';

interface StoredMediaContentProps {
  media: StoredMedia;
  queuedAt: string;
  caption?: ReactNode;
  /** Omit once the upload has finished or failed. */
  onCancelUpload?: () => void;
}

/** The content of a staff bubble whose file is still on the phone. */
export function StoredMediaContent({
  media,
  queuedAt,
  caption,
  onCancelUpload,
}: StoredMediaContentProps) {
  const styles = useStyles();
  const {kind, fileName, width, height} = media;
  const uri = useDependencies().fileSystem.getFileUri(fileName);
  const progressButton = onCancelUpload && (
    <UploadProgressButton fileName={fileName} onCancel={onCancelUpload} />
  );

  if (kind === 'audio') {
    return (
      <BubbleVoicePlayer
        track={{id: fileName, uri}}
        media={media}
        surface="primary"
        trailing={progressButton}
      />
    );
  }

  return (
    <ThumbnailFrame key={fileName} dimensions={media} caption={caption}>
      <MediaThumbnail
        kind={kind}
        thumbnailUri={kind === 'image' ? uri : null}
        durationSec={media.durationSec}
        hasPlayIcon={!progressButton}
        viewerParams={{uri, width, height, sentAt: queuedAt}}
      />
      {progressButton && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.progress}>{progressButton}</View>
        </View>
      )}
    </ThumbnailFrame>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  progress: {borderRadius: RADII.pill, backgroundColor: colors.mediaOverlay},
}));
