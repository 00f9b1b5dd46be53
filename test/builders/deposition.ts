import { toStoredPage } from '../../src/rules/transcripts/storedPages';
import { TRANSCRIPT_FILE_VERSION } from '../../src/types/transcript';
import { hashBytes } from '../standIns/sha256';
import { createTestId } from './caseRecords';

/** Pages of 25 lines. Odd lines are questions and even lines answers, and each names its own cite. */
export function buildDepositionPages(pageNumbers) {
  return pageNumbers.map((page) => ({
    page,
    lines: Array.from({ length: 25 }, (_value, index) => {
      const line = index + 1;
      return { line, text: line % 2 === 1 ? `Q. Question ${page}/${line}?` : `A. Answer ${page}/${line}.` };
    }),
  }));
}

/** Returns a transcript record, its pages, and its stored file keyed by name. */
export function buildDeposition({ pages = buildDepositionPages([45, 46, 47]), ...overrides } = {}) {
  const id = createTestId();
  const bytes = Buffer.from(
    JSON.stringify({ version: TRANSCRIPT_FILE_VERSION, pages: pages.map(toStoredPage) }),
  );
  const textFile = {
    storedName: `${id}.json`,
    byteSize: bytes.length,
    sha256: hashBytes(bytes),
  };
  const transcript = {
    id,
    name: 'Lee Dep.',
    date: '2026-05-04',
    witnessId: null,
    confidentiality: 'none',
    textFile,
    firstPage: pages[0].page,
    lastPage: pages.at(-1).page,
    pageCount: pages.length,
    readingPosition: null,
    ...overrides,
  };
  return { transcript, pages, files: { [textFile.storedName]: bytes } };
}
