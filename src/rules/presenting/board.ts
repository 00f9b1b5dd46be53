import { BOARD_ITEM_DEFAULTS } from '../../types/boardItem';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { Exhibit } from '../../types/exhibit';
import { isActiveExhibit } from '../exhibits/exhibitStatus';
import { upsertRecords } from '../links';
import { createRecordEntry, getOpenCourtDay, logRecordEntry } from '../trial/recordEntries';
import { findRecord, findRecords } from '../records';

type BoardData = Pick<CaseData, 'boardItems' | 'exhibits'>;

/** Appends the exhibits that are not yet on the board, in the order of `exhibitIds`. */
export function addBoardItems(
  caseData: CaseData,
  exhibitIds: readonly string[],
  context: EditContext,
): CaseData {
  const existingIds = new Set(caseData.boardItems.map(({ exhibitId }) => exhibitId));
  const newItems = findRecords(caseData.exhibits, [...new Set(exhibitIds)])
    .filter(({ id }) => !existingIds.has(id))
    .map(({ id }) => ({ ...BOARD_ITEM_DEFAULTS, id: context.createId(), exhibitId: id }));
  return upsertRecords(caseData, 'boardItems', newItems);
}

/** The exhibits that a swipe can reach, in board order. */
export function listBoardExhibits({ boardItems, exhibits }: BoardData): Exhibit[] {
  return boardItems.flatMap(({ exhibitId }) => findRecord(exhibits, exhibitId) ?? []).filter(isActiveExhibit);
}

export function isOnBoard({ boardItems }: Pick<CaseData, 'boardItems'>, exhibitId: string): boolean {
  return boardItems.some((item) => item.exhibitId === exhibitId);
}

/** Skips Excluded and Withdrawn exhibits. A null `exhibitId` precedes the first item. */
export function findAdjacentBoardExhibit(
  { boardItems, exhibits }: BoardData,
  exhibitId: string | null,
  offset: 1 | -1,
): Exhibit | undefined {
  const startIndex = boardItems.findIndex((item) => item.exhibitId === exhibitId);
  for (let index = startIndex + offset; index >= 0 && index < boardItems.length; index += offset) {
    const exhibit = findRecord(exhibits, boardItems[index]?.exhibitId);
    if (exhibit && isActiveExhibit(exhibit)) return exhibit;
  }
  return undefined;
}

/** Logs Shown once for each exhibit, court day and witness. Outside a court day it logs nothing. */
export function logExhibitShown(caseData: CaseData, exhibitId: string, context: EditContext): CaseData {
  if (!getOpenCourtDay(caseData)) return caseData;
  const newEntry = { exhibitId, kind: 'shown' } as const;
  const { trialDay, witnessId } = createRecordEntry(caseData, newEntry, context);
  const isLogged = caseData.recordEntries.some(
    (entry) =>
      entry.exhibitId === exhibitId &&
      entry.kind === 'shown' &&
      entry.trialDay === trialDay &&
      entry.witnessId === witnessId,
  );
  return isLogged ? caseData : logRecordEntry(caseData, newEntry, context);
}
