import type { CiteList } from '../../types/cite';
import { findCites } from './citeParsing';
import { readChartRow, type ChartRow } from './chartRow';
import { getLabelWord, hasCiteNumbers, parseCiteRow, UNREADABLE_REASON } from './citeRow';

const MAX_LIST_LENGTH = 200_000;
const MAX_ROW_LENGTH = 10_000;
const EXCERPT_LENGTH = 40;

// A spreadsheet quotes a cell that holds a line break.
const QUOTED_CELL_PATTERN = /(?<=^|\t)"((?:[^"\t]|"")*)"(?=\t|$)/gm;
// The header of a chart saved as CSV: "Start,End,Objection"
const CSV_HEADER_PATTERN = /^[^\d\t\n]{0,80}(?:start|begin|from)[a-z :/]{0,20}([,;]) ?(?:end|stop|to\b)/im;

export interface ParsedCiteList extends CiteList {
  /** Titles and header rows, which hold no cite. */
  skippedRows: string[];
}

/** Replaces a CSV chart's delimiter with tabs, so that "45:3,46:2" is one range and not two lines. */
function convertCsvToTabs(text: string): string {
  const delimiter = CSV_HEADER_PATTERN.exec(text)?.[1];
  if (!delimiter) return text;
  return text.replace(/"[^"]*"|[,;]/g, (match) => (match === delimiter ? '\t' : match));
}

function splitIntoRows(text: string): string[][] {
  return (
    convertCsvToTabs(text)
      .normalize('NFKC')
      .replace(/[\u200b-\u200f\ufeff]/g, '')
      .replace(/[\u00ad\u2010-\u2015\u2212]/g, '-')
      .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
      .replace(/ +/g, ' ')
      .replace(QUOTED_CELL_PATTERN, (_cell, content: string) =>
        content.replaceAll('""', '"').replaceAll('\n', '; '),
      )
      // A thousands separator: 1,045:3. After a dash it could end one cite and start another.
      .replace(/(?<![\d:-] ?)\b(\d),(\d{3}:\d+)(?:( ?- ?\d),(\d{3}:))?/g, '$1$2$3$4')
      // A range that wrapped after its dash
      .replace(/(\d:\d+ ?(?:-|to|through)) ?\n ?(?=\d)/gi, '$1 ')
      // A remark inside a range: 45:3 (from "I") - 46:2
      .replace(/(\d:\d+) ?(\([^()\n]*\)) ?- ?(\d+(?::\d+)?)/g, '$1-$3 $2')
      .split('\n')
      .map((row) => row.split(/[\t|]/).map((cell) => cell.trim()))
      .filter((cells) => cells.some((cell) => /[^-_=:]/.test(cell)))
  );
}

function parseChartRow({ citeText, remarks }: ChartRow): CiteList {
  const { entries, rejected } = parseCiteRow(citeText);
  const remarkCites = [...entries.map(({ remark }) => remark), ...remarks].flatMap((remark) =>
    findCites(remark).map(({ start, end }) => ({
      text: remark.slice(start, end),
      reason: 'This cite is in a remark or another column. To add it, put it on its own line.',
    })),
  );
  const textRemarks = remarks.filter((remark) => /[a-z]/i.test(remark) || !remark.includes(':'));
  return {
    entries: entries.map(({ range, remark }) => ({
      range,
      remark: [remark, ...textRemarks].filter(Boolean).join('; '),
    })),
    rejected: [...rejected, ...remarkCites],
  };
}

function rejectLongText(text: string, noun: string, limit: number) {
  return {
    text: `${text.slice(0, EXCERPT_LENGTH)}…`,
    reason: `This ${noun} is over ${limit.toLocaleString('en-US')} characters. Split it up.`,
  };
}

/** Reads a typed list or pasted chart of cites. Whatever has more than one reading is rejected. */
export function parseCiteList(text: string): ParsedCiteList {
  const list: ParsedCiteList = { entries: [], rejected: [], skippedRows: [] };
  if (text.length > MAX_LIST_LENGTH)
    return { ...list, rejected: [rejectLongText(text, 'list', MAX_LIST_LENGTH)] };

  let headings: string[] = [];
  let firstLabelWord: string | undefined;
  const citeColumnByCellCount = new Map<number, number>();
  for (const cells of splitIntoRows(text)) {
    const rowText = cells.filter(Boolean).join('  ');
    if (rowText.length > MAX_ROW_LENGTH) {
      list.rejected.push(rejectLongText(rowText, 'line', MAX_ROW_LENGTH));
      continue;
    }

    const isAboveList = list.entries.length + list.rejected.length === 0;
    if (!hasCiteNumbers(rowText) && (isAboveList || cells.join() === headings.join())) {
      if (cells.length > 1) headings = cells;
      list.skippedRows.push(rowText);
      continue;
    }

    const row = readChartRow(cells, headings);
    const labelWord = row ? getLabelWord(row.citeText) : undefined;
    firstLabelWord ??= labelWord;
    if (!row) {
      list.rejected.push({ text: rowText, reason: UNREADABLE_REASON });
    } else if (labelWord && labelWord !== firstLabelWord) {
      list.rejected.push({
        text: rowText,
        reason: 'This line names another witness or side. Paste each list on its own.',
      });
    } else if (row.citeColumn > (citeColumnByCellCount.get(cells.length) ?? Infinity)) {
      list.rejected.push({
        text: rowText,
        reason: 'This row has no cite in the column that the rows above use.',
      });
    } else {
      citeColumnByCellCount.set(cells.length, row.citeColumn);
      const { entries, rejected } = parseChartRow(row);
      list.entries.push(...entries);
      list.rejected.push(...rejected);
    }
  }

  if (list.entries.length + list.rejected.length > 0) return list;
  const rejected = list.skippedRows.map((rowText) => ({ text: rowText, reason: UNREADABLE_REASON }));
  return { entries: [], rejected, skippedRows: [] };
}
