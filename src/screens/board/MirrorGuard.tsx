import type { PropsWithChildren } from 'react';

/** Wraps the navigator. */
export function MirrorProvider({ children }: PropsWithChildren) {
  return children;
}

/** Wraps every screen that is not marked `isPublic`, including those outside a case. */
export function MirrorGuard({ children }: PropsWithChildren) {
  return children;
}
