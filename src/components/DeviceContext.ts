import { createContext } from 'react';
import type { Device } from '../types/device';
import { useRequiredContext } from '../utils/useRequiredContext';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
