import { CommonActions, useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { Notice } from '../../../components/Notice';
import { useMirroring, useMirrorState } from '../../../stores/mirrorStore';
import { useCaseState } from '../../../stores/StoreProvider';
import type { AppNavigation, BoardParams } from '../../../types/navigation';
import { NeutralCover } from './NeutralCover';

/** The courtroom is watching, so the board opens with no exhibit until one is chosen. */
const BOARD_PARAMS: BoardParams = { display: 'empty' };

export function CoverScreen() {
  const navigation = useNavigation<AppNavigation>();
  const requestConfirmation = useConfirm();
  const { isMirrored, setIsMirrored } = useMirroring();
  const { presentedCaseId, hasWriteError, setIsCovered } = useMirrorState((state) => state);
  const openCaseId = useCaseState((state) => state.caseId);

  function openBoard() {
    if (openCaseId) return navigation.navigate('Board', BOARD_PARAMS);
    navigation.dispatch(
      CommonActions.navigate('Case', { caseId: presentedCaseId, screen: 'Board', params: BOARD_PARAMS }),
    );
  }

  async function stopMirroring() {
    const isConfirmed = await requestConfirmation({
      title: 'Is this screen private now?',
      message: 'Disconnect the cable or stop sharing first. The rest of the app will be visible again.',
      confirmLabel: 'Yes, it’s private',
    });
    if (!isConfirmed) return;
    setIsCovered(false);
    await setIsMirrored(false);
  }

  return (
    <NeutralCover>
      <FocusedStatusBar style="light" />
      {isMirrored && hasWriteError && (
        <Notice message="Couldn’t save that this screen is mirrored. Disconnect it before you restart the app." />
      )}
      {(openCaseId !== null || (isMirrored && presentedCaseId !== null)) && (
        <Button
          label="Open the board"
          icon="easel-outline"
          variant="onBand"
          size="large"
          onPress={openBoard}
        />
      )}
      {isMirrored ? (
        <Button label="This screen is no longer mirrored" variant="onBand" onPress={stopMirroring} />
      ) : (
        <Button
          label="Continue in private"
          variant="amber"
          size="large"
          onPress={() => setIsCovered(false)}
        />
      )}
    </NeutralCover>
  );
}
