import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { formatCiteRange } from '../../../rules/cites/cites';
import type { CiteRange } from '../../../types/cite';
import type { AppNavigation } from '../../../types/navigation';

interface OpenInTranscriptButtonProps {
  transcriptId: string;
  range: CiteRange;
}

export function OpenInTranscriptButton({ transcriptId, range }: OpenInTranscriptButtonProps) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Button
      label="Open in transcript"
      icon="book-outline"
      variant="outline"
      size="small"
      onPress={() => navigation.navigate('TranscriptReader', { transcriptId, cite: formatCiteRange(range) })}
    />
  );
}
