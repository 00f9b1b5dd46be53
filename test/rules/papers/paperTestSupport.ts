import { findPaper, listPaperRows } from '../../../src/rules/papers/papers';
import { toCourtCase } from '../../../src/rules/withholding/courtCase';
import { toCourtScript } from '../../../src/rules/withholding/courtTranscripts';
import { filterCase } from '../../../src/rules/withholding/filterCase';
import { buildCase } from '../../builders/caseRecords';
import { ignoreProgress } from '../../standIns/testDevice';

const PAGES = [
  {
    page: 45,
    lines: ['Q. Who?', 'A. Me.', 'Q. When?', 'A. May.'].map((text, index) => ({ line: index + 1, text })),
  },
];

export async function buildPaper(paperKey, caseFields, { subjectId = 'all', ...options } = {}) {
  const definition = findPaper(paperKey);
  const withholding = await filterCase(buildCase(caseFields), options, ignoreProgress);
  const source =
    definition.audience === 'court' ? toCourtCase(withholding, options) : withholding.filteredCase;
  const loadScript = async (transcript) => toCourtScript(transcript, PAGES);
  const paper = await definition.buildPaper(source, { paperKey, subjectId, loadScript });
  const rows = listPaperRows(paper);
  return { ...paper, source, rows, firstCells: rows.map(([cell]) => cell) };
}

export function listSections({ body }) {
  return body.sections.map(({ heading, rows }) => [heading, ...rows.map(([cell]) => cell)]);
}
