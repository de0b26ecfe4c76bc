import {Fragment, useRef} from 'react';
import {StyleSheet, type ScrollView} from 'react-native';
import type {AnalystQuery} from '@core/api/generatedApi';
import {Chip, ChipRow, ScreenScrollView} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {AnswerCard} from './AnswerCard';
import {QuestionBubble} from './QuestionBubble';
import {UnansweredQuestion} from './UnansweredQuestion';

interface AnalystThreadProps {
  /** Newest first. */
  queries: AnalystQuery[];
  unansweredQuestion?: string;
  questionError: unknown;
  canAsk: boolean;
  onAsk: (question: string) => void;
}

export function AnalystThread({
  queries,
  unansweredQuestion,
  questionError,
  canAsk,
  onAsk,
}: AnalystThreadProps) {
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollView.current?.scrollToEnd({animated: false});

  return (
    <ScreenScrollView
      ref={scrollView}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}>
      {[...queries].reverse().map(query => (
        <Fragment key={query.id}>
          <QuestionBubble question={query.question} />
          <AnswerCard query={query} />
        </Fragment>
      ))}
      {unansweredQuestion === undefined ? (
        <ChipRow>
          {queries[0]?.suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              disabled={!canAsk}
              onPress={() => onAsk(suggestion)}
            />
          ))}
        </ChipRow>
      ) : (
        <UnansweredQuestion
          question={unansweredQuestion}
          error={questionError}
          canRetry={canAsk}
          onRetry={onAsk}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'flex-end', paddingBottom: SPACING_SCALE.lg},
});
