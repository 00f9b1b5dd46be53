/* eslint-disable @typescript-eslint/no-require-imports -- A static import would load native-only modules in a browser. */
import { Platform } from 'react-native';
import type { Device } from './src/types/device';

/** Called by the shipped entry point and by the dev entry point, and by nothing else. */
export function createPlatformDevice(): Device {
  const deviceModule: { createDevice: () => Device } =
    Platform.OS === 'web'
      ? require('./src/services/browser/browserDevice')
      : require('./src/services/native/nativeDevice');
  return deviceModule.createDevice();
}
