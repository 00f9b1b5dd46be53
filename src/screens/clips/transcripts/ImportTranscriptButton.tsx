import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import type { AppNavigation } from '../../../types/routes/navigation';

interface ImportTranscriptButtonProps {
  variant?: 'teal' | 'ghost';
}

export function ImportTranscriptButton({ variant }: ImportTranscriptButtonProps) {
  const navigation = useNavigation<AppNavigation>();
  return (
    <Button
      label="Import a transcript"
      variant={variant}
      onPress={() => navigation.navigate('ImportTranscripts')}
    />
  );
}
