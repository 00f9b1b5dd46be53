import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScrollPage } from '../../components/ScrollPage';
import { useSearchWarmup } from '../../components/useSearchWarmup';
import { SPACE } from '../../constants/scales';
import { findDestinations } from '../../rules/find/destinations';
import { createPhraseFinder } from '../../rules/find/phrase';
import { RECORD_SEARCHES, type SearchedCollection } from '../../rules/find/recordSearch';
import { useWholeCase } from '../../stores/StoreProvider';
import { listKeys } from '../../utils/collections';
import { formatCount } from '../../utils/text';
import { ResultList } from './ResultList';
import {
  COLLECTION_TITLES,
  createDestinationSection,
  createRecordSection,
  createTranscriptSection,
  type ResultSection,
} from './resultSections';
import { useTestimonySearch } from './useTestimonySearch';

export type FindScope = 'all' | 'transcripts' | SearchedCollection;

/** Each section starts short, so that one common word does not bury the sections under it. */
const COLLAPSED_RESULT_COUNT = 4;

interface FindResultsProps {
  query: string;
  scope: FindScope;
  /** True while the results of a newer query are being rendered. */
  isOutdated: boolean;
}

function formatMatchCount(sections: readonly ResultSection[]): string {
  const matchCount = sections.reduce((count, { totalCount }) => count + totalCount, 0);
  const prefix = sections.some(({ isCountCapped }) => isCountCapped) ? 'At least ' : '';
  return prefix + formatCount(matchCount, 'match', 'matches');
}

export const FindResults = memo(function FindResults({ query, scope, isOutdated }: FindResultsProps) {
  const caseData = useWholeCase();
  useSearchWarmup(caseData.exhibits, RECORD_SEARCHES.exhibits.indexRecords);
  useSearchWarmup(caseData.witnesses, RECORD_SEARCHES.witnesses.indexRecords);
  useSearchWarmup(caseData.clips, RECORD_SEARCHES.clips.indexRecords);
  useSearchWarmup(caseData.events, RECORD_SEARCHES.events.indexRecords);
  const findPhrase = useMemo(() => createPhraseFinder(query), [query]);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const expandSection = useCallback(
    (id: string) => setExpandedKeys((keys) => [...keys, `${id}:${query}`]),
    [query],
  );
  const getResultLimit = useCallback(
    (id: string) =>
      id === scope || expandedKeys.includes(`${id}:${query}`) ? Infinity : COLLAPSED_RESULT_COUNT,
    [expandedKeys, query, scope],
  );

  const searchesTestimony = scope === 'all' || scope === 'transcripts';
  const { results, remainingCount } = useTestimonySearch(
    searchesTestimony ? findPhrase : null,
    getResultLimit,
    { isPaused: isOutdated },
  );
  const recordSections = useMemo(
    () => [
      createDestinationSection(findDestinations(caseData, query)),
      ...listKeys(COLLECTION_TITLES)
        .filter((name) => scope === 'all' || scope === name)
        .flatMap((name) =>
          findPhrase ? createRecordSection(caseData, name, findPhrase, getResultLimit(name)) : [],
        ),
    ],
    [caseData, findPhrase, getResultLimit, query, scope],
  );
  const sections = useMemo(
    () =>
      [...recordSections, ...results.map(createTranscriptSection)].filter(({ totalCount }) => totalCount > 0),
    [recordSections, results],
  );
  const unreadableNames = results
    .filter(({ isUnreadable }) => isUnreadable)
    .map(({ transcript }) => transcript.name);
  const isEmpty = sections.length === 0 && remainingCount === 0;

  return (
    <View style={styles.results}>
      {unreadableNames.length > 0 && (
        <View style={styles.status}>
          <Notice
            tone="danger"
            message={`Not searched, because the text is missing or damaged: ${unreadableNames.join(', ')}`}
          />
        </View>
      )}
      {isEmpty ? (
        <ScrollPage>
          {findPhrase ? (
            <EmptyState
              icon="search-outline"
              message="No matches"
              detail="Words must appear together and in this order. Try fewer words."
            />
          ) : (
            <EmptyState
              icon="search-outline"
              message="Search the whole case"
              detail="Type a word or a phrase. An exhibit number such as PX-12, a Bates number, or a cite such as lee 45:12 goes straight there."
            />
          )}
        </ScrollPage>
      ) : (
        <>
          <AppText role="status" variant="caption" color="secondary" style={styles.status}>
            {remainingCount > 0
              ? `Searching ${formatCount(remainingCount, 'transcript')}…`
              : formatMatchCount(sections)}
          </AppText>
          <ResultList sections={sections} searchKey={`${scope}:${query}`} onShowAll={expandSection} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  results: { flex: 1 },
  status: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
