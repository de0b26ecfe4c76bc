import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ErrorPlaceholder,
  ScreenContainer,
  StackHeader,
  ThemedText,
} from '@shared/components';
import {useErrorMessage} from '@shared/hooks';
import {AnalystIntro} from '../components/AnalystIntro';
import {AnalystThread} from '../components/AnalystThread';
import {HistorySkeleton} from '../components/HistorySkeleton';
import {QuestionForm} from '../components/QuestionForm';
import {useAnalyst} from '../hooks/useAnalyst';

export function AnalystScreen() {
  const {t} = useTranslation('analyst');
  const getErrorMessage = useErrorMessage();
  const {
    history,
    historyError,
    refetchHistory,
    unansweredQuestion,
    questionError,
    blockReason,
    canAsk,
    askQuestion,
  } = useAnalyst();

  const remainingCount = history && (
    <ThemedText
      variant="small"
      color="textSecondary"
      align="right"
      style={styles.remainingCount}>
      {t('remainingQuestions', {count: history.remainingQuestionCount})}
    </ThemedText>
  );
  const header = <StackHeader title={t('title')} trailing={remainingCount} />;
  const form = (
    <QuestionForm
      canAsk={canAsk}
      blockReason={blockReason}
      onAsk={askQuestion}
    />
  );

  if (!history) {
    return (
      <ScreenContainer header={header}>
        {historyError ? (
          <ErrorPlaceholder
            title={t('loadFailed')}
            message={getErrorMessage(historyError)}
            onRetry={refetchHistory}
          />
        ) : (
          <HistorySkeleton />
        )}
      </ScreenContainer>
    );
  }

  if (history.items.length === 0 && unansweredQuestion === undefined) {
    return (
      <ScreenContainer header={header}>
        <AnalystIntro form={form} canAsk={canAsk} onAsk={askQuestion} />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer header={header} footer={form}>
      <AnalystThread
        queries={history.items}
        unansweredQuestion={unansweredQuestion}
        questionError={questionError}
        canAsk={canAsk}
        onAsk={askQuestion}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  remainingCount: {maxWidth: '56%'},
});
