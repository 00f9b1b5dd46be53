import isEqual from 'fast-deep-equal';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { UserError } from '../../utils/errors';
import { upsertExhibits } from '../exhibits/exhibitEdits';
import { getNumberKey } from './exhibitNumbers';
import { findRecord, findRecords } from '../records';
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

/** Testimony and deposition exhibit numbers are part of the record, so they are never rewritten. */
function rewriteCaseText(caseData: CaseData, rewriteText: RewriteText): CaseData {
  const rewriteWording = (text: string) => rewriteText(text, { requiresPrefix: true });
  const exhibits = updateEach(caseData.exhibits, (exhibit) => ({
    title: rewriteWording(exhibit.title),
    description: rewriteWording(exhibit.description),
    source: rewriteWording(exhibit.source),
    neutralDescription: rewriteWording(exhibit.neutralDescription),
    servedObjection: rewriteWording(exhibit.servedObjection),
    authNotes: rewriteText(exhibit.authNotes),
    foundationNotes: rewriteText(exhibit.foundationNotes),
    objectionResponses: exhibit.objectionResponses.map(({ objection, response }) => ({
      objection: rewriteText(objection),
      response: rewriteText(response),
    })),
    custodyEntries: exhibit.custodyEntries.map((entry) => ({ ...entry, note: rewriteText(entry.note) })),
    flag: { ...exhibit.flag, text: rewriteText(exhibit.flag.text) },
  }));

  const witnesses = updateEach(caseData.witnesses, (witness) => {
    const sourceIds = [...new Set([...witness.outlineSourceIds, ...witness.clipIds, ...witness.exhibitIds])];
    const quotations = [
      ...findRecords(caseData.clips, sourceIds).map(({ text }) => text),
      ...findRecords(exhibits, sourceIds)
        .filter(({ id, title }) => title === findRecord(caseData.exhibits, id)?.title)
        .map(({ title }) => title),
    ];
    return {
      notes: rewriteText(witness.notes, { quotations }),
      flag: { ...witness.flag, text: rewriteText(witness.flag.text) },
      outline: rewriteText(witness.outline, { quotations }),
      generatedOutline: rewriteText(witness.generatedOutline, { quotations }),
    };
  });

  return {
    ...caseData,
    exhibits,
    witnesses,
    clips: updateEach(caseData.clips, ({ note }) => ({ note: rewriteText(note) })),
    recordEntries: updateEach(caseData.recordEntries, ({ note }) => ({ note: rewriteText(note) })),
    designations: updateEach(caseData.designations, ({ objection, response }) => ({
      objection: rewriteWording(objection),
      response: rewriteWording(response),
    })),
    events: updateEach(caseData.events, ({ title, description }) => ({
      title: rewriteText(title),
      description: rewriteText(description),
    })),
    steps: updateEach(caseData.steps, ({ title, hotCue }) => ({
      title: rewriteText(title),
      hotCue: rewriteText(hotCue),
    })),
  };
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
  const rewriteText = createMentionRewriter(caseData, indexNewNumbers(caseData, changes));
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

  const rewrittenCase = rewriteCaseText(caseData, createMentionRewriter(caseData, newNumbersById));
  const renumberedExhibits = rewrittenCase.exhibits.flatMap((exhibit) => {
    const newNumber = newNumbersById.get(exhibit.id);
    if (!newNumber) return [];
    const { prefix, number, suffix, label } = newNumber;
    const formerLabels = [...new Set([...exhibit.formerLabels, exhibit.label])].filter(
      (formerLabel) => removePadding(formerLabel) !== removePadding(label),
    );
    return { ...exhibit, prefix, number, suffix, label, formerLabels };
  });
  return upsertExhibits(rewrittenCase, renumberedExhibits, context);
}
