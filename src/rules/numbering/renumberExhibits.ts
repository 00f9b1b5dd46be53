import isEqual from 'fast-deep-equal';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { UserError } from '../../utils/errors';
import { upsertExhibits } from '../exhibits/exhibitEdits';
import { getNumberKey } from './exhibitNumbers';
import { findRecord } from '../records';
import { recordReusedNumbers, renumberDeletedExhibits } from '../withholding/deletedExhibits';
import { toWitnessFormValues } from '../witnesses/witnessEdits';
import {
  rewriteDesignationText,
  rewriteEventText,
  rewriteExhibitText,
  rewriteNoteText,
  rewriteStepText,
  rewriteWitnessText,
} from './recordText';
import { createMentionRewriter, type RewriteText } from './rewriteMentions';

export interface NumberChange {
  exhibitId: string;
  newNumber: ExhibitNumber;
}

/** Keeps the reference of each unchanged record and collection, so that storage does not rewrite it. */
function updateEach<Item>(records: Item[], getChanges: (record: Item) => Partial<Item>): Item[] {
  const nextRecords = records.map((record) => {
    const nextRecord = { ...record, ...getChanges(record) };
    return isEqual(nextRecord, record) ? record : nextRecord;
  });
  return nextRecords.every((record, index) => record === records[index]) ? records : nextRecords;
}

function rewriteCaseText(caseData: CaseData, rewriteText: RewriteText): CaseData {
  return {
    ...caseData,
    exhibits: updateEach(caseData.exhibits, (exhibit) => rewriteExhibitText(exhibit, rewriteText)),
    witnesses: updateEach(caseData.witnesses, (witness) => {
      const { outline, ...fields } = rewriteWitnessText(toWitnessFormValues(witness), rewriteText, caseData);
      return { ...fields, outline: outline.text, generatedOutline: outline.generatedText };
    }),
    clips: updateEach(caseData.clips, (clip) => rewriteNoteText(clip, rewriteText)),
    recordEntries: updateEach(caseData.recordEntries, (entry) => rewriteNoteText(entry, rewriteText)),
    designations: updateEach(caseData.designations, (designation) =>
      rewriteDesignationText(designation, rewriteText),
    ),
    events: updateEach(caseData.events, (event) => rewriteEventText(event, rewriteText)),
    steps: updateEach(caseData.steps, (step) => rewriteStepText(step, rewriteText)),
  };
}

function createCaseRewriter(caseData: CaseData, newNumbersById: ReadonlyMap<string, ExhibitNumber>) {
  const newExhibits = caseData.exhibits.map((exhibit) => ({
    ...exhibit,
    ...newNumbersById.get(exhibit.id),
    id: exhibit.id,
  }));
  const oldExhibits = [...caseData.exhibits, ...caseData.deletedExhibits];
  return createMentionRewriter({ ...caseData, exhibits: oldExhibits }, newExhibits);
}

function assertUniqueNumbers({ exhibits }: CaseData, newNumbersById: ReadonlyMap<string, ExhibitNumber>) {
  const usedKeys = new Set(exhibits.filter(({ id }) => !newNumbersById.has(id)).map(getNumberKey));
  for (const newNumber of newNumbersById.values()) {
    if (usedKeys.has(getNumberKey(newNumber))) throw new UserError(`${newNumber.label} is already used.`);
    usedKeys.add(getNumberKey(newNumber));
  }
}

function indexNewNumbers({ exhibits }: CaseData, changes: readonly NumberChange[]) {
  return new Map(
    changes
      .filter(({ exhibitId, newNumber }) => findRecord(exhibits, exhibitId)?.label !== newNumber.label)
      .map(({ exhibitId, newNumber }) => [exhibitId, newNumber]),
  );
}

/** Each distinct line of text that `changes` would rewrite. */
export function listRewrittenLines(
  caseData: CaseData,
  changes: readonly NumberChange[],
): { oldLine: string; newLine: string }[] {
  const rewriteText = createCaseRewriter(caseData, indexNewNumbers(caseData, changes));
  const newLinesByOldLine = new Map<string, string>();
  rewriteCaseText(caseData, (text, options) => {
    const newLines = rewriteText(text, options).split('\n');
    text.split('\n').forEach((oldLine, index) => {
      const newLine = newLines[index] ?? '';
      if (newLine !== oldLine) newLinesByOldLine.set(oldLine, newLine);
    });
    return text;
  });
  return Array.from(newLinesByOldLine, ([oldLine, newLine]) => ({ oldLine, newLine }));
}

function removePadding(label: string): string {
  return label.replace(/-0+/, '-');
}

/** Changes the numbers, keeps each old one in `formerLabels`, and rewrites the numbers typed in text. */
export function renumberExhibits(
  caseData: CaseData,
  changes: readonly NumberChange[],
  context: EditContext,
): CaseData {
  const newNumbersById = indexNewNumbers(caseData, changes);
  if (newNumbersById.size === 0) return caseData;
  assertUniqueNumbers(caseData, newNumbersById);

  const recordedCase = recordReusedNumbers(caseData, [...newNumbersById.values()]);
  const rewrittenCase = rewriteCaseText(recordedCase, createCaseRewriter(caseData, newNumbersById));
  const renumberedExhibits = rewrittenCase.exhibits.flatMap((exhibit) => {
    const newNumber = newNumbersById.get(exhibit.id);
    if (!newNumber) return [];
    const { prefix, number, suffix, label } = newNumber;
    const formerLabels = [...new Set([...exhibit.formerLabels, exhibit.label])].filter(
      (formerLabel) => removePadding(formerLabel) !== removePadding(label),
    );
    return { ...exhibit, prefix, number, suffix, label, formerLabels };
  });
  const deletedExhibits = renumberDeletedExhibits(recordedCase, newNumbersById);
  return upsertExhibits({ ...rewrittenCase, deletedExhibits }, renumberedExhibits, context);
}
