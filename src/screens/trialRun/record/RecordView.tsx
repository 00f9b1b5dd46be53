import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Inline } from '../../../components/Inline';
import { SearchBox } from '../../../components/SearchBox';
import { defineStyles } from '../../../components/theme';
import { useSearchWarmup } from '../../../components/useSearchWarmup';
import { VirtualList } from '../../../components/VirtualList';
import { SPACE } from '../../../constants/scales';
import { searchExhibitsByNumberFirst } from '../../../rules/exhibits/exhibitSearch';
import { useCaseData } from '../../../stores/StoreProvider';
import type { Exhibit } from '../../../types/exhibit';
import type { AppNavigation } from '../../../types/navigation';
import { isBlank } from '../../../utils/text';
import { NoMatches } from '../../filters/NoMatches';
import { CourtDayRow } from '../courtDay/CourtDayRow';
import { ExhibitSheet } from './ExhibitSheet';
import { RecordExhibitRow } from './RecordExhibitRow';

const TOOLS = [
  { label: 'Before you rest', icon: 'checkmark-done-outline', routeName: 'BeforeYouRest' },
  { label: 'Log', icon: 'list-outline', routeName: 'RecordLog' },
  { label: 'Compare with the clerk', icon: 'git-compare-outline', routeName: 'CompareWithClerk' },
] as const;

/** Every exhibit with its standing in court. One tap opens an exhibit and a second logs an entry. */
export function RecordView() {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const [query, setQuery] = useState('');
  const [openExhibitId, setOpenExhibitId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<Exhibit>>(null);
  useSearchWarmup(exhibits, searchExhibitsByNumberFirst);
  const matches = useMemo(() => searchExhibitsByNumberFirst(exhibits, query), [exhibits, query]);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  function openExhibit(exhibitId: string) {
    Keyboard.dismiss();
    setOpenExhibitId(exhibitId);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Find an exhibit to log" value={query} onChange={changeQuery} />
      </View>
      <VirtualList
        ref={listRef}
        data={matches}
        renderItem={({ item }) => <RecordExhibitRow exhibit={item} onPress={openExhibit} />}
        ListHeaderComponent={
          isBlank(query) ? (
            <View style={styles.header}>
              <CourtDayRow />
              <Inline>
                {TOOLS.map(({ label, icon, routeName }) => (
                  <Button
                    key={routeName}
                    label={label}
                    icon={icon}
                    variant="outline"
                    size="small"
                    style={styles.tool}
                    onPress={() => navigation.navigate(routeName)}
                  />
                ))}
              </Inline>
            </View>
          ) : null
        }
        ListEmptyComponent={
          exhibits.length > 0 ? (
            <NoMatches pluralNoun="exhibits" onClearFilters={() => changeQuery('')} />
          ) : (
            <EmptyState
              icon="reader-outline"
              message="No exhibits to log yet."
              detail="The record keeps which exhibits were shown, offered and ruled on."
            >
              <Button label="New exhibit" icon="add" onPress={() => navigation.navigate('ExhibitForm')} />
            </EmptyState>
          )
        }
      />
      {openExhibitId !== null && (
        <ExhibitSheet variant="record" exhibitId={openExhibitId} onHidden={() => setOpenExhibitId(null)} />
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  search: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md, backgroundColor: palette.band },
  header: { gap: SPACE.md, paddingBottom: SPACE.lg },
  tool: { flexGrow: 1 },
}));
