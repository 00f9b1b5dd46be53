import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/components/ConfirmProvider';
import { CrashNotice } from './src/components/CrashNotice';
import { DeviceContext } from './src/components/DeviceContext';
import { LongTaskProvider } from './src/components/LongTaskProvider';
import { FontScaleContext, PaletteContext } from './src/components/theme';
import { ToastHost } from './src/components/ToastHost';
import { FONT_ASSETS } from './src/constants/fonts';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/constants/palette';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AudienceWindowGate } from './src/screens/board/audience/AudienceWindowGate';
import { MirrorProvider } from './src/screens/board/MirrorProvider';
import { StoreProvider } from './src/stores/StoreProvider';
import type { Device } from './src/types/device';

void preventAutoHideAsync();

interface AppProps {
  device: Device;
}

export function App({ device }: AppProps) {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const { fontScale } = useWindowDimensions();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // A font that fails to load must not lock the user out of their cases.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DeviceContext value={device}>
      <PaletteContext value={palette}>
        <FontScaleContext value={fontScale}>
          <GestureHandlerRootView role="main">
            <SafeAreaProvider>
              <KeyboardProvider>
                <AudienceWindowGate>
                  <StoreProvider>
                    <ErrorBoundary
                      fallbackRender={({ resetErrorBoundary }) => (
                        <CrashNotice onRetry={resetErrorBoundary} />
                      )}
                    >
                      <LongTaskProvider>
                        <ConfirmProvider>
                          <MirrorProvider>
                            <RootNavigator />
                          </MirrorProvider>
                        </ConfirmProvider>
                      </LongTaskProvider>
                    </ErrorBoundary>
                  </StoreProvider>
                </AudienceWindowGate>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </FontScaleContext>
      </PaletteContext>
    </DeviceContext>
  );
}
