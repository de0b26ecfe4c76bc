import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDependencies} from '@core/dependencies';
import {InlineNotice, PillButton, TextButton} from '@shared/components';
import {SPACING_SCALE, type Tone} from '@shared/constants';
import {useFileSizeFormatter} from '../hooks/useFileSizeFormatter';
import {MAX_UPLOAD_BYTES} from '../media.config';
import type {MediaProblem} from '../services/mediaProblem';

const PROBLEM_TONES: Record<MediaProblem['type'], Tone> = {
  permissionDenied: 'warning',
  tooLarge: 'danger',
  pickerFailed: 'danger',
  recordingFailed: 'danger',
  recordingLimit: 'info',
};

interface MediaProblemNoticeProps {
  problem: MediaProblem;
  onDismiss: () => void;
}

function describeProblem(
  problem: MediaProblem,
  t: TFunction<'media'>,
  formatFileSize: (sizeBytes: number) => string,
): {title: string; message: string} {
  switch (problem.type) {
    case 'permissionDenied':
      return {
        title: t(`permissions.${problem.permission}.title`),
        message: t(`permissions.${problem.permission}.message`),
      };
    case 'tooLarge':
      return {
        title: t(`tooLarge.${problem.kind}.title`),
        message: t(`tooLarge.${problem.kind}.message`, {
          size: formatFileSize(problem.sizeBytes),
          limit: formatFileSize(MAX_UPLOAD_BYTES[problem.kind]),
        }),
      };
    default:
      return {
        title: t(`problems.${problem.type}.title`),
        message: t(`problems.${problem.type}.message`),
      };
  }
}

export function MediaProblemNotice({
  problem,
  onDismiss,
}: MediaProblemNoticeProps) {
  const {t} = useTranslation('media');
  const {permissions} = useDependencies();
  const {title, message} = describeProblem(problem, t, useFileSizeFormatter());

  const handleOpenSettings = () => {
    permissions.openSettings();
    onDismiss();
  };

  return (
    <InlineNotice
      tone={PROBLEM_TONES[problem.type]}
      title={title}
      message={message}>
      <View style={styles.actions}>
        <TextButton
          label={t('problems.dismiss')}
          textVariant="small"
          color="textSecondary"
          onPress={onDismiss}
        />
        {problem.type === 'permissionDenied' && (
          <PillButton
            variant="outline"
            size="small"
            label={t('permissions.openSettings')}
            onPress={handleOpenSettings}
          />
        )}
      </View>
    </InlineNotice>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING_SCALE.md,
    marginVertical: -6,
  },
});
