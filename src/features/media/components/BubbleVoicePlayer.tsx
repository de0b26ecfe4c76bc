import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {VoicePlayer} from './VoicePlayer';

/** A player whose touch targets extend into the padding of its bubble. */
export function BubbleVoicePlayer(props: ComponentProps<typeof VoicePlayer>) {
  return (
    <View style={styles.player}>
      <VoicePlayer {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: {marginHorizontal: -6, marginTop: -4, marginBottom: -6},
});
