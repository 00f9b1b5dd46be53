import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 700;
const DESKTOP_MIN_WIDTH = 1024;
const TALL_WINDOW_MIN_HEIGHT = 500;

export function useLayoutSize(): 'phone' | 'tablet' | 'desktop' {
  const { width } = useWindowDimensions();
  if (width >= DESKTOP_MIN_WIDTH) return 'desktop';
  return width >= TABLET_MIN_WIDTH ? 'tablet' : 'phone';
}

/** True for a phone in landscape or with large text, where fixed bars would leave the content no room. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < TALL_WINDOW_MIN_HEIGHT;
}

/** True for a phone in landscape, where controls go beside each other to save height. */
export function useIsShortLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < TALL_WINDOW_MIN_HEIGHT;
}
