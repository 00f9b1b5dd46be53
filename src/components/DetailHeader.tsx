import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ELEVATION, MAX_HEADER_FONT_SCALE, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { FixedBar } from './FixedBar';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { defineStyles } from './theme';
import { DetailPaneContext } from './useDetailPane';

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  actions?: ReactNode;
}

export function DetailHeader({ title, subtitle, onBack, actions }: DetailHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isInPane = use(DetailPaneContext) !== null;
  return (
    <FixedBar style={[styles.header, { paddingTop: (isInPane ? 0 : top) + SPACE.sm }]}>
      {!isInPane && <FocusedStatusBar style="auto" />}
      <IconButton
        icon={isInPane ? 'close' : 'arrow-back'}
        label={isInPane ? 'Close' : 'Back'}
        variant="well"
        onPress={onBack}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </FixedBar>
  );
}

const useStyles = defineStyles((palette) => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    backgroundColor: palette.card,
    boxShadow: ELEVATION.card,
  },
  titles: { flex: 1, marginLeft: SPACE.sm },
}));
