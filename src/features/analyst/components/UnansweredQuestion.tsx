import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {InlineNotice, PillButton} from '@shared/components';
import {useErrorMessage} from '@shared/hooks';
import {AnswerSkeleton} from './AnswerSkeleton';
import {QuestionBubble} from './QuestionBubble';

interface UnansweredQuestionProps {
  question: string;
  /** Undefined while the request is in flight. */
  error: unknown;
  canRetry: boolean;
  onRetry: (question: string) => void;
}

export function UnansweredQuestion({
  question,
  error,
  canRetry,
  onRetry,
}: UnansweredQuestionProps) {
  const {t} = useTranslation(['analyst', 'components']);
  const getErrorMessage = useErrorMessage();

  return (
    <>
      <QuestionBubble question={question} />
      {error ? (
        <InlineNotice
          tone="danger"
          title={t('askFailed')}
          message={getErrorMessage(error)}>
          <PillButton
            size="small"
            icon="refresh"
            label={t('components:retry')}
            disabled={!canRetry}
            style={styles.retry}
            onPress={() => onRetry(question)}
          />
        </InlineNotice>
      ) : (
        <AnswerSkeleton />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  retry: {alignSelf: 'flex-start'},
});
