import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { usePalette } from '../components/theme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { CaseListScreen } from '../screens/cases/CaseListScreen';
import { NewCaseScreen } from '../screens/cases/NewCaseScreen';
import type { RootStackParams } from '../types/navigation';
import { CaseNavigator } from './CaseNavigator';
import { LINKING } from './linking';
import { PrivateScreenFrame } from './PrivateScreenFrame';

const Stack = createNativeStackNavigator<RootStackParams>();

/** The title shows in the browser's tab and history, so it never holds case text. */
const DOCUMENT_TITLE = { formatter: () => 'Casebound' };

/** iOS gives a back swipe that the case's own stack declines, as on the board, to this stack. */
const CASE_OPTIONS = { gestureEnabled: false };

export function RootNavigator() {
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palette.page },
    }),
    [palette],
  );
  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenLayout={({ children }) => <PrivateScreenFrame>{children}</PrivateScreenFrame>}>
          <Stack.Screen name="CaseList" component={CaseListScreen} />
          <Stack.Screen name="NewCase" component={NewCaseScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
        <Stack.Screen name="Case" component={CaseNavigator} options={CASE_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
