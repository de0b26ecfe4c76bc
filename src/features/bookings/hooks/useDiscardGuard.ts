import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef} from 'react';

import {useNestedConfirmation} from '@shared/components';

/** While `isEnabled`, holds any action that would close the screen until the user confirms it. */
export function useDiscardGuard(isEnabled: boolean) {
  const navigation = useNavigation();
  const blockedAction = useRef<NavigationAction>(null);
  const confirmation = useNestedConfirmation(() => {
    if (blockedAction.current) {
      navigation.dispatch(blockedAction.current);
    }
  });

  usePreventRemove(isEnabled, ({data}) => {
    blockedAction.current = data.action;
    confirmation.requestConfirmation();
  });

  return confirmation;
}
