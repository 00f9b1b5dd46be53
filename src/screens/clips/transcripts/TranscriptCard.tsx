import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ConfidentialityBadge } from '../../../components/ConfidentialityBadge';
import { IconButton } from '../../../components/IconButton';
import { Inline } from '../../../components/Inline';
import { RecordCard } from '../../../components/RecordCard';
import { formatCitePosition } from '../../../rules/cites/cites';
import { isConfidential } from '../../../rules/confidentiality';
import { formatPageSpan } from '../../../rules/transcripts/transcriptLookup';
import type { AppNavigation } from '../../../types/navigation';
import type { Transcript } from '../../../types/transcript';
import { joinFacts } from '../../../utils/text';
import { useTestimonyFacts } from '../useTestimonyFacts';

interface TranscriptCardProps {
  transcript: Transcript;
}

export const TranscriptCard = memo(function TranscriptCard({ transcript }: TranscriptCardProps) {
  const navigation = useNavigation<AppNavigation>();
  const facts = useTestimonyFacts(transcript);
  const { id: transcriptId, name, readingPosition } = transcript;
  return (
    <RecordCard
      icon="book-outline"
      title={name}
      reference={joinFacts([
        formatPageSpan(transcript),
        readingPosition && `Left at ${formatCitePosition(readingPosition)}`,
      ])}
      facts={facts}
      action={
        <IconButton
          icon="create-outline"
          label={`Edit ${name}`}
          onPress={() => navigation.navigate('TranscriptForm', { transcriptId })}
        />
      }
      onPress={() => navigation.navigate('TranscriptReader', { transcriptId })}
    >
      {isConfidential(transcript) && (
        <Inline>
          <ConfidentialityBadge level={transcript.confidentiality} />
        </Inline>
      )}
    </RecordCard>
  );
});
