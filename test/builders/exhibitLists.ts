import { readExhibitList } from '../../src/readers/exhibitList/readExhibitList';
import { applyImport } from '../../src/rules/importing/applyImport';
import { getDefaultImportOptions, isAcceptedRow, planImport } from '../../src/rules/importing/planImport';
import { createPickedFile } from '../standIns/memoryFiles';
import { ignoreProgress } from '../standIns/testDevice';
import { buildCase, buildEditContext } from './caseRecords';

/** Reads text or bytes as a list file, and imports its first table into `caseData`. */
export async function importList(content, { caseData = buildCase(), ...optionOverrides } = {}) {
  const tables = await readExhibitList(createPickedFile('list', content), ignoreProgress);
  const options = { ...getDefaultImportOptions(caseData), ...optionOverrides };
  const plan = await planImport(caseData, tables[0], options, buildEditContext(), ignoreProgress);
  const acceptedRows = plan.rows.filter(isAcceptedRow);
  return {
    tables,
    plan,
    exhibits: acceptedRows.map(({ exhibit }) => exhibit),
    lines: acceptedRows.map(({ exhibit }) => `${exhibit.label} ${exhibit.title}`),
    outcomes: plan.rows.map(({ outcome }) => outcome),
    warnings: acceptedRows.flatMap(({ warnings }) => warnings),
    rejections: plan.rows
      .filter(({ outcome }) => outcome === 'rejected')
      .map(({ rowNumber, reason }) => `${rowNumber}: ${reason}`),
    nextCase: applyImport(caseData, plan, buildEditContext()),
  };
}
