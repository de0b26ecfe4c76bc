import {generatedApi} from '@core/api/generatedApi';

export const todayApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Today'],
  endpoints: {
    getToday: {providesTags: ['Today']},
    recordTodayView: {
      // The first view of a visit moves the baseline of "Since your last visit".
      invalidatesTags: (_result, error) => (error ? [] : ['Today']),
    },
  },
});

export const {useGetTodayQuery} = todayApi;
