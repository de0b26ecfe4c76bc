import {generatedApi, type SavedReply} from '@core/api/generatedApi';

export function cacheSavedReply(savedReply: SavedReply) {
  return generatedApi.util.updateQueryData(
    'listSavedReplies',
    undefined,
    list => {
      list.items = [
        ...list.items.filter(({id}) => id !== savedReply.id),
        savedReply,
      ].sort((first, second) => first.title.localeCompare(second.title));
    },
  );
}

export function evictSavedReply(savedReplyId: string) {
  return generatedApi.util.updateQueryData(
    'listSavedReplies',
    undefined,
    list => {
      list.items = list.items.filter(({id}) => id !== savedReplyId);
    },
  );
}
