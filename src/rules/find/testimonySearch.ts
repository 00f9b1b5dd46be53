import type { CitePosition, CiteRange } from '../../types/cite';
import type { StoredPage } from '../../types/transcript';
import { foldText } from '../../utils/foldText';
import { memoizeByReference } from '../../utils/memoize';
import { createCiteRange } from '../cites/cites';
import { toTranscriptPage } from '../transcripts/storedPages';
import { createSnippet, unfoldSpan, type FindPhrase, type Snippet, type TextSpan } from './phrase';

/** Counting stops here, in each transcript. */
export const MAX_HIT_COUNT = 1000;
const MIN_RUNNING_TITLE_COUNT = 4;
/** No folded phrase holds it, so none matches across the missing pages of an excerpt. */
const GAP_MARK = '\n';
const STARTS_TURN = /^[QA][.: ]|:/;

/** One transcript as one folded string, so that a phrase matches across lines and pages. */
export interface TestimonyIndex {
  foldedText: string;
  /** The pages that have text, each with its offset in `foldedText`. */
  pages: (StoredPage & { offset: number })[];
}

/** Holds only its own pages, so that it does not keep the whole transcript in memory. */
export interface TestimonyHit {
  pages: StoredPage[];
  /** In the folded text of `pages`. */
  span: TextSpan;
}

/** Some reporters print the witness's name on line 1 of every page, in the middle of a sentence. */
function findRunningTitle(pages: readonly StoredPage[]): string | undefined {
  const title = pages[Math.floor(pages.length / 2)]?.texts[0];
  if (!title || STARTS_TURN.test(title)) return undefined;
  const pageCount = pages.filter(({ texts }) => texts[0] === title).length;
  return pageCount >= Math.max(MIN_RUNNING_TITLE_COUNT, pages.length / 2) ? title : undefined;
}

export function buildTestimonyIndex(storedPages: readonly StoredPage[]): TestimonyIndex {
  const runningTitle = findRunningTitle(storedPages);
  const pages: TestimonyIndex['pages'] = [];
  const foldedPages: string[] = [];
  let offset = 0;
  for (const [index, page] of storedPages.entries()) {
    const isAfterGap = page.page > (storedPages[index - 1]?.page ?? Infinity) + 1;
    if (isAfterGap) {
      foldedPages.push(GAP_MARK);
      offset += GAP_MARK.length + 1;
    }
    const texts = page.texts[0] === runningTitle ? [null, ...page.texts.slice(1)] : page.texts;
    const foldedPage = foldText(texts.filter(Boolean).join(' ')).trim();
    if (foldedPage === '') continue;
    pages.push({ ...page, texts, offset });
    foldedPages.push(foldedPage);
    offset += foldedPage.length + 1;
  }
  return { foldedText: foldedPages.join(' '), pages };
}

function createHit({ pages }: TestimonyIndex, { start, end }: TextSpan): TestimonyHit {
  const startIndex = pages.findLastIndex(({ offset }) => offset <= start);
  const startOffset = pages[startIndex]?.offset ?? 0;
  let endIndex = startIndex + 1;
  while ((pages[endIndex]?.offset ?? end) < end) endIndex += 1;
  // The page after the match supplies context.
  return {
    pages: pages.slice(startIndex, endIndex + 1),
    span: { start: start - startOffset, end: end - startOffset },
  };
}

/** Counts the matches, and returns the first `hitLimit` of them. */
export function searchTestimony(index: TestimonyIndex, findPhrase: FindPhrase, hitLimit: number) {
  const hits: TestimonyHit[] = [];
  let hitCount = 0;
  let span = findPhrase(index.foldedText);
  while (span && hitCount < MAX_HIT_COUNT) {
    if (hitCount < hitLimit) hits.push(createHit(index, span));
    hitCount += 1;
    span = findPhrase(index.foldedText, span.end);
  }
  return { hits, hitCount };
}

/** Works out a hit's cite and context. It costs more than the search, so call it only for rows on screen. */
export const describeTestimonyHit = memoizeByReference(
  (hit: TestimonyHit): { range: CiteRange; snippet: Snippet } => {
    const lineStarts: (CitePosition & { offset: number })[] = [];
    let text = '';
    for (const { page, lines } of hit.pages.map(toTranscriptPage)) {
      for (const line of lines.filter((other) => other.text !== '')) {
        lineStarts.push({ page, line: line.line, offset: text.length });
        text += `${line.text} `;
      }
    }

    function findPosition(textOffset: number): CitePosition {
      const position = lineStarts.findLast(({ offset }) => offset <= textOffset);
      if (!position) throw new Error(`No line of the hit starts at or before offset ${textOffset}.`);
      return position;
    }

    const span = unfoldSpan(text, hit.span);
    return {
      range: createCiteRange(findPosition(span.start), findPosition(Math.max(span.start, span.end - 1))),
      snippet: createSnippet(text.trimEnd(), span),
    };
  },
);
