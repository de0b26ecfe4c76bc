import {
  generatedApi,
  type NotificationPreferences,
} from '@core/api/generatedApi';
import {useToast} from '@shared/components';
import {useAppDispatch, useCurrentUser, useErrorMessage} from '@shared/hooks';

type PreferenceChanges = Partial<NotificationPreferences>;

function updateCachedPreferences(changes: PreferenceChanges) {
  return generatedApi.util.updateQueryData('getAccount', undefined, account => {
    Object.assign(account.user.notifPrefs, changes);
  });
}

/** A change shows at once, and is undone if the server does not store it. */
export function useNotificationPreferences() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const preferences = useCurrentUser().notifPrefs;

  async function updatePreferences(changes: PreferenceChanges) {
    const optimisticUpdate = dispatch(updateCachedPreferences(changes));
    const {error} = await dispatch(
      generatedApi.endpoints.updateNotificationPreferences.initiate(
        {notificationPreferenceChanges: changes},
        {track: false},
      ),
    );
    if (error) {
      optimisticUpdate.undo();
      showToast(getErrorMessage(error), 'error');
    } else {
      // A concurrent refetch of the account can have replaced the optimistic update.
      dispatch(updateCachedPreferences(changes));
    }
  }

  return {preferences, updatePreferences};
}
