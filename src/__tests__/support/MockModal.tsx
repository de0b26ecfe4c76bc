import {createElement, useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import type {ModalProps} from 'react-native';

/** Unlike the preset's mock, calls `onDismiss` after hiding, as the native iOS component does. */
export function MockModal({visible = true, ...props}: ModalProps) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) {
      props.onDismiss?.();
    }
    wasVisible.current = visible;
  });

  return visible ? createElement('Modal', {...props, visible}) : null;
}
