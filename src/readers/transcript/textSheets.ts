import { UserError } from '../../utils/errors';
import type { Sheet } from './lines/rows';
import { REFUSALS } from './refusals';

const PTF_START = /^\s*begin=Head\b/i;
// "41=   Q.  Where were you?" The count starts at 0 or 1, depending on the program that wrote the file.
const PTF_TEXT_ROW = /^\d+=/;

function splitRows(text: string): string[] {
  return text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
}

/** A portable transcript lists its page and line numbers apart from its text. This prints them beside it. */
function layOutPtf(text: string): Sheet[] {
  const rows = splitRows(text).map((row) => row.trim());
  const readList = (key: string) =>
    rows
      .find((row) => row.startsWith(`${key}=`))
      ?.slice(key.length + 1)
      .split(',');
  const pageNames = readList('pagenames');
  const lineNames = readList('linenames');
  const firstPage = Number(readList('firstpage')?.[0]);
  const textEnd = rows.indexOf('end=Text');

  const pages: string[][] = [[]];
  let lineCount = 0;
  for (const row of rows.slice(rows.indexOf('begin=Text'), textEnd)) {
    if (row === 'fmt=pb') {
      pages.push([]);
    } else if (PTF_TEXT_ROW.test(row)) {
      pages
        .at(-1)
        ?.push(`${(lineNames?.[lineCount] ?? '').padStart(2)}    ${row.slice(row.indexOf('=') + 1)}`);
      lineCount += 1;
    }
  }
  if (pages.at(-1)?.length === 0) pages.pop();
  if (pages[0]?.length === 0 && pages.length !== pageNames?.length) pages.shift();

  const matchesCount = (names: string[] | undefined, count: number) =>
    !names || (names.length >= count && !names.slice(count).some(Boolean));
  if (textEnd < 0 || !matchesCount(lineNames, lineCount) || !matchesCount(pageNames, pages.length)) {
    throw new UserError(REFUSALS.damagedPtf);
  }
  return pages.map((pageRows, index) => [[`Page ${pageNames?.[index] ?? firstPage + index}`, ...pageRows]]);
}

export function readTextSheets(text: string): Sheet[] {
  return PTF_START.test(text) ? layOutPtf(text) : text.split('\f').map((sheetText) => [splitRows(sheetText)]);
}
