import {StyleSheet} from 'react-native';
import {MaterialIcon} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {ComposerInput} from './ComposerInput';

interface DisabledComposerProps {
  reason: string;
}

export function DisabledComposer({reason}: DisabledComposerProps) {
  return (
    <ComposerInput aria-disabled editable={false} value="" placeholder={reason}>
      <MaterialIcon
        name="lock-outline"
        size={20}
        color="textSecondary"
        style={styles.icon}
      />
    </ComposerInput>
  );
}

const styles = StyleSheet.create({
  icon: {margin: SPACING_SCALE.md},
});
