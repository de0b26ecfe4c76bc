import {useListSavedRepliesQuery} from '@core/api/generatedApi';
import {REFETCH_OPTIONS} from '@shared/hooks';

export function useSavedReplies() {
  const {data, isError, refetch} = useListSavedRepliesQuery(
    undefined,
    REFETCH_OPTIONS,
  );
  return {savedReplies: data?.items, hasFailed: isError, refetch};
}

export type SavedRepliesQuery = ReturnType<typeof useSavedReplies>;
