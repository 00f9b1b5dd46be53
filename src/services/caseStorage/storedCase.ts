import { z } from 'zod';
import {
  caseDetailsSchema,
  collectionNameSchema,
  FORMAT_VERSION,
  optionalCollectionsSchema,
  type CaseData,
  type CaseRecord,
  type CollectionName,
} from '../../types/caseData';

/** What recovery kept from a damaged case. Cleanup never removes these. */
const setAsideSchema = z.object({ pageIds: z.array(z.string()), fileNames: z.array(z.string()) });

/** The value under a case's own key. Writing it commits an edit. */
export const headSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  revision: z.number(),
  details: caseDetailsSchema,
  readiness: z.number().nullable(),
  pageIds: z.preprocess(
    (pageIds) => optionalCollectionsSchema.safeParse(pageIds).data,
    z.record(collectionNameSchema, z.array(z.string())),
  ),
  setAside: setAsideSchema,
});
export type Head = z.infer<typeof headSchema>;

export const newerHeadSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

/** A page names its collection, revision and offset so that a case can be rebuilt without its head. */
export const pageSchema = z.object({
  collection: collectionNameSchema,
  revision: z.number(),
  offset: z.number(),
  records: z.array(z.unknown()),
});

export interface Page {
  id: string;
  records: readonly CaseRecord[];
  characterCount: number;
}

/** A case and the pages that hold it in storage. */
export interface StoredCase {
  caseData: CaseData;
  revision: number;
  pages: Partial<Record<CollectionName, Page[]>>;
  setAside: z.infer<typeof setAsideSchema>;
}

/** Describes a case that has no pages in storage yet, so that saving it writes every record. */
export function createUnsavedCase(caseData: CaseData): StoredCase {
  return { caseData, revision: 0, pages: {}, setAside: { pageIds: [], fileNames: [] } };
}
