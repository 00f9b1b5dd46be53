import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashNotice } from '../components/CrashNotice';

export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashNotice
          onRetry={resetErrorBoundary}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
