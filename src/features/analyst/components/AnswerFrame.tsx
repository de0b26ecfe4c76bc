import {StyleSheet, type ViewProps} from 'react-native';
import {Card} from '@shared/components';
import {RADII} from '@shared/constants';

export function AnswerFrame(viewProps: Omit<ViewProps, 'style'>) {
  return <Card {...viewProps} style={styles.frame} />;
}

const styles = StyleSheet.create({
  frame: {
    width: '90%',
    // The content width of the narrowest phone, where two figures need all of it.
    minWidth: 288,
    gap: 10,
    borderRadius: RADII.bubble,
    borderBottomLeftRadius: RADII.bubbleCorner,
  },
});
