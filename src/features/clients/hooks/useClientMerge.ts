import {CommonActions, useNavigation} from '@react-navigation/native';

import {
  useMergeClientMutation,
  useUpdateClientMutation,
  type ClientRecord,
} from '@core/api/generatedApi';
import {useAppDispatch} from '@shared/hooks';

import {cacheClientRecord} from '../services/clientCache';
import {findRoutesByParam} from '../services/routes';

export function useClientMerge(duplicateId: string, targetId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [updateClient, updateRequest] = useUpdateClientMutation();
  const [mergeClient, mergeRequest] = useMergeClientMutation();

  // The merge deletes the duplicate, so no screen in the stack may keep its id.
  const redirectRoutes = () => {
    const state = navigation.getState();
    for (const route of findRoutesByParam(state, 'clientId', duplicateId)) {
      navigation.dispatch({
        ...CommonActions.setParams({clientId: targetId}),
        source: route.key,
      });
    }
  };

  /** Saves `unsavedNote` on the duplicate first. Returns undefined if a request fails. */
  const mergeClients = async (
    unsavedNote?: string,
  ): Promise<ClientRecord | undefined> => {
    if (unsavedNote !== undefined) {
      const {error} = await updateClient({
        clientId: duplicateId,
        clientUpdate: {note: unsavedNote},
      });
      if (error) {
        return undefined;
      }
    }
    const {data: mergedClient} = await mergeClient({
      clientId: duplicateId,
      clientMerge: {targetClientId: targetId},
    });
    if (mergedClient) {
      dispatch(cacheClientRecord(mergedClient));
      redirectRoutes();
    }
    return mergedClient;
  };

  return {
    mergeClients,
    isMerging: updateRequest.isLoading || mergeRequest.isLoading,
    error: updateRequest.error ?? mergeRequest.error,
  };
}
