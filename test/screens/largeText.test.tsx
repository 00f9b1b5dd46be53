import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { FixedBar } from '../../src/components/FixedBar';
import { FontScaleContext } from '../../src/components/theme';

test.each([
  { fontScale: 0.7, maxScale: undefined, expectedLineCount: 2 },
  { fontScale: 1, maxScale: undefined, expectedLineCount: 2 },
  { fontScale: 2, maxScale: undefined, expectedLineCount: 4 },
  { fontScale: 2, maxScale: 1.4, expectedLineCount: 3 },
])(
  'a limit of 2 lines becomes $expectedLineCount at font scale $fontScale with maximum $maxScale',
  ({ fontScale, maxScale, expectedLineCount }) => {
    render(
      <FontScaleContext value={fontScale}>
        <AppText numberOfLines={2} maxFontSizeMultiplier={maxScale}>
          Contract
        </AppText>
      </FontScaleContext>,
    );
    expect(screen.getByText('Contract')).toHaveProp('numberOfLines', expectedLineCount);
  },
);

test.each([
  [360, 740, undefined],
  [740, 360, 1.2],
])('at %i by %i, the font scale limit in a fixed bar is %s', (width, height, expectedLimit) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 2 } });
  render(<AppText>Save</AppText>, { wrapper: FixedBar });
  expect(screen.getByText('Save').props.maxFontSizeMultiplier).toBe(expectedLimit);
});
