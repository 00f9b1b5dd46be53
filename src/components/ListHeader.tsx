import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, MAX_HEADER_FONT_SCALE, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { FixedBar } from './FixedBar';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { defineStyles } from './theme';

/** The actions wrap under a title that would otherwise be narrower than this. */
const MIN_TITLE_WIDTH = 130;

interface ListHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Buttons with `variant="onBand"`. */
  actions?: ReactNode;
  onBack?: () => void;
  /** Aligns the content with a centered column under the band. */
  isCentered?: boolean;
}

/** The teal band. `children` are its search box, tab strip and filter chips. */
export function ListHeader({ title, subtitle, actions, onBack, isCentered, children }: ListHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <FixedBar style={[styles.band, { paddingTop: top + SPACE.md }]}>
      <FocusedStatusBar style="light" />
      <View style={[styles.content, isCentered && CENTERED_COLUMN]}>
        <View style={styles.titleRow}>
          {onBack && <IconButton icon="arrow-back" label="Back" variant="onBand" onPress={onBack} />}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="title"
              color="onBand"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </AppText>
            {!!subtitle && (
              <AppText variant="detail" color="onBandSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {subtitle}
              </AppText>
            )}
          </View>
          {!!actions && <Inline style={styles.actions}>{actions}</Inline>}
        </View>
        {children}
      </View>
    </FixedBar>
  );
}

const useStyles = defineStyles((palette) => ({
  band: { paddingBottom: SPACE.md, backgroundColor: palette.band },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 48,
  },
  titles: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
  actions: { maxWidth: '100%' },
}));
