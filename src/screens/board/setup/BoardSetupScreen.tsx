import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { DetailHeader } from '../../../components/DetailHeader';
import { useDevice } from '../../../components/DeviceContext';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Inline } from '../../../components/Inline';
import { PickerSheet } from '../../../components/inputs/PickerSheet';
import { Screen } from '../../../components/Screen';
import { VirtualList } from '../../../components/VirtualList';
import { CENTERED_COLUMN } from '../../../constants/scales';
import { deleteRecords } from '../../../rules/links';
import { addBoardItems } from '../../../rules/presenting/board';
import { findRecord, moveRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { BoardItem } from '../../../types/boardItem';
import type { ScreenProps } from '../../../types/navigation';
import { formatCount } from '../../../utils/text';
import { EXHIBIT_SOURCE } from '../../forms/pickerSources';
import { AudienceWindowButton } from '../audience/AudienceWindowButton';
import { PagePreloader } from '../stage/PagePreloader';
import { BoardItemMenu } from './BoardItemMenu';
import { BoardItemRow } from './BoardItemRow';

export function BoardSetupScreen({ navigation }: ScreenProps<'BoardSetup'>) {
  const { presentation } = useDevice();
  const { tryEditCase } = useCaseEdits();
  const boardItems = useCaseData((caseData) => caseData.boardItems);
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const exhibitIds = useMemo(() => boardItems.map(({ exhibitId }) => exhibitId), [boardItems]);
  const [openSheet, setOpenSheet] = useState<'picker' | 'menu' | null>(null);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const menuItem = findRecord(boardItems, menuItemId);
  const menuExhibit = findRecord(exhibits, menuItem?.exhibitId);
  const closeSheet = () => setOpenSheet(null);

  useEffect(() => presentation.preloadPdfRenderer(), [presentation]);

  function toggleExhibit(exhibitId: string) {
    const label = findRecord(exhibits, exhibitId)?.label;
    const item = boardItems.find((candidate) => candidate.exhibitId === exhibitId);
    void tryEditCase(
      item
        ? {
            label: `Removed ${label} from the board`,
            rule: (caseData) => deleteRecords(caseData, [item.id]),
            offersUndo: true,
          }
        : {
            label: `Added ${label} to the board`,
            rule: (caseData, context) => addBoardItems(caseData, [exhibitId], context),
          },
    );
  }

  function clearBoard() {
    const itemIds = boardItems.map(({ id }) => id);
    void tryEditCase({
      label: 'Cleared the board',
      rule: (caseData) => deleteRecords(caseData, itemIds),
      offersUndo: true,
    });
  }

  function openMenu(itemId: string) {
    setMenuItemId(itemId);
    setOpenSheet('menu');
  }

  function renderItem({ item, index }: { item: BoardItem; index: number }) {
    const exhibit = findRecord(exhibits, item.exhibitId);
    if (!exhibit) return null;
    const moveItem = (offset: number) =>
      tryEditCase({
        label: `Moved ${exhibit.label} on the board`,
        rule: (caseData) => moveRecord(caseData, 'boardItems', item.id, index + offset),
      });
    return (
      <BoardItemRow
        item={item}
        exhibit={exhibit}
        isFirst={index === 0}
        isLast={index === boardItems.length - 1}
        onPress={() => openMenu(item.id)}
        onMove={moveItem}
      />
    );
  }

  return (
    <Screen>
      <DetailHeader
        title="Courtroom Board"
        subtitle={formatCount(boardItems.length, 'exhibit')}
        onBack={navigation.goBack}
        actions={
          <>
            <AudienceWindowButton />
            {boardItems.length > 0 && (
              <IconButton icon="trash-outline" label="Clear the board" onPress={clearBoard} />
            )}
          </>
        }
      />
      <View style={styles.list}>
        <VirtualList
          data={boardItems}
          renderItem={renderItem}
          ListEmptyComponent={
            <EmptyState
              icon="easel-outline"
              message="No exhibits on the board."
              detail="Add the exhibits that you plan to show, in order. While presenting, you can call up any other by its number."
            />
          }
        />
      </View>
      {exhibitIds[0] !== undefined && <PagePreloader exhibitId={exhibitIds[0]} pageNumber={1} delayMs={0} />}
      <ActionBar>
        <Inline>
          <Button
            label="Add exhibits"
            icon="add"
            variant="outline"
            onPress={() => setOpenSheet('picker')}
            style={styles.action}
          />
          <Button
            label="Present"
            icon="easel-outline"
            disabled={exhibits.length === 0}
            onPress={() => navigation.navigate('Board')}
            style={styles.action}
          />
        </Inline>
      </ActionBar>
      <PickerSheet
        title="Exhibits on the board"
        source={{ ...EXHIBIT_SOURCE, items: exhibits }}
        selectedIds={exhibitIds}
        onToggle={toggleExhibit}
        isOpen={openSheet === 'picker'}
        onClose={closeSheet}
      />
      {menuItem && menuExhibit && (
        <BoardItemMenu
          item={menuItem}
          exhibit={menuExhibit}
          isOpen={openSheet === 'menu'}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, ...CENTERED_COLUMN },
  action: { flexGrow: 1 },
});
