import { useNavigation } from '@react-navigation/native';
import { useKeyPress } from '../components/useKeyPress';
import { useMirrorState } from '../stores/mirrorStore';
import { useCaseEdits } from '../stores/useCaseEdits';
import type { AppNavigation } from '../types/navigation';

/** Ctrl/Cmd-K opens Find. Ctrl/Cmd-Z undoes, and with Shift redoes, except in a text field, which has its own. */
export function CaseShortcuts() {
  const navigation = useNavigation<AppNavigation>();
  const { undoEdit, redoEdit } = useCaseEdits();
  // The screen under the neutral cover is still focused.
  const isCovered = useMirrorState((state) => state.isCovered);

  useKeyPress(
    ({ key, hasCommandModifier, hasShiftModifier, isInTextField, isDialogOpen, preventDefault }) => {
      if (isCovered || isDialogOpen || !hasCommandModifier) return;
      if (key.toLowerCase() === 'k' && !hasShiftModifier) {
        preventDefault();
        navigation.navigate('Find', undefined, { pop: true });
      } else if (key.toLowerCase() === 'z' && !isInTextField) {
        preventDefault();
        void (hasShiftModifier ? redoEdit() : undoEdit());
      }
    },
  );
  return null;
}
