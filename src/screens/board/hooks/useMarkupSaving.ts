import { useMemo } from 'react';
import { getSavedMarks, hasSameDrawing, saveMarkup } from '../../../rules/presenting/markup';
import { findRecords } from '../../../rules/records';
import { useBoardState } from '../../../stores/board/boardStore';
import { useWholeCase } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { EditRule } from '../../../types/edit';
import type { Exhibit } from '../../../types/exhibit';
import { getUserMessage } from '../../../utils/errors';

export function useMarkupSaving(onError: (message: string) => void) {
  const { editCase } = useCaseEdits();
  const { exhibits, boardItems } = useWholeCase();
  const markupHistories = useBoardState((state) => state.markupHistories);

  const unsavedExhibits = useMemo(
    () =>
      findRecords(exhibits, Object.keys(markupHistories)).filter(
        (exhibit) =>
          !hasSameDrawing(
            markupHistories[exhibit.id]?.at(-1)?.marks ?? [],
            getSavedMarks(boardItems, exhibit),
          ),
      ),
    [exhibits, boardItems, markupHistories],
  );

  /** Reports a failure through `onError` and resolves to false. */
  async function saveExhibitMarkup(markedExhibits: readonly Exhibit[]): Promise<boolean> {
    const rule: EditRule = (caseData, context) =>
      markedExhibits.reduce((next, { id }) => {
        const markup = markupHistories[id]?.at(-1);
        return markup ? saveMarkup(next, id, markup, context) : next;
      }, caseData);
    try {
      await editCase({ label: 'Saved mark-up', rule });
      return true;
    } catch (error) {
      onError(getUserMessage(error, 'Couldn’t save the mark-up. The device may be out of space.'));
      return false;
    }
  }

  return { unsavedExhibits, saveExhibitMarkup };
}
