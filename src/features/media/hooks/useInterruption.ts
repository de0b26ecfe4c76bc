import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/**
 * Calls `onInterrupt` when a call or another app takes the foreground, when another screen
 * covers this one, and when the component unmounts.
 */
export function useInterruption(onInterrupt: () => void): void {
  const isFocused = useIsFocused();
  const handleInterrupt = useEffectEvent(onInterrupt);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        handleInterrupt();
      }
    });
    return () => {
      subscription.remove();
      handleInterrupt();
    };
  }, [isFocused]);
}
