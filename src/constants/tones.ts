import type { ExhibitStatus } from '../types/exhibit';
import type { RecordEntry } from '../types/trialRecord';
import type { Witness } from '../types/witness';
import type { Tone } from './palette';

export const EXHIBIT_STATUS_TONES: Record<ExhibitStatus, Tone> = {
  draft: 'neutral',
  needsFoundation: 'warning',
  ready: 'success',
  admitted: 'info',
  excluded: 'danger',
  withdrawn: 'neutral',
};

export const PREP_STATUS_TONES: Record<Witness['prepStatus'], Tone> = {
  notStarted: 'neutral',
  inProgress: 'warning',
  ready: 'success',
};

const ISSUE_TONES: Tone[] = ['info', 'warning', 'success', 'danger', 'teal', 'confidential'];

/** An issue's colour follows its index in the case's issue list. */
export function getIssueTone(issueIndex: number): Tone {
  return ISSUE_TONES[issueIndex % ISSUE_TONES.length] ?? 'neutral';
}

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
