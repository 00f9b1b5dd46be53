import isEqual from 'fast-deep-equal';
import { useDevice } from '../../../components/DeviceContext';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { getSavedMarks } from '../../../rules/presenting/markup';
import { useBoardState, useBoardStore } from '../../../stores/board/boardStore';
import { useMirroring } from '../../../stores/mirrorStore';
import { useCaseData } from '../../../stores/StoreProvider';
import { useActivePaneSummary } from '../hooks/useActivePaneSummary';
import { useMarkupSaving } from '../hooks/useMarkupSaving';

interface BoardMenuProps {
  isOpen: boolean;
  onClose: () => void;
  onSaved: () => void;
  onError: (message: string) => void;
}

export function BoardMenu({ isOpen, onClose, onSaved, onError }: BoardMenuProps) {
  const { audience } = useDevice().presentation;
  const { isMirrored, setIsMirrored } = useMirroring();
  const { saveExhibitMarkup } = useMarkupSaving(onError);
  const { clearPageMarks } = useBoardStore().getState();
  const hasAudienceWindow = useBoardState((state) => state.hasAudienceWindow);
  const boardItems = useCaseData((caseData) => caseData.boardItems);
  const pane = useActivePaneSummary();
  const markup = useBoardState((state) => pane && state.markupHistories[pane.exhibit.id]?.at(-1));

  const items: MenuItem[] = [];
  if (pane && markup && !isEqual(markup.marks, getSavedMarks(boardItems, pane.exhibit))) {
    const saveMarkup = async () => (await saveExhibitMarkup([pane.exhibit])) && onSaved();
    items.push({ label: 'Save mark-up', icon: 'bookmark-outline', onPress: saveMarkup });
  }
  if (pane?.hasPageMarks) {
    items.push({ label: 'Clear this page’s mark-up', icon: 'trash-outline', onPress: clearPageMarks });
  }
  if (audience && !hasAudienceWindow) {
    items.push({ label: 'Open audience window', icon: 'tv-outline', onPress: audience.openWindow });
  }
  items.push({
    label: isMirrored ? 'This screen is no longer mirrored' : 'This screen is mirrored',
    icon: 'desktop-outline',
    onPress: () => setIsMirrored(!isMirrored),
  });

  return <MenuSheet title="Board actions" isOpen={isOpen} onClose={onClose} items={items} />;
}
