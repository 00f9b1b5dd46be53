import { millisecondsInMinute } from 'date-fns/constants';
import type { CaseData } from '../../types/caseData';
import type { ChargedSide, ClockEntry, ClockInterval, ClockSide } from '../../types/trialClock';
import type { TrialStep } from '../../types/trialStep';
import { formatHoursAndMinutes, getElapsedMs, roundToMinutes } from '../../utils/durations';
import { findRecord } from '../records';
import { getStopwatchMs } from './stopwatch';

type ClockData = Pick<CaseData, 'clockEntries' | 'steps'>;

export interface SideTotals {
  budgetMin: number | null;
  usedMin: number;
  /** What the side's undone steps still need. */
  plannedMin: number;
}

export interface WitnessTime {
  id: string;
  name: string;
  plannedMin: number;
  actualMin: number;
}

export function getChargedSide(step: TrialStep): ChargedSide {
  return step.type === 'break' ? 'notCharged' : step.chargedSide;
}

export function getRunningInterval(clockEntries: readonly ClockEntry[]): ClockInterval | undefined {
  return clockEntries.findLast(
    (entry): entry is ClockInterval => entry.kind === 'interval' && entry.endedAt === null,
  );
}

function getIntervalMs({ startedAt, endedAt }: ClockInterval, now: string): number {
  return getElapsedMs(startedAt, endedAt ?? now);
}

export function getBudgetMin(clockEntries: readonly ClockEntry[], side: ClockSide): number | null {
  const entry = clockEntries.findLast((candidate) => candidate.kind === 'budget' && candidate.side === side);
  return entry?.kind === 'budget' ? entry.minutes : null;
}

/** Running time plus the clerk's adjustments. */
export function getUsedMs(clockEntries: readonly ClockEntry[], side: ChargedSide, now: string): number {
  let usedMs = 0;
  for (const entry of clockEntries) {
    if (entry.side !== side) continue;
    if (entry.kind === 'interval') usedMs += getIntervalMs(entry, now);
    if (entry.kind === 'adjustment') usedMs += entry.minutes * millisecondsInMinute;
  }
  return usedMs;
}

/** "6:10 left" or "0:05 over". Undefined when `side` has no budget. */
export function formatTimeLeft(
  clockEntries: readonly ClockEntry[],
  side: ClockSide,
  now: string,
): string | undefined {
  const budgetMin = getBudgetMin(clockEntries, side);
  if (budgetMin === null) return undefined;
  const leftMin = budgetMin - roundToMinutes(getUsedMs(clockEntries, side, now));
  return `${formatHoursAndMinutes(leftMin)} ${leftMin < 0 ? 'over' : 'left'}`;
}

function sumClockMsByStep(clockEntries: readonly ClockEntry[], sides: ChargedSide[], now: string) {
  const totals = new Map<string | null, number>();
  for (const entry of clockEntries) {
    if (entry.kind === 'interval' && sides.includes(entry.side)) {
      totals.set(entry.stepId, (totals.get(entry.stepId) ?? 0) + getIntervalMs(entry, now));
    }
  }
  return totals;
}

export function getSideTotals({ clockEntries, steps }: ClockData, side: ClockSide, now: string): SideTotals {
  const clockMsByStep = sumClockMsByStep(clockEntries, [side], now);
  let plannedMin = 0;
  for (const step of steps) {
    if (step.done || getChargedSide(step) !== side) continue;
    // Time already charged to a step in progress must not count as both used and planned.
    plannedMin += Math.max(0, step.plannedMin - roundToMinutes(clockMsByStep.get(step.id) ?? 0));
  }
  return {
    budgetMin: getBudgetMin(clockEntries, side),
    usedMin: Math.max(0, roundToMinutes(getUsedMs(clockEntries, side, now))),
    plannedMin,
  };
}

export function isOverBudget({ budgetMin, usedMin, plannedMin }: SideTotals): boolean {
  return budgetMin !== null && usedMin + plannedMin > budgetMin;
}

/** "6:10 left, 7:25 planned, over by 1:15" */
export function formatClockHeadline({ budgetMin, usedMin, plannedMin }: SideTotals): string {
  const planned = `${formatHoursAndMinutes(plannedMin)} planned`;
  if (budgetMin === null) return `${formatHoursAndMinutes(usedMin)} used, ${planned}`;
  const left = `${formatHoursAndMinutes(Math.max(0, budgetMin - usedMin))} left`;
  const spareMin = budgetMin - usedMin - plannedMin;
  const difference = formatHoursAndMinutes(spareMin);
  return `${left}, ${planned}, ${spareMin < 0 ? `over by ${difference}` : `${difference} to spare`}`;
}

/** In order of appearance. A step's actual time is its stopwatch's or, if that was not used, the clock's. */
export function listWitnessTimes(
  { clockEntries, steps, witnesses }: ClockData & Pick<CaseData, 'witnesses'>,
  now: string,
): WitnessTime[] {
  const clockMsByStep = sumClockMsByStep(clockEntries, ['us', 'them'], now);
  const times = new Map<string, WitnessTime>();
  for (const step of steps) {
    const witness = findRecord(witnesses, step.witnessId);
    if (!witness) continue;
    const time = times.get(witness.id) ?? { id: witness.id, name: witness.name, plannedMin: 0, actualMin: 0 };
    time.plannedMin += step.plannedMin;
    time.actualMin += roundToMinutes(getStopwatchMs(step, now) || (clockMsByStep.get(step.id) ?? 0));
    times.set(witness.id, time);
  }
  return [...times.values()];
}
