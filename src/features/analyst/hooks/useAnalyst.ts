import {useState} from 'react';
import {useIsOffline, useLiveQueryOptions} from '@shared/hooks';
import {
  useAskAnalystMutation,
  useListAnalystQueriesQuery,
} from '../services/analystApi';

export type BlockReason = 'offline' | 'limitReached';

export function useAnalyst() {
  const isOffline = useIsOffline();
  const historyQuery = useListAnalystQueriesQuery(
    undefined,
    useLiveQueryOptions(),
  );
  const [askAnalyst, request] = useAskAnalystMutation();
  const [lastQuestion, setLastQuestion] = useState('');

  function getBlockReason(): BlockReason | undefined {
    if (isOffline) {
      return 'offline';
    }
    return historyQuery.data?.remainingQuestionCount === 0
      ? 'limitReached'
      : undefined;
  }

  function askQuestion(question: string): void {
    setLastQuestion(question);
    askAnalyst({analystQuestion: {question}});
  }

  const blockReason = getBlockReason();
  return {
    history: historyQuery.data,
    historyError: historyQuery.error,
    refetchHistory: historyQuery.refetch,
    /** The question that is in flight, or that failed with `questionError`. */
    unansweredQuestion:
      request.isLoading || request.isError ? lastQuestion : undefined,
    questionError: request.error,
    blockReason,
    canAsk: !blockReason && !request.isLoading,
    askQuestion,
  };
}
