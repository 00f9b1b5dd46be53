import { useNavigation } from '@react-navigation/native';
import { useKeyPress } from '../components/useKeyPress';
import { useMirrorState } from '../stores/mirrorStore';
import { useCaseEdits } from '../stores/useCaseEdits';
import type { AppNavigation } from '../types/routes/navigation';

/** Ctrl/Cmd-K opens Find. Ctrl/Cmd-Z undoes the last edit, except in a text field, which has its own undo. */
export function CaseShortcuts() {
  const navigation = useNavigation<AppNavigation>();
  const { undoEdit } = useCaseEdits();
  // The screen under the neutral cover is still focused.
  const isCovered = useMirrorState((state) => state.isCovered);

  useKeyPress(({ key, hasCommandModifier, hasShiftModifier, isInTextField, preventDefault }) => {
    if (isCovered || !hasCommandModifier || hasShiftModifier) return;
    if (key.toLowerCase() === 'k') {
      preventDefault();
      navigation.navigate('Find', undefined, { pop: true });
    } else if (key.toLowerCase() === 'z' && !isInTextField) {
      preventDefault();
      void undoEdit();
    }
  });
  return null;
}
