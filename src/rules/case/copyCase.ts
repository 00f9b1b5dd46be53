import { COLLECTION_NAMES, type CaseData, type CaseRecord } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { ReportProgress } from '../../types/progress';
import { getStageProgress, mapWithProgress, scaleProgress } from '../../utils/progress';

/** The part of the progress bar that creating the ids takes. */
const ID_FRACTION = 0.2;

/** Resolves to a deep copy in which `replaceValue`, a `JSON.stringify` replacer, has mapped every value. */
export async function replaceCaseValues(
  caseData: CaseData,
  replaceValue: (key: string, value: unknown) => unknown,
  reportProgress: ReportProgress,
): Promise<CaseData> {
  const copyValue = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value, replaceValue));
  const copy = { ...caseData, details: copyValue(caseData.details) };
  for (const [nameIndex, name] of COLLECTION_NAMES.entries()) {
    const records: CaseRecord[] = caseData[name];
    const reportStageProgress = getStageProgress(reportProgress, nameIndex, COLLECTION_NAMES.length);
    Object.assign(copy, { [name]: await mapWithProgress(records, copyValue, reportStageProgress) });
  }
  return copy;
}

/** Resolves to a copy with a new id for the case and for every record, and with every link remapped. */
export async function copyCase(
  caseData: CaseData,
  name: string,
  context: EditContext,
  reportProgress: ReportProgress,
): Promise<CaseData> {
  const newIds = new Map<unknown, string>(
    await mapWithProgress(
      COLLECTION_NAMES.flatMap((collectionName): CaseRecord[] => caseData[collectionName]),
      ({ id }) => [id, context.createId()] as const,
      scaleProgress(reportProgress, 0, ID_FRACTION),
    ),
  );
  const copy = await replaceCaseValues(
    caseData,
    (_key, value) => newIds.get(value) ?? value,
    scaleProgress(reportProgress, ID_FRACTION, 1),
  );
  const timestamps = { createdAt: context.now, updatedAt: context.now, lastBackupAt: null };
  return { ...copy, details: { ...copy.details, ...timestamps, id: context.createId(), name } };
}
