import { createHash } from 'node:crypto';

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}
