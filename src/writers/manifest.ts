import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { MANIFEST_HEADINGS } from '../constants/exhibitList';
import { CONFIDENTIALITY_LABELS, EXHIBIT_STATUS_LABELS } from '../constants/labels';
import { sortExhibits } from '../rules/numbering/exhibitNumbers';
import { formatIssueCodes } from '../rules/papers/cells';
import type { CaseData } from '../types/caseData';

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA_START = /^[=+\-@\t\r]/;
// Digits that Excel would change: it drops leading zeros, and shows 12 or more as "1.23457E+11".
const REFORMATTED_DIGITS = /^(0\d[\d.]{0,98}|\d{12,100})$/;

function escapeCell(text: string): string {
  if (REFORMATTED_DIGITS.test(text)) return `="${text}"`;
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function encodeManifest(caseData: Pick<CaseData, 'exhibits' | 'issues'>): Uint8Array {
  const rows = sortExhibits(caseData.exhibits).map((exhibit) => [
    exhibit.label,
    exhibit.title,
    EXHIBIT_STATUS_LABELS[exhibit.status],
    CONFIDENTIALITY_LABELS[exhibit.confidentiality],
    exhibit.batesStart,
    exhibit.batesEnd,
    exhibit.source,
    exhibit.custodian,
    formatIssueCodes(caseData, exhibit.issueIds),
  ]);
  const csvText = Papa.unparse([MANIFEST_HEADINGS, ...rows.map((row) => row.map(escapeCell))]);
  return utf8fromStringLoose(`${BYTE_ORDER_MARK}${csvText}\r\n`);
}
