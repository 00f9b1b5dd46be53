import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 700;
const DESKTOP_MIN_WIDTH = 1024;

export function useLayoutSize(): 'phone' | 'tablet' | 'desktop' {
  const { width } = useWindowDimensions();
  if (width >= DESKTOP_MIN_WIDTH) return 'desktop';
  return width >= TABLET_MIN_WIDTH ? 'tablet' : 'phone';
}
