import { Card } from '../../../components/Card';
import { ConfidentialityBadge } from '../../../components/ConfidentialityBadge';
import { Inline } from '../../../components/Inline';
import { Notice } from '../../../components/Notice';
import { TruncatedList } from '../../../components/TruncatedList';
import { formatCitePosition } from '../../../rules/cites/cites';
import { hasRulingOnLine } from '../../../rules/designations/designationRulings';
import { listRangeLines } from '../../../rules/transcripts/transcriptLines';
import { useTranscriptPages } from '../../../stores/useTranscriptPages';
import type { Designation } from '../../../types/designation';
import type { Transcript } from '../../../types/transcript';
import { TestimonyLine } from '../TestimonyLine';
import { OpenInTranscriptButton } from '../transcripts/OpenInTranscriptButton';

interface DesignatedTestimonyCardProps {
  transcript: Transcript | undefined;
  designation: Designation;
}

export function DesignatedTestimonyCard({ transcript, designation }: DesignatedTestimonyCardProps) {
  const { pages, errorMessage } = useTranscriptPages(transcript);
  if (!transcript) return null;
  return (
    <Card title="Testimony" action={<ConfidentialityBadge level={transcript.confidentiality} />}>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <TruncatedList
        items={pages ? listRangeLines(pages, designation) : []}
        renderItem={(line) => (
          <TestimonyLine
            key={formatCitePosition(line)}
            line={line}
            isStruck={hasRulingOnLine(designation, 'sustained', line)}
          />
        )}
      />
      <Inline>
        <OpenInTranscriptButton transcriptId={transcript.id} range={designation} />
      </Inline>
    </Card>
  );
}
