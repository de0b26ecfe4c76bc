import {
  generatedApi,
  type ClientPage,
  type ClientRecord,
} from '@core/api/generatedApi';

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

export function cacheClientRecord(client: ClientRecord) {
  return generatedApi.util.upsertQueryEntries([
    {endpointName: 'getClient', arg: {clientId: client.id}, value: client},
  ]);
}
