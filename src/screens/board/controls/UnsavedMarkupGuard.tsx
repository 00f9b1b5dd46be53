import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { MenuSheet } from '../../../components/MenuSheet';
import { useMarkupSaving } from '../hooks/useMarkupSaving';

interface UnsavedMarkupGuardProps {
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  onError: (message: string) => void;
}

/** Asks before the board is left with highlights or drawing that are not saved. */
export function UnsavedMarkupGuard({ isOpen, onOpen, onClose, onError }: UnsavedMarkupGuardProps) {
  const navigation = useNavigation();
  const { unsavedExhibits, saveExhibitMarkup } = useMarkupSaving(onError);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(unsavedExhibits.length > 0, ({ data }) => {
    setLeaveAction(data.action);
    onOpen();
  });

  function leaveBoard() {
    if (leaveAction) navigation.dispatch(leaveAction);
  }

  async function saveAndLeave() {
    if (await saveExhibitMarkup(unsavedExhibits)) leaveBoard();
  }

  return (
    <MenuSheet
      title={`Save the mark-up on ${unsavedExhibits.map(({ label }) => label).join(', ')}?`}
      isOpen={isOpen}
      onClose={onClose}
      items={[
        { label: 'Save and leave', icon: 'bookmark-outline', onPress: saveAndLeave },
        { label: 'Discard and leave', icon: 'trash-outline', isDestructive: true, onPress: leaveBoard },
      ]}
    />
  );
}
