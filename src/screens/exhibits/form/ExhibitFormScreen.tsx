import type { ScreenProps } from '../../../types/navigation';
import { ExhibitEditor } from './ExhibitEditor';

export function ExhibitFormScreen({ navigation, route }: ScreenProps<'ExhibitForm'>) {
  const exhibitId = route.params?.exhibitId;
  return <ExhibitEditor key={exhibitId} recordId={exhibitId} onClose={navigation.goBack} />;
}
