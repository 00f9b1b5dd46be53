import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListHeader } from '../../components/ListHeader';
import { Notice } from '../../components/Notice';
import type { DetailPane } from '../../components/useDetailPane';
import { useFileDrop } from '../../components/useFileDrop';
import { useIsShortWindow, useLayoutSize } from '../../components/useLayoutSize';
import { useSearchWarmup } from '../../components/useSearchWarmup';
import { VirtualList } from '../../components/VirtualList';
import { SPACE } from '../../constants/scales';
import {
  EMPTY_EXHIBIT_FILTER,
  filterExhibits,
  searchExhibits,
  type ExhibitFilter,
} from '../../rules/exhibits/exhibitSearch';
import { indexExhibitWarnings } from '../../rules/exhibits/exhibitWarnings';
import { useCaseData } from '../../stores/StoreProvider';
import type { Exhibit } from '../../types/exhibit';
import type { AppNavigation } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { BulkActionBar } from '../bulk/BulkActionBar';
import { NoMatches } from '../filters/NoMatches';
import { useImportDroppedFiles } from '../importing/droppedFiles';
import { BinderActions } from './BinderActions';
import { BinderFilters } from './BinderFilters';
import { ExhibitRow } from './ExhibitRow';
import { SelectionControls } from './SelectionControls';
import { useExhibitSelection } from './useExhibitSelection';

interface BinderListProps {
  pane: DetailPane;
}

function formatShownCount(shownCount: number, totalCount: number): string {
  const total = formatCount(totalCount, 'exhibit');
  return shownCount === totalCount ? total : `${shownCount} of ${total}`;
}

export function BinderList({ pane }: BinderListProps) {
  const navigation = useNavigation<AppNavigation>();
  const listRef = useRef<FlashListRef<Exhibit>>(null);
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const [filter, setFilter] = useState(EMPTY_EXHIBIT_FILTER);
  useSearchWarmup(exhibits, searchExhibits);
  const shownExhibits = useMemo(() => filterExhibits(exhibits, filter), [exhibits, filter]);
  // The first paint of the tab does not wait for every Bates range to be parsed.
  const warningsById = indexExhibitWarnings(useDeferredValue(exhibits, []));
  const selection = useExhibitSelection(exhibits);
  const hasExhibits = exhibits.length > 0;
  const { fontScale } = useWindowDimensions();
  const isWide = useLayoutSize() !== 'phone' && pane.detail === null && fontScale <= 1;
  const isShortWindow = useIsShortWindow();
  useFileDrop(useImportDroppedFiles());

  function changeFilter(nextFilter: ExhibitFilter) {
    setFilter(nextFilter);
    listRef.current?.scrollToTop({ animated: false });
  }

  const emptyState = hasExhibits ? (
    <NoMatches pluralNoun="exhibits" onClearFilters={() => changeFilter(EMPTY_EXHIBIT_FILTER)} />
  ) : (
    <EmptyState
      icon="documents-outline"
      message="No exhibits. Add one."
      detail="You can also start from a spreadsheet or a folder of PDFs."
    >
      <Button label="New exhibit" icon="add" onPress={pane.openDetail} />
      <Button
        label="Import list"
        icon="grid-outline"
        variant="outline"
        onPress={() => navigation.navigate('ImportExhibits')}
      />
      <Button
        label="Attach files"
        icon="attach-outline"
        variant="outline"
        onPress={() => navigation.navigate('AttachFiles')}
      />
    </EmptyState>
  );
  const warningNotice =
    warningsById.size > 0 && shownExhibits.length === exhibits.length ? (
      <View style={styles.notice}>
        <Notice
          message={`File or Bates warnings on ${formatCount(warningsById.size, 'exhibit')}.`}
          actions={[{ label: 'Review warnings', onPress: () => navigation.navigate('FileCheck') }]}
        />
      </View>
    ) : null;
  const selectionControls = <SelectionControls selection={selection} shownExhibits={shownExhibits} />;
  const scrolledSelectionControls = isShortWindow ? selectionControls : null;

  return (
    <>
      <ListHeader
        title={selection.isSelecting ? `${selection.selectedIds.length} selected` : 'Exhibit Binder'}
        subtitle={formatShownCount(shownExhibits.length, exhibits.length)}
        actions={<BinderActions selection={selection} hasExhibits={hasExhibits} isWide={isWide} />}
      >
        {hasExhibits && <BinderFilters filter={filter} onChange={changeFilter} />}
      </ListHeader>
      {selection.isSelecting && !isShortWindow && selectionControls}
      <VirtualList
        ref={listRef}
        data={shownExhibits}
        renderItem={({ item }) => (
          <ExhibitRow
            exhibit={item}
            isWide={isWide}
            hasWarning={warningsById.has(item.id)}
            isActive={pane.detail?.recordId === item.id}
            isChecked={selection.isSelecting ? selection.isSelected(item.id) : undefined}
            onPress={() =>
              selection.isSelecting ? selection.toggleExhibit(item.id) : pane.openDetail(item.id)
            }
            onLongPress={() => selection.toggleExhibit(item.id)}
          />
        )}
        ListHeaderComponent={selection.isSelecting ? scrolledSelectionControls : warningNotice}
        ListEmptyComponent={emptyState}
      />
      {selection.isSelecting ? (
        <BulkActionBar exhibitIds={selection.selectedIds} onDone={selection.stopSelecting} />
      ) : (
        <AddButton label="Add exhibit" onPress={pane.openDetail} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACE.md } });
