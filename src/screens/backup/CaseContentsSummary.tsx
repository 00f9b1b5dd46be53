import { useMemo } from 'react';
import { Badge } from '../../components/Badge';
import { Inline } from '../../components/Inline';
import { listCaseFiles } from '../../rules/case/caseFiles';
import type { CaseData } from '../../types/caseData';
import { formatByteSize } from '../../utils/byteSize';
import { formatCount } from '../../utils/text';

interface CaseContentsSummaryProps {
  caseData: CaseData;
}

export function CaseContentsSummary({ caseData }: CaseContentsSummaryProps) {
  const files = useMemo(() => listCaseFiles(caseData), [caseData]);
  const byteSize = files.reduce((sum, file) => sum + file.byteSize, 0);
  const labels = [
    formatCount(caseData.exhibits.length, 'exhibit'),
    formatCount(caseData.witnesses.length, 'witness', 'witnesses'),
    formatCount(caseData.clips.length, 'clip'),
    formatCount(caseData.transcripts.length, 'transcript'),
    formatCount(caseData.events.length, 'event'),
    formatCount(caseData.steps.length, 'step'),
    files.length === 0 ? 'No files' : `${formatCount(files.length, 'file')}, ${formatByteSize(byteSize)}`,
  ];
  return (
    <Inline>
      {labels.map((label) => (
        <Badge key={label} label={label} tone="teal" variant="tag" />
      ))}
    </Inline>
  );
}
