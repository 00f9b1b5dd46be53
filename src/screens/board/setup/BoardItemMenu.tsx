import { useNavigation } from '@react-navigation/native';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { deleteRecords } from '../../../rules/links';
import { moveRecord, updateRecord } from '../../../rules/records';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { BoardItem } from '../../../types/boardItem';
import type { EditRule } from '../../../types/edit';
import type { Exhibit } from '../../../types/exhibit';
import type { AppNavigation } from '../../../types/navigation';

interface BoardItemMenuProps {
  item: BoardItem;
  exhibit: Exhibit;
  isOpen: boolean;
  onClose: () => void;
}

export function BoardItemMenu({ item, exhibit, isOpen, onClose }: BoardItemMenuProps) {
  const navigation = useNavigation<AppNavigation>();
  const { tryEditCase } = useCaseEdits();
  const applyEdit = (label: string, rule: EditRule) => tryEditCase({ label, rule, offersUndo: true });

  const removeMarkupItem: MenuItem = {
    label: 'Remove saved mark-up',
    icon: 'brush-outline',
    isDestructive: true,
    onPress: () =>
      applyEdit(`Removed the mark-up on ${exhibit.label}`, (caseData) =>
        updateRecord(caseData, 'boardItems', item.id, { markup: null }),
      ),
  };

  const items: MenuItem[] = [
    {
      label: 'Present from here',
      icon: 'easel-outline',
      onPress: () => navigation.navigate('Board', { exhibitId: exhibit.id }),
    },
    {
      label: 'Move to top',
      icon: 'arrow-up-outline',
      onPress: () =>
        applyEdit(`Moved ${exhibit.label} to the top`, (caseData) =>
          moveRecord(caseData, 'boardItems', item.id, 0),
        ),
    },
    {
      label: 'Move to bottom',
      icon: 'arrow-down-outline',
      onPress: () =>
        applyEdit(`Moved ${exhibit.label} to the bottom`, (caseData) =>
          moveRecord(caseData, 'boardItems', item.id, caseData.boardItems.length),
        ),
    },
    ...(item.markup ? [removeMarkupItem] : []),
    {
      label: 'Remove from board',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        applyEdit(`Removed ${exhibit.label} from the board`, (caseData) =>
          deleteRecords(caseData, [item.id]),
        ),
    },
  ];

  return <MenuSheet title={exhibit.label} isOpen={isOpen} onClose={onClose} items={items} />;
}
