import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {FeedbackPressable, MaterialIcon} from '@shared/components';
import {CONTROL_SIZES} from '@shared/constants';
import {useAppSelector} from '@shared/hooks';
import {useTheme} from '@shared/theme';
import {selectUploadPercent} from '../services/uploadProgressSlice';

const SIZE = CONTROL_SIZES.touchTarget;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: 15,
  fill: 'none',
  strokeWidth: 2.5,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface UploadProgressButtonProps {
  fileName: string;
  onCancel: () => void;
}

/** A ring that fills as the file uploads, around the button that cancels it. */
export function UploadProgressButton({
  fileName,
  onCancel,
}: UploadProgressButtonProps) {
  const {t} = useTranslation('media');
  const {colors} = useTheme();
  const percent = useAppSelector(state => selectUploadPercent(state, fileName));

  return (
    <FeedbackPressable
      aria-label={
        percent === undefined
          ? t('upload.cancel')
          : t('upload.cancelAtPercent', {percent})
      }
      style={styles.button}
      onPress={onCancel}>
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.onPrimaryTrack} />
          {percent !== undefined && (
            <Circle
              {...RING}
              stroke={colors.onPrimary}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <MaterialIcon name="close" size={18} color="onPrimary" />
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at its rightmost point.
  ring: {transform: [{rotate: '-90deg'}]},
});
