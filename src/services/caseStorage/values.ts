import type { KeyValueStorage } from '../../types/device';
import { UserError } from '../../utils/errors';

/** Android stores a value over 2 MB and then cannot read it. A character takes up to 3 bytes. */
const MAX_VALUE_CHARACTERS = 600_000;

/** iOS keeps values of up to 1,024 characters in one shared file, and can lose a key that moves into it. */
const MIN_VALUE_CHARACTERS = 1_025;

/** Writes JSON text at a length that both phone platforms can read back. */
export async function writeJsonText(storage: KeyValueStorage, key: string, jsonText: string): Promise<void> {
  if (jsonText.length > MAX_VALUE_CHARACTERS) {
    throw new UserError('This is too long to save. One item can hold up to 500,000 characters.');
  }
  await storage.setItem(key, jsonText.padEnd(MIN_VALUE_CHARACTERS));
}

/** Returns null when the key is missing or the read fails. */
export function readText(storage: KeyValueStorage, key: string): Promise<string | null> {
  return storage.getItem(key).catch(() => null);
}
