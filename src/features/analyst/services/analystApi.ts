import {
  generatedApi,
  type AnalystHistory,
  type AnalystQueryResult,
} from '@core/api/generatedApi';
import {HISTORY_LENGTH} from '../analyst.config';

function addToHistory(
  history: AnalystHistory,
  {remainingQuestionCount, ...query}: AnalystQueryResult,
): void {
  // A refetch that finished first already contains `query`.
  const olderQueries = history.items.filter(item => item.id !== query.id);
  history.items = [query, ...olderQueries].slice(0, HISTORY_LENGTH);
  history.remainingQuestionCount = remainingQuestionCount;
}

const analystApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['AnalystHistory'],
  endpoints: {
    listAnalystQueries: {providesTags: ['AnalystHistory']},
    askAnalyst: {
      // After a rejection, the cached count of remaining questions may be out of date.
      invalidatesTags: (_result, error) => (error ? ['AnalystHistory'] : []),
      async onQueryStarted(_argument, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result) {
          dispatch(
            generatedApi.util.updateQueryData(
              'listAnalystQueries',
              undefined,
              history => addToHistory(history, result.data),
            ),
          );
        }
      },
    },
  },
});

export const {useAskAnalystMutation, useListAnalystQueriesQuery} = analystApi;
