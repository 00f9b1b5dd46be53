import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ELEVATION, RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { defineStyles } from './theme';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** A badge or small button beside the title. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A section of a form or dashboard. */
export function Card({ title, action, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACE.lg,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: ELEVATION.card,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
