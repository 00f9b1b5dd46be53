import { createElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

export function NativeModal({ onDismiss, ...modalProps }) {
  const wasVisibleRef = useRef(false);

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !modalProps.visible) onDismiss?.();
    wasVisibleRef.current = modalProps.visible;
  });

  return modalProps.visible ? createElement('Modal', modalProps) : null;
}
