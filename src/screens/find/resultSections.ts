import type { ComponentProps } from 'react';
import type { Tile } from '../../components/Tile';
import { STEP_TYPE_LABELS } from '../../constants/labels';
import { formatCite, formatCiteRange } from '../../rules/cites/cites';
import type { Destination } from '../../rules/find/destinations';
import type { FindPhrase, Snippet } from '../../rules/find/phrase';
import { RECORD_SEARCHES, type SearchedCollection } from '../../rules/find/recordSearch';
import { describeTestimonyHit, MAX_HIT_COUNT } from '../../rules/find/testimonySearch';
import { sortExhibits } from '../../rules/numbering/exhibitNumbers';
import { sortEvents } from '../../rules/timeline/timeline';
import type { CaseData, CaseRecord } from '../../types/caseData';
import type { CiteRange } from '../../types/cite';
import type { AppNavigation } from '../../types/navigation';
import type { Transcript } from '../../types/transcript';
import { formatCalendarDate } from '../../utils/calendarDates';
import { joinFacts } from '../../utils/text';
import { CLIP_SOURCE, EXHIBIT_SOURCE, TRANSCRIPT_SOURCE, WITNESS_SOURCE } from '../forms/pickerSources';
import type { TranscriptResult } from './useTestimonySearch';

export interface ResultContent {
  title: string;
  facts?: string;
  tile: ComponentProps<typeof Tile>;
  fieldLabel?: string;
  snippet?: Snippet;
  openResult: (navigation: AppNavigation) => void;
}

export interface ResultSection {
  id: string;
  title: string;
  /** Can exceed the length of `results`, which holds only those to show. */
  totalCount: number;
  isCountCapped?: boolean;
  /** Each is called when its row scrolls into view. */
  results: (() => ResultContent)[];
}

interface RecordKind<Item> {
  listRecords: (caseData: CaseData) => readonly Item[];
  describeRecord: (record: Item) => ResultContent;
}

export const COLLECTION_TITLES: Record<SearchedCollection, string> = {
  exhibits: 'Exhibits',
  witnesses: 'Witnesses',
  clips: 'Clips',
  events: 'Events',
  steps: 'Steps',
};

const RECORD_KINDS: { [Name in SearchedCollection]: RecordKind<CaseRecord<Name>> } = {
  exhibits: {
    listRecords: ({ exhibits }) => sortExhibits(exhibits),
    describeRecord: (exhibit) => ({
      ...EXHIBIT_SOURCE.describeItem(exhibit),
      openResult: (navigation) => navigation.navigate('ExhibitForm', { exhibitId: exhibit.id }),
    }),
  },
  witnesses: {
    listRecords: ({ witnesses }) => witnesses,
    describeRecord: (witness) => ({
      ...WITNESS_SOURCE.describeItem(witness),
      openResult: (navigation) => navigation.navigate('WitnessProfile', { witnessId: witness.id }),
    }),
  },
  clips: {
    listRecords: ({ clips }) => clips,
    describeRecord: (clip) => ({
      ...CLIP_SOURCE.describeItem(clip),
      openResult: (navigation) => navigation.navigate('ClipForm', { clipId: clip.id }),
    }),
  },
  events: {
    listRecords: ({ events }) => sortEvents(events),
    describeRecord: (event) => ({
      title: event.title,
      facts: formatCalendarDate(event.date, event.precision),
      tile: { icon: 'calendar-outline' },
      openResult: (navigation) => navigation.navigate('EventForm', { eventId: event.id }),
    }),
  },
  steps: {
    listRecords: ({ steps }) => steps,
    describeRecord: (step) => ({
      title: step.title,
      facts: joinFacts([STEP_TYPE_LABELS[step.type], `${step.plannedMin} min`, step.done && 'Done']),
      tile: { icon: 'list-outline' },
      openResult: (navigation) => navigation.navigate('StepForm', { stepId: step.id }),
    }),
  },
};

function describeCite(transcript: Transcript, range: CiteRange): ResultContent {
  return {
    ...TRANSCRIPT_SOURCE.describeItem(transcript),
    title: formatCite(transcript.name, range),
    openResult: (navigation) =>
      navigation.navigate('TranscriptReader', { transcriptId: transcript.id, cite: formatCiteRange(range) }),
  };
}

export function describeDestination(destination: Destination): ResultContent {
  if ('transcript' in destination) return describeCite(destination.transcript, destination.range);
  const { exhibit, page } = destination;
  const content = RECORD_KINDS.exhibits.describeRecord(exhibit);
  if (page === null || page > (exhibit.attachment?.pageCount ?? 0)) return content;
  return {
    ...content,
    facts: joinFacts([`Page ${page}`, content.facts]),
    openResult: (navigation) =>
      navigation.navigate('ExhibitViewer', { exhibitId: exhibit.id, page: String(page) }),
  };
}

export function createDestinationSection(destinations: readonly Destination[]): ResultSection {
  const results = destinations.map((destination) => () => describeDestination(destination));
  return { id: 'destinations', title: 'Go to', totalCount: results.length, results };
}

export function createRecordSection<Name extends SearchedCollection>(
  caseData: CaseData,
  collectionName: Name,
  findPhrase: FindPhrase,
  resultLimit: number,
): ResultSection {
  const { listRecords, describeRecord } = RECORD_KINDS[collectionName];
  const { filterRecords, describeMatch } = RECORD_SEARCHES[collectionName];
  const records = filterRecords(listRecords(caseData), findPhrase);
  return {
    id: collectionName,
    title: COLLECTION_TITLES[collectionName],
    totalCount: records.length,
    results: records
      .slice(0, resultLimit)
      .map((record) => () => ({ ...describeRecord(record), ...describeMatch(record, findPhrase) })),
  };
}

export function createTranscriptSection({ transcript, hits, hitCount }: TranscriptResult): ResultSection {
  return {
    id: transcript.id,
    title: transcript.name,
    totalCount: hitCount,
    isCountCapped: hitCount === MAX_HIT_COUNT,
    results: hits.map((hit) => () => {
      const { range, snippet } = describeTestimonyHit(hit);
      return { ...describeCite(transcript, range), snippet };
    }),
  };
}
