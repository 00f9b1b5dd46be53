import { createContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { useIsShortLandscape } from './useLayoutSize';

const MAX_LANDSCAPE_FONT_SCALE = 1.2;

/** When defined, it replaces the `maxFontSizeMultiplier` of all the text inside. */
export const FontScaleLimitContext = createContext<number | undefined>(undefined);

/** A bar that does not scroll. On a phone in landscape its text grows little, to leave the content room. */
export function FixedBar(viewProps: ViewProps) {
  return (
    <FontScaleLimitContext value={useIsShortLandscape() ? MAX_LANDSCAPE_FONT_SCALE : undefined}>
      <View {...viewProps} />
    </FontScaleLimitContext>
  );
}
