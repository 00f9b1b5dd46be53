import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/MessageScreen';

interface DeletedRecordScreenProps {
  /** Lower case: "transcript". */
  noun: string;
  onBack: () => void;
}

export function DeletedRecordScreen({ noun, onBack }: DeletedRecordScreenProps) {
  return (
    <MessageScreen icon="trash-outline" message={`This ${noun} has been deleted.`}>
      <Button label="Go back" onPress={onBack} />
    </MessageScreen>
  );
}
