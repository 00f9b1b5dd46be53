import type { ScreenProps } from '../../../types/navigation';
import { WitnessEditor } from './WitnessEditor';

export function WitnessProfileScreen({ navigation, route }: ScreenProps<'WitnessProfile'>) {
  const witnessId = route.params?.witnessId;
  return <WitnessEditor key={witnessId} recordId={witnessId} onClose={navigation.goBack} />;
}
