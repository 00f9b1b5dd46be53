import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import { deleteRecords } from '../../rules/links';
import { useCaseEdits } from '../../stores/useCaseEdits';

interface DeleteRecordButtonProps {
  recordId: string;
  /** Lower case: "exhibit". */
  noun: string;
  /** Says what is removed with the record. */
  message: string;
  /** Usually `form.closeForm`. */
  onDeleted: () => void;
}

export function DeleteRecordButton({ recordId, noun, message, onDeleted }: DeleteRecordButtonProps) {
  const requestConfirmation = useConfirm();
  const { tryEditCase } = useCaseEdits();

  async function confirmAndDelete() {
    if (
      !(await requestConfirmation({
        title: `Delete this ${noun}?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    const isDeleted = await tryEditCase({
      label: `Deleted ${noun}`,
      offersUndo: true,
      rule: (caseData) => deleteRecords(caseData, [recordId]),
    });
    if (isDeleted) onDeleted();
  }

  return (
    <Button label={`Delete ${noun}`} icon="trash-outline" variant="ghostRed" onPress={confirmAndDelete} />
  );
}
