import { z } from 'zod';
import type { KeyValueStorage } from '../types/device';
import { numberingSchema } from '../types/numbering';
import { parseJson } from '../utils/json';
import { getDraftKey } from './caseStorage/keys';
import { writeJsonText } from './caseStorage/values';

const draftSchema = z.record(
  z.string(),
  z.object({
    value: z.unknown(),
    /** For a list field, the saved list that `value` was edited from. */
    savedItems: z.array(z.unknown()).optional(),
    /** What the exhibit numbers in `value` meant when it was typed. */
    numbering: numberingSchema.optional(),
  }),
);

/** The fields of a form that differ from the saved record. */
export type Draft = z.infer<typeof draftSchema>;

interface DraftStorage {
  readDraft: () => Promise<Draft>;
  /** An empty draft removes the key. */
  writeDraft: (draft: Draft) => Promise<void>;
}

/** Both AsyncStorage and IndexedDB apply writes in call order, so the last keystroke always wins. */
export function createDraftStorage(
  storage: KeyValueStorage,
  caseId: string | null,
  formKey: string,
): DraftStorage {
  const key = getDraftKey(caseId, formKey);
  return {
    readDraft: async () => draftSchema.safeParse(parseJson(await storage.getItem(key))).data ?? {},
    writeDraft: (draft) =>
      Object.keys(draft).length === 0
        ? storage.removeItem(key)
        : writeJsonText(storage, key, JSON.stringify(draft)),
  };
}
