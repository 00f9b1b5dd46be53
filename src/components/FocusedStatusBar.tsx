import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarProps } from 'expo-status-bar';

/** Screens under the current one stay mounted, so only the focused screen may set the status bar. */
export function FocusedStatusBar(statusBarProps: StatusBarProps) {
  return useIsFocused() ? <StatusBar {...statusBarProps} /> : null;
}
