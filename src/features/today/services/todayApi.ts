import {generatedApi} from '@core/api/generatedApi';
import type {AppDependencies} from '@core/dependencies';
import {collectEvents} from '@core/realtime';
import {applyConversationUpdate} from './todayPatches';

export const todayApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Today'],
  endpoints: {
    getToday: {
      providesTags: ['Today'],
      async onQueryStarted(_args, {extra, queryFulfilled, updateCachedData}) {
        const {realtimeClient} = extra as AppDependencies;
        const updates = await collectEvents(
          realtimeClient,
          'conversation.updated',
          queryFulfilled,
        );
        for (const update of updates) {
          updateCachedData(today => applyConversationUpdate(today, update));
        }
      },
    },
    recordTodayView: {
      // The first view of a visit moves the baseline of "Since your last visit".
      invalidatesTags: (_result, error) => (error ? [] : ['Today']),
    },
  },
});

export const {useGetTodayQuery} = todayApi;
