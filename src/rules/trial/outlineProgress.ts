import type { CaseData } from '../../types/caseData';
import type { OutlineProgress, TrialStep } from '../../types/trialStep';
import type { OutlineLine } from './outlineLines';

const EMPTY_PROGRESS: OutlineProgress = { tickKeys: [], positionKeys: [] };

/** The steps of one witness share their progress, so an examination resumes after a break. */
export function getOutlineProgress(steps: readonly TrialStep[], witnessId: string | null): OutlineProgress {
  const step = steps.find((candidate) => candidate.witnessId === witnessId && candidate.outlineProgress);
  return step?.outlineProgress ?? EMPTY_PROGRESS;
}

export function updateOutlineProgress(
  caseData: CaseData,
  witnessId: string,
  changes: Partial<OutlineProgress>,
): CaseData {
  const outlineProgress = { ...getOutlineProgress(caseData.steps, witnessId), ...changes };
  const steps = caseData.steps.map((step) =>
    step.witnessId === witnessId ? { ...step, outlineProgress } : step,
  );
  return { ...caseData, steps };
}

export function matchesLine(keys: readonly string[], line: OutlineLine): boolean {
  return line.keys.some((key) => keys.includes(key));
}

export function toggleOutlineTick(caseData: CaseData, witnessId: string, line: OutlineLine): CaseData {
  const { tickKeys } = getOutlineProgress(caseData.steps, witnessId);
  return updateOutlineProgress(caseData, witnessId, {
    tickKeys: matchesLine(tickKeys, line)
      ? tickKeys.filter((key) => !line.keys.includes(key))
      : [...tickKeys, ...line.keys],
  });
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
  { tickKeys, positionKeys }: OutlineProgress,
): number | undefined {
  if (positionKeys.length === 0) return undefined;
  const line =
    lines.find((candidate) => matchesLine(positionKeys, candidate)) ?? findNextLine(lines, tickKeys);
  return line && lines.indexOf(line);
}
