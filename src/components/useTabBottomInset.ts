import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from './useLayoutSize';

/** The height of a tab screen that the home bar covers. On a phone the tab bar takes that space. */
export function useTabBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useLayoutSize() === 'phone' ? 0 : bottom;
}
