import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { listMissingCaptionParts } from '../../rules/papers/caption';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';

export function CaptionNotice() {
  const navigation = useNavigation<AppNavigation>();
  const missingParts = listMissingCaptionParts(useCaseData((caseData) => caseData.details));
  if (missingParts.length === 0) return null;
  return (
    <Notice
      tone="info"
      icon="information-circle-outline"
      message={`Missing from the caption: ${missingParts.join(', ')}.`}
      actions={[
        {
          label: 'Complete the caption',
          onPress: () => navigation.navigate('EditCase', { section: 'caption' }),
        },
      ]}
    />
  );
}
