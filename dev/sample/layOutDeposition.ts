import type { CiteRange } from '../../src/types/cite';
import type { TranscriptPage } from '../../src/types/transcript';
import type { SampleDeposition, SampleExchange } from './testimony';

const LINES_PER_PAGE = 25;
const WRAPPED_LINE_PATTERN = /\S.{0,46}(?=\s|$)/g;

interface DepositionLayout {
  pages: TranscriptPage[];
  exchanges: (SampleExchange & { range: CiteRange })[];
}

/** Wraps questions and answers onto numbered pages, and returns each exchange's cite. */
export function layOutDeposition({ firstPage, exchanges }: SampleDeposition): DepositionLayout {
  const layout: DepositionLayout = { pages: [], exchanges: [] };
  const getPage = (lineIndex: number) => firstPage + Math.floor(lineIndex / LINES_PER_PAGE);
  const getLine = (lineIndex: number) => (lineIndex % LINES_PER_PAGE) + 1;
  let lineCount = 0;

  for (const exchange of exchanges) {
    const text = `Q. ${exchange.question}\nA. ${exchange.answer}`;
    const start = { startPage: getPage(lineCount), startLine: getLine(lineCount) };
    for (const lineText of text.match(WRAPPED_LINE_PATTERN) ?? []) {
      if (getLine(lineCount) === 1) layout.pages.push({ page: getPage(lineCount), lines: [] });
      layout.pages.at(-1)?.lines.push({ line: getLine(lineCount), text: lineText });
      lineCount += 1;
    }
    layout.exchanges.push({
      ...exchange,
      range: { ...start, endPage: getPage(lineCount - 1), endLine: getLine(lineCount - 1) },
    });
  }
  return layout;
}
