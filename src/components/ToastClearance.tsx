import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addToastClearance } from './toast';

interface ToastClearanceProps {
  /** The space under the parent, without the safe-area inset. */
  marginBottom?: number;
}

/** A child of a bar or button at the bottom of a screen. Toasts stay above its parent while the screen has focus. */
export function ToastClearance({ marginBottom = 0 }: ToastClearanceProps) {
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => addToastClearance(height + marginBottom), [height, marginBottom]));
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
    />
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
