import { z } from 'zod';

export const storedFileSchema = z.object({
  /** Relative to the case's directory, because iOS moves the app's container on update. Never reused. */
  storedName: z.string().regex(/^[\w-]+(\.\w+)?$/),
  byteSize: z.number(),
  sha256: z.string(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;
