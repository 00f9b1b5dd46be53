import { use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { getActiveOutline } from '../constants/palette';
import { ELEVATION, RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { CheckboxIcon } from './CheckboxIcon';
import { defineStyles, FontScaleContext } from './theme';
import { Touchable } from './Touchable';

/** With less room than this at the default font size, the text wraps onto a line of its own. */
const MIN_TEXT_WIDTH = 88;

interface RowProps extends PropsWithChildren {
  title: string;
  /** One line of facts under the title. `children` go under it. */
  facts?: string;
  /** Usually a `Tile`. */
  leading?: ReactNode;
  /** A badge or icon inside the pressable area. */
  trailing?: ReactNode;
  /** Buttons beside the pressable area, because controls must not nest. */
  actions?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  /** Marks the row whose detail is open beside the list. */
  isActive?: boolean;
  /** `card` stands on the page, `flat` inside a card or sheet. */
  variant?: 'card' | 'flat';
}

export function Row({
  title,
  facts,
  leading,
  trailing,
  actions,
  onPress,
  onLongPress,
  isChecked,
  isActive,
  variant = 'card',
  children,
}: RowProps) {
  const styles = useStyles();
  const fontScale = use(FontScaleContext);
  const surfaceStyle = [variant === 'card' && styles.card, isActive && styles.active];
  const contentStyle = [
    styles.content,
    variant === 'card' && styles.cardContent,
    actions ? styles.besideActions : surfaceStyle,
  ];
  const content = (
    <>
      {isChecked !== undefined && <CheckboxIcon isChecked={isChecked} size={24} />}
      {leading}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {!!facts && (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {facts}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );

  const body = onPress ? (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={contentStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={contentStyle}>{content}</View>
  );

  if (!actions) return body;
  return (
    <View style={[styles.row, surfaceStyle]}>
      {body}
      {actions}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  card: { backgroundColor: palette.card, boxShadow: ELEVATION.card },
  active: { boxShadow: getActiveOutline(palette) },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  besideActions: { flex: 1 },
  cardContent: { paddingHorizontal: SPACE.md },
  title: { lineHeight: 18 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
