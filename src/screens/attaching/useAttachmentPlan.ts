import { useMemo, useState } from 'react';
import { matchFiles } from '../../rules/attaching/matchFiles';
import { planAttachments, type AttachOptions } from '../../rules/attaching/planAttachments';
import type { CaseData } from '../../types/caseData';
import type { PickedFile } from '../../types/files';

/** Names are matched again only when the case or the prefix changes, so that a correction is instant. */
export function useAttachmentPlan(caseData: CaseData, files: readonly PickedFile[]) {
  const [barePrefix, setBarePrefix] = useState(caseData.details.defaultPrefix);
  const [options, setOptions] = useState<AttachOptions>({
    assignments: new Map(),
    replacesFiles: false,
    createsExhibits: caseData.exhibits.length === 0,
  });

  const namedFiles = useMemo(() => matchFiles(caseData, files, barePrefix), [caseData, barePrefix, files]);
  const plan = useMemo(
    () => planAttachments(caseData.exhibits, namedFiles, options),
    [caseData.exhibits, namedFiles, options],
  );

  return {
    plan,
    options,
    changeOptions: (changes: Partial<AttachOptions>) => setOptions({ ...options, ...changes }),
    barePrefix,
    setBarePrefix,
    hasBareNumbers: namedFiles.some(({ isBare }) => isBare),
  };
}
