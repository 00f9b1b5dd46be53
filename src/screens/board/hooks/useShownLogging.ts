import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { logExhibitShown } from '../../../rules/presenting/board';
import { listShownExhibits } from '../../../rules/presenting/publicContent';
import { getOpenCourtDay } from '../../../rules/trial/recordEntries';
import { useBoardState } from '../../../stores/board/boardStore';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';

/** During a court day, logs Shown for each exhibit that the courtroom can see. */
export function useShownLogging(onError: (message: string) => void): void {
  const { editCase } = useCaseEdits();
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const isCourtDayOpen = useCaseData((caseData) => getOpenCourtDay(caseData) !== undefined);
  const shownExhibits = useBoardState(useShallow((state) => listShownExhibits(exhibits, state)));
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isCourtDayOpen) return;
    for (const { id, label } of shownExhibits) {
      editCase({
        label: `Logged ${label} as Shown`,
        rule: (caseData, context) => logExhibitShown(caseData, id, context),
      }).catch(() => reportError(`Couldn’t save ${label} to the record. Log it later.`));
    }
  }, [isCourtDayOpen, shownExhibits, editCase]);
}
