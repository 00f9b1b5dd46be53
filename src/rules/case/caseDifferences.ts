import isEqual from 'fast-deep-equal';
import { COLLECTION_NAMES, type CaseData, type CaseRecord, type CollectionName } from '../../types/caseData';
import type { ReportProgress } from '../../types/progress';
import { getStageProgress, mapWithProgress } from '../../utils/progress';
import { formatCite } from '../cites/cites';
import { indexById } from '../records';

const MAX_LISTED_NAMES = 6;

const COLLECTION_TITLES: Record<CollectionName, string> = {
  issues: 'Issues',
  numberSeries: 'Numbering styles',
  exhibits: 'Exhibits',
  witnesses: 'Witnesses',
  clips: 'Clips',
  transcripts: 'Transcripts',
  designations: 'Designations',
  events: 'Timeline events',
  steps: 'Trial run steps',
  boardItems: 'Courtroom Board items',
  recordEntries: 'Entries in the record',
  courtDays: 'Court days',
  clockEntries: 'Clock entries',
  paperLayouts: 'Column choices',
  deletedExhibits: 'Deleted confidential exhibits',
};

export interface CaseDifference {
  key: string;
  title: string;
  /** "2 only on this device: PX-4, PX-5" */
  lines: string[];
}

function getRecordName(record: CaseRecord): string | null {
  if ('code' in record) return record.code;
  if ('formerLabels' in record) return record.label;
  if ('source' in record && 'startPage' in record) return formatCite(record.source, record);
  if ('name' in record) return record.name;
  return 'title' in record ? record.title : null;
}

function describeRecords(records: readonly CaseRecord[], state: string): string[] {
  if (records.length === 0) return [];
  const names = records.slice(0, MAX_LISTED_NAMES).flatMap((record) => getRecordName(record) ?? []);
  if (names.length === 0) return [`${records.length} ${state}`];
  const remainder = records.length > names.length ? ` and ${records.length - names.length} more` : '';
  return [`${records.length} ${state}: ${names.join(', ')}${remainder}`];
}

async function compareRecords(
  deviceRecords: readonly CaseRecord[],
  backupRecords: readonly CaseRecord[],
  reportProgress: ReportProgress,
): Promise<string[]> {
  const deviceIndex = indexById(deviceRecords);
  const backupIndex = indexById(backupRecords);
  const sharedOnDevice = deviceRecords.filter(({ id }) => backupIndex.has(id));
  const sharedInBackup = backupRecords.filter(({ id }) => deviceIndex.has(id));
  const onlyOnDevice = deviceRecords.filter(({ id }) => !backupIndex.has(id));
  const onlyInBackup = backupRecords.filter(({ id }) => !deviceIndex.has(id));
  const equalFlags = await mapWithProgress(
    sharedOnDevice,
    (record) => isEqual(record, backupIndex.get(record.id)),
    reportProgress,
  );
  const changed = sharedOnDevice.filter((_record, index) => !equalFlags[index]);
  const isReordered = sharedOnDevice.some(({ id }, index) => id !== sharedInBackup[index]?.id);
  return [
    ...describeRecords(onlyOnDevice, 'only on this device'),
    ...describeRecords(onlyInBackup, 'only in the backup'),
    ...describeRecords(changed, 'changed'),
    ...(isReordered ? ['In a different order'] : []),
  ];
}

/** Timestamps alone are no difference. */
function compareDetails(deviceCase: CaseData, backupCase: CaseData): string[] {
  const timestamps = { createdAt: null, updatedAt: null, lastBackupAt: null };
  return isEqual({ ...deviceCase.details, ...timestamps }, { ...backupCase.details, ...timestamps })
    ? []
    : ['Changed'];
}

export async function listCaseDifferences(
  deviceCase: CaseData,
  backupCase: CaseData,
  reportProgress: ReportProgress,
): Promise<CaseDifference[]> {
  const differences = [
    { key: 'details', title: 'Case details', lines: compareDetails(deviceCase, backupCase) },
  ];
  for (const [nameIndex, name] of COLLECTION_NAMES.entries()) {
    const reportStageProgress = getStageProgress(reportProgress, nameIndex, COLLECTION_NAMES.length);
    const lines = await compareRecords(deviceCase[name], backupCase[name], reportStageProgress);
    differences.push({ key: name, title: COLLECTION_TITLES[name], lines });
  }
  return differences.filter(({ lines }) => lines.length > 0);
}
