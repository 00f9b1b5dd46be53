import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { toStoredPage, toTranscriptPage } from '../../rules/transcripts/storedPages';
import type { Device } from '../../types/device';
import type { StoredFile } from '../../types/storedFile';
import {
  TRANSCRIPT_FILE_VERSION,
  type StoredPage,
  type Transcript,
  type TranscriptFile,
  type TranscriptPage,
} from '../../types/transcript';
import { UserError } from '../../utils/errors';
import { memoizeByReference } from '../../utils/memoize';
import { readVerifiedFile, storeFile } from '../storedFiles';

const CACHED_TRANSCRIPT_LIMIT = 8;

/** Keyed by checksum, least recently used first. */
const getPageCache = memoizeByReference((_device: Device) => new Map<string, TranscriptPage[]>());

/** Call it before the edit that adds the transcript. */
export function storeTranscriptPages(
  device: Device,
  caseId: string,
  pages: readonly TranscriptPage[],
): Promise<StoredFile> {
  const content: TranscriptFile = { version: TRANSCRIPT_FILE_VERSION, pages: pages.map(toStoredPage) };
  return storeFile(device, caseId, utf8fromStringLoose(JSON.stringify(content)), 'json');
}

/** Rejects with a `UserError` when the file is missing or its checksum differs from the record's. */
export async function readStoredPages(
  device: Device,
  caseId: string,
  { name, textFile }: Pick<Transcript, 'name' | 'textFile'>,
): Promise<StoredPage[]> {
  const bytes = await readVerifiedFile(device, caseId, textFile);
  if (!bytes) {
    throw new UserError(
      `The text of ${name} is missing or damaged. Restore a backup, or import the transcript again.`,
    );
  }
  const content: TranscriptFile = JSON.parse(utf8toStringLoose(bytes));
  return content.pages;
}

export async function loadTranscriptPages(
  device: Device,
  caseId: string,
  transcript: Pick<Transcript, 'name' | 'textFile'>,
): Promise<TranscriptPage[]> {
  const cache = getPageCache(device);
  const { sha256 } = transcript.textFile;
  const pages =
    cache.get(sha256) ?? (await readStoredPages(device, caseId, transcript)).map(toTranscriptPage);
  cache.delete(sha256);
  cache.set(sha256, pages);
  for (const staleKey of [...cache.keys()].slice(0, -CACHED_TRANSCRIPT_LIMIT)) cache.delete(staleKey);
  return pages;
}
