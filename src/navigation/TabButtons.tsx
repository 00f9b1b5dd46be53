import type { NavigationHelpers, NavigationState, ParamListBase } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { defineStyles } from '../components/theme';
import { Touchable } from '../components/Touchable';
import { INPUT_HEIGHT, RADIUS, SPACE } from '../constants/scales';
import { TABS } from './tabs';

const MIN_WIDTH_FOR_LABELS = 360;

export interface TabBarProps {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
}

interface TabButtonsProps extends TabBarProps {
  variant: 'pill' | 'rail' | 'sidebar';
}

interface TabButtonProps extends Omit<TabButtonsProps, 'state'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ tab, isSelected, navigation, variant }: TabButtonProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isSidebar = variant === 'sidebar';
  const hasRoomForLabels = isSidebar || (width >= MIN_WIDTH_FOR_LABELS && fontScale <= 1);
  const label = isSidebar ? tab.fullLabel : tab.label;
  const color = isSelected ? 'teal' : 'secondary';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(tab.name)}
      style={[styles[variant], isSelected && styles.selected]}
    >
      <Icon name={isSelected ? tab.activeIcon : tab.icon} size={22} color={color} />
      {hasRoomForLabels && (
        <AppText variant={isSidebar ? 'label' : 'tabLabel'} color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
});

export function TabButtons({ state, ...buttonProps }: TabButtonsProps) {
  const selectedName = state.routes[state.index]?.name;
  return TABS.map((tab) => (
    <TabButton key={tab.name} {...buttonProps} tab={tab} isSelected={tab.name === selectedName} />
  ));
}

const useStyles = defineStyles((palette) => ({
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS.card },
  rail: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    flexGrow: 1,
    maxHeight: 56,
    borderRadius: RADIUS.control,
  },
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: palette.tones.teal.fill },
  label: { flexShrink: 1 },
}));
