import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Inline } from '../../components/Inline';
import { VirtualList } from '../../components/VirtualList';
import { SPACE } from '../../constants/scales';
import { ResultRow } from './ResultRow';
import type { ResultContent, ResultSection } from './resultSections';

type ListEntry =
  | { id: string; type: 'heading' | 'showAll'; section: ResultSection }
  | { id: string; type: 'result'; getContent: () => ResultContent };

interface ResultListProps {
  sections: readonly ResultSection[];
  /** The list scrolls back to the top when this changes. */
  searchKey: string;
  onShowAll: (sectionId: string) => void;
}

function listEntries(section: ResultSection): ListEntry[] {
  const { id, results, totalCount } = section;
  const entries: ListEntry[] = [
    { id, type: 'heading', section },
    ...results.map((getContent, index) => ({ id: `${id}:${index}`, type: 'result' as const, getContent })),
  ];
  return results.length < totalCount ? [...entries, { id: `${id}:all`, type: 'showAll', section }] : entries;
}

export const ResultList = memo(function ResultList({ sections, searchKey, onShowAll }: ResultListProps) {
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (entry.type === 'result') return <ResultRow getContent={entry.getContent} />;
    const { id, title, totalCount, isCountCapped } = entry.section;
    if (entry.type === 'showAll') {
      const label = `Show ${isCountCapped ? 'the first' : 'all'} ${totalCount}`;
      return (
        <Button
          label={label}
          accessibleName={`${label} in ${title}`}
          variant="ghost"
          size="small"
          onPress={() => onShowAll(id)}
        />
      );
    }
    return (
      <Inline style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="cardTitle">
          {title}
        </AppText>
        <Badge label={`${totalCount}${isCountCapped ? '+' : ''}`} tone="teal" />
      </Inline>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={sections.flatMap(listEntries)}
      getItemType={({ type }) => type}
      renderItem={renderEntry}
    />
  );
});

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.sm } });
