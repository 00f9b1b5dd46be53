import { matchFiles, type NamedFile } from '../../rules/attaching/matchFiles';
import {
  planAttachments,
  type AttachmentPlan,
  type AttachOptions,
} from '../../rules/attaching/planAttachments';
import type { CaseData } from '../../types/caseData';
import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import { useLatestPlan, type PlanResult } from '../importing/useLatestPlan';

interface AttachSettings {
  files: PickedFile[];
  barePrefix: string;
  options: AttachOptions;
}

export type FileMatches = PlanResult<AttachSettings, AttachmentPlan & { namedFiles: NamedFile[] }>;

/** Names are matched again only when the case or the prefix differs from `previous`, so a correction is instant. */
async function planFiles(
  caseData: CaseData,
  { files, barePrefix, options }: AttachSettings,
  reportProgress: ReportProgress,
  previous?: FileMatches,
): Promise<FileMatches['plan']> {
  const namedFiles =
    previous?.caseData === caseData && previous.settings.barePrefix === barePrefix
      ? previous.plan.namedFiles
      : await matchFiles(caseData, files, barePrefix, reportProgress);
  const plan = { ...planAttachments(caseData.exhibits, namedFiles, options), namedFiles };
  await reportProgress(1, 1);
  return plan;
}

export async function matchWithDefaults(
  caseData: CaseData,
  files: PickedFile[],
  reportProgress: ReportProgress,
): Promise<FileMatches> {
  const options = {
    assignments: new Map(),
    replacesFiles: false,
    createsExhibits: caseData.exhibits.length === 0,
  };
  const settings = { files, barePrefix: caseData.details.defaultPrefix, options };
  return { caseData, settings, plan: await planFiles(caseData, settings, reportProgress) };
}

export function useAttachmentPlan(caseData: CaseData, initialMatches: FileMatches) {
  const { plan, isCurrent, settings, changeSettings } = useLatestPlan(
    initialMatches,
    caseData,
    (nextSettings, reportProgress, previous) => planFiles(caseData, nextSettings, reportProgress, previous),
  );
  const { options, barePrefix } = settings;
  return {
    plan,
    isCurrent,
    options,
    changeOptions: (changes: Partial<AttachOptions>) =>
      changeSettings({ options: { ...options, ...changes } }),
    barePrefix,
    setBarePrefix: (prefix: string) => changeSettings({ barePrefix: prefix }),
    hasBareNumbers: plan.namedFiles.some(({ isBare }) => isBare),
  };
}
