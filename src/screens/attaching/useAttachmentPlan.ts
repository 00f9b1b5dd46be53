import { useMemo, useState } from 'react';
import { matchFiles, type NamedFile } from '../../rules/attaching/matchFiles';
import { planAttachments, type AttachOptions } from '../../rules/attaching/planAttachments';
import type { CaseData } from '../../types/caseData';
import type { PickedFile } from '../../types/files';
import { useLatestPlan, type PlanResult } from '../importing/useLatestPlan';

export type FileMatches = PlanResult<{ files: PickedFile[]; barePrefix: string }, NamedFile[]>;

/** Names are matched again only when the case or the prefix changes, so that a correction is instant. */
export function useAttachmentPlan(caseData: CaseData, initialMatches: FileMatches) {
  const {
    plan: namedFiles,
    isCurrent,
    settings,
    changeSettings,
  } = useLatestPlan(initialMatches, caseData, ({ files, barePrefix }, reportProgress) =>
    matchFiles(caseData, files, barePrefix, reportProgress),
  );
  const [options, setOptions] = useState<AttachOptions>({
    assignments: new Map(),
    replacesFiles: false,
    createsExhibits: caseData.exhibits.length === 0,
  });

  const plan = useMemo(
    () => planAttachments(caseData.exhibits, namedFiles, options),
    [caseData.exhibits, namedFiles, options],
  );

  return {
    plan,
    isCurrent,
    options,
    changeOptions: (changes: Partial<AttachOptions>) => setOptions({ ...options, ...changes }),
    barePrefix: settings.barePrefix,
    setBarePrefix: (barePrefix: string) => changeSettings({ barePrefix }),
    hasBareNumbers: namedFiles.some(({ isBare }) => isBare),
  };
}
