import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MirrorGuard } from '../screens/board/MirrorGuard';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Wraps each screen that can show work product. */
export function PrivateScreenFrame({ children }: PropsWithChildren) {
  const { left, right } = useSafeAreaInsets();
  return (
    <ScreenErrorBoundary>
      <MirrorGuard>
        <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>{children}</View>
      </MirrorGuard>
    </ScreenErrorBoundary>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
