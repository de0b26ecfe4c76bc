import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDependencies} from '@core/dependencies';
import {
  ConfirmationDialog,
  IconButton,
  ThemedText,
  useNestedConfirmation,
} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import type {StoredMedia} from '../services/storedMedia';
import {PlaybackTime} from './PlaybackTime';
import {VoicePlayer} from './VoicePlayer';

interface VoiceDraftBarProps {
  draft: StoredMedia;
  onSend: () => void;
  onDelete: () => void;
}

export function VoiceDraftBar({draft, onSend, onDelete}: VoiceDraftBarProps) {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const {fileSystem} = useDependencies();
  const {requestConfirmation, dialogProps} = useNestedConfirmation(onDelete);
  const {fileName, durationSec} = draft;

  return (
    <>
      <View style={styles.draft}>
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('recorder.discard')}
          onPress={requestConfirmation}
        />
        <View style={styles.player}>
          <VoicePlayer
            track={{id: fileName, uri: fileSystem.getFileUri(fileName)}}
            media={draft}
            surface="neutral"
            trailing={
              <ThemedText
                tabular
                variant="label"
                color="textSecondary"
                style={styles.time}>
                <PlaybackTime trackId={fileName} durationSec={durationSec} />
              </ThemedText>
            }
          />
        </View>
      </View>
      <IconButton
        variant="filled"
        icon="send"
        iconSize={20}
        label={t('recorder.send')}
        onPress={onSend}
      />
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        title={t('recorder.deleteTitle')}
        confirmLabel={t('recorder.delete')}
      />
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  draft: {flex: 1, flexDirection: 'row', alignItems: 'flex-end'},
  player: {
    flex: 1,
    borderRadius: RADII.sheet,
    backgroundColor: colors.inputFill,
  },
  time: {paddingLeft: SPACING_SCALE.sm, paddingRight: SPACING_SCALE.lg},
}));
