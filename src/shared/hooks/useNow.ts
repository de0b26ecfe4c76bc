import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current time, and re-renders the component every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setInterval(updateNow, intervalMs);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
