import type { RecordEntry } from '../../types/trialRecord';
import { memoizeByReference } from '../../utils/memoize';

/** What the record says about one exhibit. */
export interface ExhibitRecord {
  /** In logging order. */
  entries: readonly RecordEntry[];
  firstShown: RecordEntry | null;
  /** The first offer. */
  offer: RecordEntry | null;
  /** The admission, exclusion or withdrawal that stands or, when there is none, a reservation. */
  ruling: RecordEntry | null;
  /** The last offer or reservation has no ruling after it, and the exhibit is not already admitted. */
  isAwaitingRuling: boolean;
}

const EMPTY_RECORD: ExhibitRecord = {
  entries: [],
  firstShown: null,
  offer: null,
  ruling: null,
  isAwaitingRuling: false,
};

/** True of an admission for a limited purpose too. */
export function isAdmitted({ ruling }: { ruling: Pick<RecordEntry, 'kind'> | null }): boolean {
  return ruling?.kind === 'admitted' || ruling?.kind === 'admittedLimited';
}

function getRecordChanges(record: ExhibitRecord, entry: RecordEntry): Partial<ExhibitRecord> {
  switch (entry.kind) {
    case 'shown':
      return { firstShown: record.firstShown ?? entry };
    case 'offered':
      return { offer: record.offer ?? entry, isAwaitingRuling: !isAdmitted(record) };
    case 'reserved':
      return { ruling: record.ruling ?? entry, isAwaitingRuling: !isAdmitted(record) };
    case 'reopened':
      return { ruling: null, isAwaitingRuling: record.offer !== null };
    default:
      return { ruling: entry, isAwaitingRuling: false };
  }
}

const indexRecordsByExhibitId = memoizeByReference((recordEntries: readonly RecordEntry[]) => {
  const records = new Map<string, ExhibitRecord>();
  for (const entry of recordEntries) {
    const record = records.get(entry.exhibitId) ?? EMPTY_RECORD;
    const entries = [...record.entries, entry];
    records.set(entry.exhibitId, { ...record, ...getRecordChanges(record, entry), entries });
  }
  return records;
});

/** Takes constant time after the first call for each version of `recordEntries`. */
export function getExhibitRecord(recordEntries: readonly RecordEntry[], exhibitId: string): ExhibitRecord {
  return indexRecordsByExhibitId(recordEntries).get(exhibitId) ?? EMPTY_RECORD;
}

/** The one entry that says where an exhibit stands: a pending offer, else its ruling, else its first showing. */
export function getStandingEntry(
  recordEntries: readonly RecordEntry[],
  exhibitId: string,
): RecordEntry | null {
  const { entries, firstShown, ruling, isAwaitingRuling } = getExhibitRecord(recordEntries, exhibitId);
  if (!isAwaitingRuling) return ruling ?? firstShown;
  return entries.findLast(({ kind }) => kind === 'offered' || kind === 'reserved') ?? null;
}
