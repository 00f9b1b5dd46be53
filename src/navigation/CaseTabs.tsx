import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../components/useLayoutSize';
import type { TabParams } from '../types/navigation';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabPill } from './TabPill';
import { TABS } from './tabs';
import { TabSidebar } from './TabSidebar';
import { useMountedTabCount } from './useMountedTabCount';

const Tab = createBottomTabNavigator<TabParams>();

export function CaseTabs() {
  const isPhone = useLayoutSize() === 'phone';
  const mountedTabCount = useMountedTabCount();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      // Changing `tabBarPosition` reinserts the screens, which resets their scroll offsets with no scroll event.
      tabBar={() => null}
      layout={({ children, state, navigation }) => (
        <View style={[styles.container, !isPhone && styles.row]}>
          {!isPhone && <TabSidebar state={state} navigation={navigation} />}
          {children}
          {isPhone && <TabPill state={state} navigation={navigation} />}
        </View>
      )}
    >
      {TABS.map(({ name, component }, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ lazy: index >= mountedTabCount }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
});
