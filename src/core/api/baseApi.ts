import {createApi} from '@reduxjs/toolkit/query/react';
import {UNUSED_DATA_LIFETIME_SECONDS} from './api.config';
import {baseQuery} from './baseQuery';

/** `generatedApi` injects the endpoints of server/openapi.json into this API. */
export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  // Cached data renders at once and is then revalidated.
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Refetches every mounted query that sets `refetchOnReconnect`. */
export const refetchLiveQueries = baseApi.internalActions.onOnline;
