import type { CaseRecord } from '../../types/caseData';
import { foldText } from '../../utils/foldText';
import { memoizeByReference } from '../../utils/memoize';
import { formatCite } from '../cites/cites';
import { createSnippet, unfoldSpan, type FindPhrase, type Snippet } from './phrase';

export type SearchedCollection = 'exhibits' | 'witnesses' | 'clips' | 'events' | 'steps';

interface RecordSearch<Item> {
  /** Folds and caches the records' text ahead of a search. */
  indexRecords: (records: readonly Item[]) => void;
  filterRecords: (records: readonly Item[], findPhrase: FindPhrase) => Item[];
  /** Returns the first field that matches, by the label that its form gives it. */
  describeMatch: (record: Item, findPhrase: FindPhrase) => { fieldLabel: string; snippet: Snippet } | null;
}

function createRecordSearch<Item extends object>(
  getTextsByLabel: (record: Item) => Record<string, string>,
): RecordSearch<Item> {
  // A folded phrase has no line break, so it cannot match across two fields.
  const getSearchText = memoizeByReference((record: Item) =>
    Object.values(getTextsByLabel(record)).filter(Boolean).map(foldText).join('\n'),
  );
  return {
    indexRecords: (records) => records.forEach(getSearchText),
    filterRecords: (records, findPhrase) => records.filter((record) => findPhrase(getSearchText(record))),
    describeMatch: (record, findPhrase) => {
      for (const [fieldLabel, text] of Object.entries(getTextsByLabel(record))) {
        const span = findPhrase(foldText(text).trim());
        if (span) return { fieldLabel, snippet: createSnippet(text, unfoldSpan(text, span)) };
      }
      return null;
    },
  };
}

export const RECORD_SEARCHES: { [Name in SearchedCollection]: RecordSearch<CaseRecord<Name>> } = {
  exhibits: createRecordSearch((exhibit) => ({
    Title: exhibit.title,
    Number: exhibit.label,
    'Former number': exhibit.formerLabels.join(', '),
    'Deposition numbers': exhibit.depositionNumbers,
    Description: exhibit.description,
    'Bates start': exhibit.batesStart,
    'Bates end': exhibit.batesEnd,
    Source: exhibit.source,
    Custodian: exhibit.custodian,
    Authentication: exhibit.authNotes,
    Foundation: exhibit.foundationNotes,
    Objections: exhibit.objectionResponses
      .map(({ objection, response }) => `${objection}: ${response}`)
      .join(' · '),
    Custody: exhibit.custodyEntries.map(({ from, to, note }) => `${from} → ${to} ${note}`).join(' · '),
    Flag: exhibit.flag.text,
    'Neutral description': exhibit.neutralDescription,
    'Served objection': exhibit.servedObjection,
  })),
  witnesses: createRecordSearch((witness) => ({
    Name: witness.name,
    Role: witness.role,
    Notes: witness.notes,
    Flag: witness.flag.text,
    Outline: witness.outline,
  })),
  clips: createRecordSearch((clip) => ({
    Quote: clip.text,
    Note: clip.note,
    Cite: formatCite(clip.source, clip),
  })),
  events: createRecordSearch((event) => ({ Title: event.title, Description: event.description })),
  steps: createRecordSearch((step) => ({ Title: step.title, 'Hot cue': step.hotCue })),
};
