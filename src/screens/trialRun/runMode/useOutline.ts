import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../../components/DeviceContext';
import { parseOutlineLines, type OutlineLine } from '../../../rules/trial/outlineLines';
import {
  findNextLine,
  findPositionIndex,
  getOutlineProgress,
  getTickKeys,
  matchesLine,
  setPositionKeys,
  toggleOutlineTick,
} from '../../../rules/trial/outlineProgress';
import { getExaminationOutline } from '../../../rules/witnesses/outline';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { TrialStep } from '../../../types/trialStep';

const POSITION_SAVE_DELAY_MS = 300;

/** The outline of a step's witness, with its stored ticks and scroll position. It is empty with no witness. */
export function useOutline(step: TrialStep) {
  const { id: stepId, witnessId } = step;
  const { positionKeys } = getOutlineProgress(step);
  const { playHapticFeedback } = useDevice();
  const { tryEditCase } = useCaseEdits();
  const issues = useCaseData((caseData) => caseData.issues);
  const outline = useCaseData((caseData) => getExaminationOutline(caseData, witnessId));
  const tickKeys = useCaseData((caseData) => getTickKeys(caseData.steps, witnessId));
  const lines = useMemo(
    () =>
      parseOutlineLines(
        outline,
        issues.map(({ code }) => code),
      ),
    [outline, issues],
  );
  const nextLine = useMemo(() => findNextLine(lines, tickKeys), [lines, tickKeys]);
  const [initialIndex] = useState(() => findPositionIndex(lines, positionKeys, tickKeys));
  const [visibleKeys, setVisibleKeys] = useState(positionKeys);
  const isPositionStored = visibleKeys[0] === positionKeys[0];

  useEffect(() => {
    if (isPositionStored) return;
    const savePosition = () =>
      tryEditCase({
        label: 'Scrolled the outline',
        isBookkeeping: true,
        rule: (caseData) => setPositionKeys(caseData, stepId, visibleKeys),
      });
    const timeout = setTimeout(savePosition, POSITION_SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isPositionStored, visibleKeys, stepId, tryEditCase]);

  const toggleTick = useCallback(
    (line: OutlineLine) => {
      if (witnessId === null) return;
      playHapticFeedback();
      void tryEditCase({
        label: 'Changed an outline tick',
        rule: (caseData) => toggleOutlineTick(caseData, witnessId, line),
      });
    },
    [witnessId, playHapticFeedback, tryEditCase],
  );

  return {
    lines,
    nextLine,
    initialIndex,
    /** Undefined until the examination has begun. */
    resumeIndex: nextLine && tickKeys.length > 0 ? lines.indexOf(nextLine) : undefined,
    isTicked: (line: OutlineLine) => matchesLine(tickKeys, line),
    toggleTick,
    /** The first line stands for the top of the list, which includes the step's title and cue. */
    setFirstVisibleIndex: (index: number) => setVisibleKeys(index > 0 ? (lines[index]?.keys ?? []) : []),
  };
}
