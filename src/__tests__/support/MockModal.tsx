import {createElement, useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import type {ModalProps} from 'react-native';

type MockModalProps = ModalProps & {onShow?: () => void};

/** Unlike the preset's mock, calls `onShow`, and on iOS `onDismiss`, as the native component does. */
export function MockModal({visible = true, ...props}: MockModalProps) {
  const wasVisible = useRef(false);

  useEffect(() => {
    if (!wasVisible.current && visible) {
      props.onShow?.();
    }
    if (Platform.OS === 'ios' && wasVisible.current && !visible) {
      props.onDismiss?.();
    }
    wasVisible.current = visible;
  });

  return visible ? createElement('Modal', {...props, visible}) : null;
}
