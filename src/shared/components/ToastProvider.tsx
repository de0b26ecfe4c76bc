import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import type {ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';

import {Toast} from './Toast';
import type {ToastProps} from './Toast';

export const TOAST_DURATIONS_MS = {success: 2500, error: 5000, action: 8000};

type ShowToast = (
  message: string,
  kind?: ToastProps['kind'],
  action?: ToastProps['action'],
) => void;

const ToastContext = createContext<ShowToast | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({children}: ToastProviderProps) {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>(
    (message, kind = 'success', action) => {
      const handleActionPress = () => {
        setToast(null);
        action?.onPress();
      };
      setToast({
        message,
        kind,
        action: action && {...action, onPress: handleActionPress},
      });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [],
  );

  useEffect(() => {
    if (toast) {
      const timeoutId = setTimeout(
        () => setToast(null),
        TOAST_DURATIONS_MS[toast.action ? 'action' : toast.kind],
      );
      return () => clearTimeout(timeoutId);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}
