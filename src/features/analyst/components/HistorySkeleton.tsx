import {StyleSheet} from 'react-native';
import {ScreenScrollView, ShimmerBlock} from '@shared/components';
import {RADII} from '@shared/constants';
import {AnswerSkeleton} from './AnswerSkeleton';

export function HistorySkeleton() {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <ShimmerBlock
        width="60%"
        height={36}
        borderRadius={RADII.bubble}
        style={styles.question}
      />
      <AnswerSkeleton />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'flex-end'},
  question: {alignSelf: 'flex-end'},
});
