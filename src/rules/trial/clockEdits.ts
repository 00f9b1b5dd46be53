import { minutesInHour } from 'date-fns/constants';
import { z } from 'zod';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { ChargedSide, ClockEntry, ClockSide } from '../../types/trialClock';
import { roundToMinutes } from '../../utils/durations';
import { ValidationError } from '../../utils/errors';
import { updateRecord } from '../records';
import { getBudgetMin, getRunningInterval, getUsedMs } from './clockTotals';
import { createIntegerField, parseFields } from './numberFields';
import { getCurrentStep } from './steps';

export interface DurationValues {
  hours: string;
  minutes: string;
}

export interface ClerkFigureValues extends DurationValues {
  basis: 'used' | 'left';
}

// Some courts count in minutes alone, so minutes can exceed an hour.
const durationSchema = z.object({
  hours: createIntegerField(0, 999, 'Hours must be 0–999.'),
  minutes: createIntegerField(0, 9999, 'Minutes must be 0–9999.'),
});

function parseDurationMin(values: DurationValues): number {
  const { hours, minutes } = parseFields(durationSchema, values);
  if (hours === null && minutes === null) throw new ValidationError({ hours: 'Enter hours or minutes.' });
  return (hours ?? 0) * minutesInHour + (minutes ?? 0);
}

function appendClockEntry(caseData: CaseData, entry: ClockEntry): CaseData {
  return { ...caseData, clockEntries: [...caseData.clockEntries, entry] };
}

export function stopClock(caseData: CaseData, endedAt: string): CaseData {
  const interval = getRunningInterval(caseData.clockEntries);
  return interval ? updateRecord(caseData, 'clockEntries', interval.id, { endedAt }) : caseData;
}

/** Charges `side` from now on, for the current step. */
export function startClock(caseData: CaseData, side: ChargedSide, context: EditContext): CaseData {
  return appendClockEntry(stopClock(caseData, context.now), {
    id: context.createId(),
    kind: 'interval',
    side,
    startedAt: context.now,
    endedAt: null,
    stepId: getCurrentStep(caseData.steps)?.id ?? null,
  });
}

export function setBudget(
  caseData: CaseData,
  side: ClockSide,
  values: DurationValues,
  { createId, now }: EditContext,
): CaseData {
  const minutes = parseDurationMin(values);
  if (minutes === getBudgetMin(caseData.clockEntries, side)) return caseData;
  return appendClockEntry(caseData, { id: createId(), kind: 'budget', side, minutes, loggedAt: now });
}

function parseClerkUsedMin(caseData: CaseData, side: ClockSide, values: ClerkFigureValues): number {
  const figureMin = parseDurationMin(values);
  if (values.basis === 'used') return figureMin;
  const budgetMin = getBudgetMin(caseData.clockEntries, side);
  if (budgetMin === null) throw new ValidationError({ basis: 'Set a budget first, or enter the time used.' });
  if (figureMin > budgetMin) throw new ValidationError({ hours: 'Time left can’t be more than the budget.' });
  return budgetMin - figureMin;
}

/** Logs the difference from the clerk's figure as an adjustment. The intervals stay as they ran. */
export function applyClerkFigure(
  caseData: CaseData,
  side: ClockSide,
  values: ClerkFigureValues,
  { createId, now }: EditContext,
): CaseData {
  const usedMin = roundToMinutes(getUsedMs(caseData.clockEntries, side, now));
  const minutes = parseClerkUsedMin(caseData, side, values) - usedMin;
  return appendClockEntry(caseData, { id: createId(), kind: 'adjustment', side, minutes, loggedAt: now });
}
