export const MAX_LIST_BYTES = 25 * 1024 * 1024;
export const MAX_LIST_ROWS = 20_000;
export const MAX_LIST_COLUMNS = 300;

export const LIST_FIELD_LABELS = {
  number: 'Exhibit number',
  title: 'Title',
  description: 'Description',
  date: 'Document date',
  batesStart: 'Bates start or range',
  batesEnd: 'Bates end',
  status: 'Status',
  confidentiality: 'Confidentiality',
  source: 'Source',
  custodian: 'Custodian',
  issueIds: 'Issues',
  authNotes: 'Authentication notes',
  foundationNotes: 'Foundation notes',
  depositionNumbers: 'Deposition exhibit numbers',
  neutralDescription: 'Neutral description',
  offeringParty: 'Offering party',
  plannedUse: 'Expect, may or impeachment',
  sponsorWitnessId: 'Sponsoring witness',
  servedObjection: 'Served objection',
  rulingDate: 'Date offered or ruled on',
  plaintiffNumber: 'Plaintiff’s number',
  defendantNumber: 'Defendant’s number',
  jointNumber: 'Joint number',
  prefix: 'Number prefix',
} as const;

export const NUMBER_FIELDS = ['number', 'jointNumber', 'plaintiffNumber', 'defendantNumber'] as const;

export const MANIFEST_HEADINGS = [
  'Number',
  'Title',
  'Status',
  'Confidentiality',
  'BatesStart',
  'BatesEnd',
  'Source',
  'Custodian',
  'Issues',
];
