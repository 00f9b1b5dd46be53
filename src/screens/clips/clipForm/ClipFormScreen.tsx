import type { ScreenProps } from '../../../types/navigation';
import { ClipEditor } from './ClipEditor';

export function ClipFormScreen({ navigation, route }: ScreenProps<'ClipForm'>) {
  const clipId = route.params?.clipId;
  return <ClipEditor key={clipId} recordId={clipId} onClose={navigation.goBack} />;
}
