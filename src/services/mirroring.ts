import type { KeyValueStorage } from '../types/device';

/** Present while the screen is mirrored. The value is the id of the case being presented, or empty. */
const MIRRORING_KEY = 'mirroring';

export interface Mirroring {
  isMirrored: boolean;
  /** Lets the cover reopen the board after a restart, without showing the case list. */
  presentedCaseId: string | null;
}

export async function readMirroring(storage: KeyValueStorage): Promise<Mirroring> {
  const value = await storage.getItem(MIRRORING_KEY);
  return { isMirrored: value !== null, presentedCaseId: value || null };
}

export function writeMirroring(storage: KeyValueStorage, { isMirrored, presentedCaseId }: Mirroring) {
  return isMirrored
    ? storage.setItem(MIRRORING_KEY, presentedCaseId ?? '')
    : storage.removeItem(MIRRORING_KEY);
}
