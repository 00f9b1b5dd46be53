import type { ChargedSide, ClockSide } from '../types/trialClock';
import type { RecordEntry } from '../types/trialRecord';
import { RECORD_ENTRY_LABELS } from './labels';
import type { Tone } from './palette';

export const CLOCK_SIDE_LABELS: Record<ClockSide, string> = { us: 'Us', them: 'Them' };

export const CHARGED_SIDE_LABELS: Record<ChargedSide, string> = {
  ...CLOCK_SIDE_LABELS,
  notCharged: 'Not charged',
};

export const RECORD_ENTRY_TONES: Record<RecordEntry['kind'], Tone> = {
  shown: 'teal',
  offered: 'warning',
  admitted: 'info',
  admittedLimited: 'info',
  reserved: 'warning',
  excluded: 'danger',
  withdrawn: 'neutral',
  reopened: 'neutral',
};

export const SHORT_ENTRY_LABELS = { ...RECORD_ENTRY_LABELS, admittedLimited: 'Admitted, limited' };
