import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { getActiveOutline } from '../constants/palette';
import { ELEVATION, MIN_TARGET_SIZE, RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { defineStyles } from './theme';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

interface RecordCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  reference?: string;
  badge?: ReactNode;
  /** Up to two facts for the footer. */
  facts: { icon: IconName; text: string }[];
  /** An `IconButton` at the end of the footer. */
  action?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  isActive?: boolean;
}

export function RecordCard({
  icon,
  title,
  reference,
  badge,
  facts,
  action,
  onPress,
  onLongPress,
  isActive,
  children,
}: RecordCardProps) {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={[styles.card, isActive && styles.active]}
      >
        <View style={styles.header}>
          <Tile icon={icon} />
          <View style={styles.titles}>
            <AppText variant="cardTitle" numberOfLines={3}>
              {title}
            </AppText>
            {!!reference && (
              <AppText variant="caption" color="muted" numberOfLines={2}>
                {reference}
              </AppText>
            )}
          </View>
          {badge}
        </View>
        {children}
        <View style={[styles.footer, !!action && styles.footerWithAction]}>
          {facts.map((fact) => (
            <View key={fact.icon} style={styles.fact}>
              <Icon name={fact.icon} size={14} />
              <AppText variant="caption" color="secondary" style={styles.factText}>
                {fact.text}
              </AppText>
            </View>
          ))}
        </View>
      </Touchable>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingBottom: 0,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: ELEVATION.card,
  },
  active: { boxShadow: getActiveOutline(palette) },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  titles: { flex: 1, alignSelf: 'center' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACE.lg,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  footerWithAction: { paddingRight: MIN_TARGET_SIZE },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  factText: { flexShrink: 1 },
  action: { position: 'absolute', right: SPACE.sm, bottom: 0 },
}));
