import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { CONFIDENTIALITY_LABELS, EXHIBIT_STATUS_LABELS } from '../../src/constants/labels';
import { readExhibitList } from '../../src/readers/exhibitList/readExhibitList';
import { createEmptyCase } from '../../src/rules/case/emptyCase';
import {
  getDefaultImportOptions,
  getMappingError,
  isAcceptedRow,
  planImport,
  type ImportPlan,
} from '../../src/rules/importing/planImport';
import { findRecord, findRecords } from '../../src/rules/records';
import type { AcceptedRow, OmittedRow } from '../../src/types/exhibitList';
import { toCalendarDate } from '../../src/utils/calendarDates';
import { UserError } from '../../src/utils/errors';
import { ignoreProgress } from '../../src/utils/progress';

function describeExhibit({ exhibit, warnings }: AcceptedRow, plan: ImportPlan) {
  return {
    number: exhibit.label,
    title: exhibit.title,
    description: exhibit.description,
    date: exhibit.date,
    batesStart: exhibit.batesStart,
    batesEnd: exhibit.batesEnd,
    source: exhibit.source,
    custodian: exhibit.custodian,
    status: EXHIBIT_STATUS_LABELS[exhibit.status],
    confidentiality: CONFIDENTIALITY_LABELS[exhibit.confidentiality],
    issues: findRecords(plan.newIssues, exhibit.issueIds).map(({ code }) => code),
    sponsor: findRecord(plan.newWitnesses, exhibit.sponsorWitnessId)?.name,
    servedObjection: exhibit.servedObjection,
    warnings,
  };
}

function listOmittedRows({ rows }: ImportPlan, outcome: OmittedRow['outcome']) {
  return rows.flatMap((row) =>
    row.outcome === outcome ? { row: row.rowNumber, reason: row.reason, text: row.text } : [],
  );
}

export async function runCommand([filePath]: string[]) {
  if (!filePath) throw new UserError('Expected a file path: exhibit-list FILE');
  const file = {
    name: filePath,
    byteSize: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const [table, ...otherTables] = await readExhibitList(file, ignoreProgress);
  const mappingError = getMappingError(table);
  if (mappingError) throw new UserError(mappingError);

  const time = new Date();
  const context = { now: time.toISOString(), today: toCalendarDate(time), createId: randomUUID };
  const caseData = createEmptyCase('inspect', context.now);
  const options = getDefaultImportOptions(caseData);
  const plan = await planImport(caseData, table, options, context, ignoreProgress);
  return {
    exhibits: plan.rows.filter(isAcceptedRow).map((row) => describeExhibit(row, plan)),
    rejected: listOmittedRows(plan, 'rejected'),
    skipped: listOmittedRows(plan, 'skipped'),
    columns: table.columns.map(({ heading, field }) => ({ heading, field })),
    assumedDateOrder: plan.relevantOptions.dateOrder ? options.dateOrder : null,
    table: table.name,
    otherTables: otherTables.map(({ name }) => name),
  };
}
