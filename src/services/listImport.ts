import { getDefaultImportOptions, planImport } from '../rules/importing/planImport';
import type { CaseData } from '../types/caseData';
import type { Device } from '../types/device';
import type { PickedFile } from '../types/files';
import type { ReportProgress } from '../types/progress';
import { scaleProgress, waitCancellably } from '../utils/progress';
import { yieldToUi } from '../utils/yieldToUi';
import { createEditContext } from './editContext';

/** The part of the progress bar that reading takes. Planning takes the rest. */
const READ_FRACTION = 0.5;

const loadListReader = () => import('../readers/exhibitList/readExhibitList');

/** Loads the libraries while the user looks for the file. After a failure, `previewList` tries again. */
export async function preloadListReader(): Promise<void> {
  await yieldToUi();
  await Promise.allSettled([loadListReader(), import('../utils/zipLibrary')]);
}

/** Reads a file or pasted text, and plans the import of its likeliest table with the default options. */
export async function previewList(
  device: Device,
  caseData: CaseData,
  source: PickedFile | string,
  reportProgress: ReportProgress,
) {
  const { readExhibitList } = await waitCancellably(loadListReader(), () => reportProgress(0, 1));
  const tables = await readExhibitList(source, scaleProgress(reportProgress, 0, READ_FRACTION));
  const [table] = tables;
  const options = getDefaultImportOptions(caseData);
  const reportPlanProgress = scaleProgress(reportProgress, READ_FRACTION, 1);
  const plan = await planImport(caseData, table, options, createEditContext(device), reportPlanProgress);
  return { tables, caseData, settings: { table, options }, plan };
}

export type ListPreview = Awaited<ReturnType<typeof previewList>>;
