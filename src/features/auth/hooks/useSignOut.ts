import {useState} from 'react';
import {useAppDispatch} from '@shared/hooks';
import {signOut} from '../services/sessionThunks';

/** Signs out at once, or after a confirmation if that would discard unsent messages. */
export function useSignOut(unsentMessageCount: number) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmSignOut = () => dispatch(signOut());
  const cancelSignOut = () => setIsConfirming(false);
  const requestSignOut = () =>
    unsentMessageCount > 0 ? setIsConfirming(true) : confirmSignOut();

  return {isConfirming, requestSignOut, confirmSignOut, cancelSignOut};
}
