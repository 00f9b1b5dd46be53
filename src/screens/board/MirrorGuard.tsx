import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMirrorState } from '../../stores/mirrorStore';
import { CoverScreen } from './cover/CoverScreen';

/**
 * Wraps every screen that is not marked `isPublic`, including those outside a case. The cover is in place
 * while the board is still open, so every way of leaving the board arrives at it. A covered screen is hidden
 * and keeps its state. On a mirrored screen it is unmounted, so that none of its sheets or shortcuts can open.
 */
export function MirrorGuard({ children }: PropsWithChildren) {
  // React Navigation changes a route's nested state in place, which React Compiler would not see.
  'use no memo';
  const isMirrored = useMirrorState((state) => state.isMirrored);
  const isCovered = useMirrorState((state) => state.isCovered);
  const navigation = useNavigation();
  const tabName = getFocusedRouteNameFromRoute(useRoute());

  // An unmounted tab navigator loses its state. The `screen` param returns it to the same tab.
  useEffect(() => {
    if (isMirrored && tabName) navigation.dispatch(CommonActions.setParams({ screen: tabName }));
  }, [isMirrored, tabName, navigation]);

  return (
    <>
      {!isMirrored && (
        <View
          collapsable={false}
          aria-hidden={isCovered}
          style={[StyleSheet.absoluteFill, isCovered && HIDDEN_STYLE]}
        >
          {children}
        </View>
      )}
      {(isMirrored || isCovered) && <CoverScreen />}
    </>
  );
}

// `display: none` would reset scroll positions on a phone. `visibility` is for browsers, where it blocks focus.
const HIDDEN_STYLE = { opacity: 0, visibility: 'hidden', pointerEvents: 'none' } as const;
