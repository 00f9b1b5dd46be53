import type { CaseData } from '../../types/caseData';
import type { OutlineProgress, TrialStep } from '../../types/trialStep';
import { findRecord, updateRecord } from '../records';
import type { OutlineLine } from './outlineLines';

const EMPTY_PROGRESS: OutlineProgress = { tickKeys: [], positionKeys: [] };

export function getOutlineProgress(step: TrialStep | undefined): OutlineProgress {
  return step?.outlineProgress ?? EMPTY_PROGRESS;
}

/** The steps of one witness share their ticks, so an examination resumes after a break. */
export function getTickKeys(steps: readonly TrialStep[], witnessId: string | null): string[] {
  const tickedStep = steps.find(
    (step) => step.witnessId === witnessId && getOutlineProgress(step).tickKeys.length > 0,
  );
  return getOutlineProgress(tickedStep).tickKeys;
}

export function setTickKeys(caseData: CaseData, witnessId: string, tickKeys: string[]): CaseData {
  const steps = caseData.steps.map((step) =>
    step.witnessId === witnessId
      ? { ...step, outlineProgress: { ...getOutlineProgress(step), tickKeys } }
      : step,
  );
  return { ...caseData, steps };
}

/** Each step has its own position, so that a new step opens on its title and cue. */
export function setPositionKeys(caseData: CaseData, stepId: string, positionKeys: string[]): CaseData {
  const outlineProgress = { ...getOutlineProgress(findRecord(caseData.steps, stepId)), positionKeys };
  return updateRecord(caseData, 'steps', stepId, { outlineProgress });
}

export function matchesLine(keys: readonly string[], line: OutlineLine): boolean {
  return line.keys.some((key) => keys.includes(key));
}

export function toggleOutlineTick(caseData: CaseData, witnessId: string, line: OutlineLine): CaseData {
  const tickKeys = getTickKeys(caseData.steps, witnessId);
  const otherKeys = tickKeys.filter((key) => !line.keys.includes(key));
  return setTickKeys(
    caseData,
    witnessId,
    matchesLine(tickKeys, line) ? otherKeys : [...otherKeys, ...line.keys],
  );
}

/** The first unticked line after the most recent tick. */
export function findNextLine(
  lines: readonly OutlineLine[],
  tickKeys: readonly string[],
): OutlineLine | undefined {
  const lastTickKeys = tickKeys.slice(-1);
  const lastTickIndex = lines.findIndex((line) => matchesLine(lastTickKeys, line));
  return lines.slice(lastTickIndex + 1).find((line) => !line.isHeading && !matchesLine(tickKeys, line));
}

/** The line to scroll to, or undefined for the top. If the stored line was edited, the next line stands in. */
export function findPositionIndex(
  lines: readonly OutlineLine[],
  positionKeys: readonly string[],
  tickKeys: readonly string[],
): number | undefined {
  if (positionKeys.length === 0) return undefined;
  const line =
    lines.find((candidate) => matchesLine(positionKeys, candidate)) ?? findNextLine(lines, tickKeys);
  return line && lines.indexOf(line);
}
