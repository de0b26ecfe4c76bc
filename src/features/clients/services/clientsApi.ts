import {generatedApi, type ClientPage} from '@core/api/generatedApi';

/** Adds the paged search, which the code generator cannot express. */
export const clientsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    searchClients: build.infiniteQuery<
      ClientPage,
      {search: string},
      string | null
    >({
      query: ({queryArg, pageParam}) => ({
        url: '/api/v1/clients',
        params: {...queryArg, cursor: pageParam ?? undefined},
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
    }),
  }),
});
