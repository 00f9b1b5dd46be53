import { render, screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/AppText';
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
