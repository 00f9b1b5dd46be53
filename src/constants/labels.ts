import type { Exhibit, ExhibitStatus, OfferingParty } from '../types/exhibit';
import type { Confidentiality, Party } from '../types/fields';
import type { ChargedSide, ClockSide } from '../types/trialClock';
import type { RecordEntry } from '../types/trialRecord';
import type { TrialStep } from '../types/trialStep';
import type { Witness } from '../types/witness';

export const DISCLAIMER = 'Productivity tool — not legal advice.';

export const EXHIBIT_STATUS_LABELS: Record<ExhibitStatus, string> = {
  draft: 'Draft',
  needsFoundation: 'Needs Foundation',
  ready: 'Ready',
  admitted: 'Admitted',
  excluded: 'Excluded',
  withdrawn: 'Withdrawn',
};

export const CONFIDENTIALITY_LABELS: Record<Confidentiality, string> = {
  none: 'None',
  confidential: 'Confidential',
  attorneysEyesOnly: "Attorneys' Eyes Only",
};

export const PARTY_LABELS: Record<Party, string> = { plaintiff: 'Plaintiff', defendant: 'Defendant' };

export const OFFERING_PARTY_LABELS: Record<OfferingParty, string> = {
  ...PARTY_LABELS,
  joint: 'Joint',
};

export const PLANNED_USE_LABELS: Record<NonNullable<Exhibit['plannedUse']>, string> = {
  expect: 'Expect to offer',
  may: 'May offer',
  impeachmentOnly: 'Impeachment only',
};

export const WITNESS_SIDE_LABELS: Record<Witness['side'], string> = {
  ours: 'Ours',
  opposing: 'Opposing',
  neutral: 'Neutral',
};

export const EXAM_TYPE_LABELS: Record<Witness['examType'], string> = { direct: 'Direct', cross: 'Cross' };

export const PREP_STATUS_LABELS: Record<Witness['prepStatus'], string> = {
  notStarted: 'Not Started',
  inProgress: 'In Progress',
  ready: 'Ready',
};

export const CALL_PLAN_LABELS: Record<NonNullable<Witness['callPlan']>, string> = {
  will: 'Will call',
  may: 'May call',
};

export const APPEARANCE_LABELS: Record<NonNullable<Witness['appearance']>, string> = {
  live: 'Live',
  deposition: 'By deposition',
};

export const STEP_TYPE_LABELS: Record<TrialStep['type'], string> = {
  opening: 'Opening',
  witness: 'Witness',
  exhibit: 'Exhibit',
  argument: 'Argument',
  break: 'Break',
  other: 'Other',
};

export const RECORD_ENTRY_LABELS: Record<RecordEntry['kind'], string> = {
  shown: 'Shown',
  offered: 'Offered',
  admitted: 'Admitted',
  admittedLimited: 'Admitted for a limited purpose',
  reserved: 'Reserved',
  excluded: 'Excluded',
  withdrawn: 'Withdrawn',
  reopened: 'Ruling cleared',
};

export const SHORT_ENTRY_LABELS = { ...RECORD_ENTRY_LABELS, admittedLimited: 'Admitted, limited' };

export const CLOCK_SIDE_LABELS: Record<ClockSide, string> = { us: 'Us', them: 'Them' };

export const CHARGED_SIDE_LABELS: Record<ChargedSide, string> = {
  ...CLOCK_SIDE_LABELS,
  notCharged: 'Not charged',
};
