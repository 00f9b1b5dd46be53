import 'react-native-gesture-handler/jestSetup';
import { TextDecoder } from 'node:util';

// Under Node, the decoder polyfill takes the global decoder for a complete one, but Expo's reads only UTF-8.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList is told the size of its viewport and rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 40 }),
}));

// React Native's own mock never fires onDismiss, which iOS fires after a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('../standIns/NativeModal').NativeModal,
}));

// react-native-modal reads this deprecated export, whose getter logs a warning.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  value: { createInteractionHandle: () => 1, clearInteractionHandle: () => {} },
});
