import type { ScreenProps } from '../../../types/navigation';
import { StepEditor } from './StepEditor';

export function StepFormScreen({ navigation, route }: ScreenProps<'StepForm'>) {
  const stepId = route.params?.stepId;
  return <StepEditor key={stepId} recordId={stepId} onClose={navigation.goBack} />;
}
