import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Keyboard, StyleSheet} from 'react-native';
import type {PickerSource} from '@core/mediaPicker/MediaPicker';
import {IconButton} from '@shared/components';
import {CONTROL_SIZES} from '@shared/constants';
import {useTheme} from '@shared/theme';
import {AttachmentSheet} from './AttachmentSheet';

interface AttachButtonProps {
  isPicking: boolean;
  onSelect: (source: PickerSource) => void;
}

export function AttachButton({isPicking, onSelect}: AttachButtonProps) {
  const {t} = useTranslation('media');
  const {colors} = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handlePress = () => {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  };

  return (
    <>
      {isPicking ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('attach.preparing')}
          color={colors.textSecondary}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="plus-circle-outline"
          iconSize={28}
          color="textSecondary"
          label={t('attach.open')}
          onPress={handlePress}
        />
      )}
      <AttachmentSheet
        isVisible={isSheetVisible}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {
    width: CONTROL_SIZES.touchTarget,
    height: CONTROL_SIZES.touchTarget,
  },
});
