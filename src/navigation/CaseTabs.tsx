import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayoutSize } from '../components/useLayoutSize';
import type { TabParams } from '../types/routes/navigation';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabPill } from './TabPill';
import { TABS } from './tabs';
import { TabSidebar } from './TabSidebar';

const Tab = createBottomTabNavigator<TabParams>();

export function CaseTabs() {
  const isPhone = useLayoutSize() === 'phone';
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isPhone ? 'bottom' : 'left' }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(tabBarProps) => (isPhone ? <TabPill {...tabBarProps} /> : <TabSidebar {...tabBarProps} />)}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
