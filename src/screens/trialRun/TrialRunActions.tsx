import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { hasRunProgress, resetRun } from '../../rules/trial/stepEdits';
import { useCaseData } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { AppNavigation } from '../../types/navigation';

export function TrialRunActions() {
  const navigation = useNavigation<AppNavigation>();
  const requestConfirmation = useConfirm();
  const { tryEditCase } = useCaseEdits();
  const canReset = useCaseData((caseData) => hasRunProgress(caseData.steps));

  async function confirmAndReset() {
    const isConfirmed = await requestConfirmation({
      title: 'Reset the run?',
      message:
        'This clears every done mark, actual time and outline tick, as you would after a rehearsal. The steps, the record and the clock stay.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) await tryEditCase({ label: 'Reset the run', rule: resetRun, offersUndo: true });
  }

  return (
    <>
      {canReset && (
        <IconButton icon="refresh" label="Reset the run" variant="onBand" onPress={confirmAndReset} />
      )}
      <IconButton
        icon="easel-outline"
        label="Courtroom Board"
        variant="onBand"
        onPress={() => navigation.navigate('BoardSetup')}
      />
    </>
  );
}
