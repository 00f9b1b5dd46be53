import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { caseDetailsSchema } from '../../types/caseData';
import type { Device } from '../../types/device';
import { parseJson } from '../../utils/json';
import { CASE_INDEX_KEY, getHeadKey, getIncompleteMarkerKey, getPageKey, parseCaseId } from './keys';
import { headSchema, newerHeadSchema } from './storedCase';
import { readText, writeJsonText } from './values';

const caseSummarySchema = caseDetailsSchema
  .pick({ id: true, name: true, matterNo: true, court: true, trialDate: true })
  .extend({
    readiness: z.number().nullable(),
    problem: z.enum(['damaged', 'newerFormat']).nullable(),
  });
export type CaseSummary = z.infer<typeof caseSummarySchema>;

/** The index is a cache of the heads. A missing or unreadable one reads as empty. */
export async function readCaseIndex({ storage }: Device): Promise<CaseSummary[]> {
  return z.array(caseSummarySchema).safeParse(parseJson(await readText(storage, CASE_INDEX_KEY))).data ?? [];
}

/** A case whose head is lost is found by its pages. */
function listCaseIds(allKeys: readonly string[]): string[] {
  const caseIds = new Set<string>();
  for (const key of allKeys) {
    const caseId = parseCaseId(key);
    if (caseId && (key === getHeadKey(caseId) || key.startsWith(getPageKey(caseId, '')))) caseIds.add(caseId);
  }
  const keySet = new Set(allKeys);
  return [...caseIds].filter((caseId) => !keySet.has(getIncompleteMarkerKey(caseId)));
}

/** What the index still knows of a case whose head cannot be read. */
export function getLastKnownDetails(cachedSummaries: readonly CaseSummary[], id: string) {
  const {
    name = 'Unreadable case',
    matterNo = '',
    court = '',
    trialDate = null,
  } = cachedSummaries.find((summary) => summary.id === id) ?? {};
  return { id, name, matterNo, court, trialDate };
}

async function readCaseSummary(
  { storage }: Device,
  id: string,
  cachedSummaries: readonly CaseSummary[],
): Promise<CaseSummary> {
  const headJson = parseJson(await readText(storage, getHeadKey(id)));
  const head = headSchema.safeParse(headJson).data;
  if (head) return caseSummarySchema.parse({ ...head.details, id, readiness: head.readiness, problem: null });

  const problem = newerHeadSchema.safeParse(headJson).success ? 'newerFormat' : 'damaged';
  return { ...getLastKnownDetails(cachedSummaries, id), readiness: null, problem };
}

/** Brings the index in line with the case keys, so that a stale index hides no case. */
export async function rebuildCaseIndex(device: Device): Promise<CaseSummary[]> {
  const [cachedSummaries, allKeys] = await Promise.all([readCaseIndex(device), device.storage.getAllKeys()]);
  const summaries = await Promise.all(
    listCaseIds(allKeys).map((caseId) => readCaseSummary(device, caseId, cachedSummaries)),
  );
  summaries.sort((first, second) => first.name.localeCompare(second.name));

  // A failed cache write must not hide the cases, for example on a full disk.
  if (!isEqual(summaries, cachedSummaries)) {
    await Promise.allSettled([writeJsonText(device.storage, CASE_INDEX_KEY, JSON.stringify(summaries))]);
  }
  return summaries;
}
