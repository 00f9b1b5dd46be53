import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import type { AppNavigation } from '../../../types/navigation';

interface ImportTranscriptButtonProps {
  variant?: 'teal' | 'outline';
}

export function ImportTranscriptButton({ variant }: ImportTranscriptButtonProps) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Button
      label="Import transcripts"
      icon="book-outline"
      variant={variant}
      onPress={() => navigation.navigate('ImportTranscripts')}
    />
  );
}
