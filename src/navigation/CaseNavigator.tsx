import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';
import { CaseGate } from '../screens/recovery/CaseGate';
import { DamagedCaseFrame } from '../screens/recovery/DamagedCaseFrame';
import type { ScreenProps } from '../types/navigation';
import { CASE_ROUTES } from './caseRoutes';
import { CaseShortcuts } from './CaseShortcuts';
import { PrivateScreenFrame } from './PrivateScreenFrame';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator();

function renderPublicLayout({ children }: PropsWithChildren) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function renderPrivateLayout({ children }: PropsWithChildren) {
  return (
    <PrivateScreenFrame>
      <CaseShortcuts />
      <DamagedCaseFrame>{children}</DamagedCaseFrame>
    </PrivateScreenFrame>
  );
}

export function CaseNavigator({ route }: ScreenProps<'Case'>) {
  return (
    <CaseGate caseId={route.params.caseId}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(CASE_ROUTES).map(([name, { component, options, isPublic }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
            layout={isPublic ? renderPublicLayout : renderPrivateLayout}
          />
        ))}
      </Stack.Navigator>
    </CaseGate>
  );
}
