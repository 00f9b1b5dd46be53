import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ExhibitTile } from '../../../components/ExhibitTile';
import { TextField } from '../../../components/inputs/TextField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useSearchWarmup } from '../../../components/useSearchWarmup';
import { VirtualList } from '../../../components/VirtualList';
import { REFERENCE_INPUT_PROPS } from '../../../constants/board';
import { CONFIDENTIALITY_LABELS } from '../../../constants/labels';
import { SPACE } from '../../../constants/scales';
import { isConfidential } from '../../../rules/confidentiality';
import { isActiveExhibit } from '../../../rules/exhibits/exhibitStatus';
import {
  findCallUpMatches,
  getCallUpError,
  getPublicTitle,
  searchPublicText,
  type CallUpMatch,
} from '../../../rules/presenting/callUp';
import { useBoardStore } from '../../../stores/board/boardStore';
import { useWholeCase } from '../../../stores/StoreProvider';
import { useShowConfirmation } from '../hooks/useShowConfirmation';
import { PagePreloader } from '../stage/PagePreloader';

/** The typed exhibit is rendered after a pause this long, so that it is ready by the time it is chosen. */
const PRELOAD_DELAY_MS = 200;

interface CallUpListProps {
  query: string;
  isSideBySide: boolean;
  onQueryChange: (query: string) => void;
  onClose: () => void;
}

interface CallUpRowProps {
  match: CallUpMatch;
  onPress: () => void;
}

function CallUpRow({ match: { exhibit, pageNumber }, onPress }: CallUpRowProps) {
  const neutralTitle = isConfidential(exhibit) ? CONFIDENTIALITY_LABELS[exhibit.confidentiality] : 'Exhibit';
  return (
    <Row
      variant="flat"
      leading={<ExhibitTile exhibit={exhibit} />}
      title={getPublicTitle(exhibit) ?? neutralTitle}
      facts={pageNumber > 1 ? `Page ${pageNumber}` : undefined}
      onPress={onPress}
    />
  );
}

function CallUpList({ query, isSideBySide, onQueryChange, onClose }: CallUpListProps) {
  const caseData = useWholeCase();
  const { callUpExhibit } = useBoardStore().getState();
  const confirmShow = useShowConfirmation();
  const [error, setError] = useState<string>();
  useSearchWarmup(caseData.exhibits, searchPublicText);
  // Not deferred: FlashList stores `data` during render, so an interrupted render gives it undefined items.
  const { matches, exactMatch } = useMemo(() => findCallUpMatches(caseData, query), [caseData, query]);

  async function openMatch(match: CallUpMatch) {
    const pageError = getCallUpError(match);
    if (pageError) return setError(pageError);
    if (!isActiveExhibit(match.exhibit) && !(await confirmShow(match.exhibit))) return;
    callUpExhibit(match.exhibit, match.pageNumber, { isSideBySide });
    onClose();
  }

  function submitQuery() {
    if (exactMatch) void openMatch(exactMatch);
    else setError('That doesn’t name one exhibit. Check it, or choose from the list.');
  }

  function changeQuery(text: string) {
    setError(undefined);
    onQueryChange(text);
  }

  return (
    <>
      <View style={styles.field}>
        <TextField
          label="Exhibit or Bates number"
          placeholder="12 or DX 4 p 3"
          error={error}
          value={query}
          onChange={changeQuery}
          onSubmitEditing={submitQuery}
          {...REFERENCE_INPUT_PROPS}
        />
      </View>
      {exactMatch && (
        <PagePreloader
          exhibitId={exactMatch.exhibit.id}
          pageNumber={exactMatch.pageNumber}
          delayMs={PRELOAD_DELAY_MS}
        />
      )}
      <VirtualList
        spacing="none"
        data={matches}
        renderItem={({ item }) => <CallUpRow match={item} onPress={() => openMatch(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="keypad-outline"
            message={query.trim() === '' ? 'Type a number.' : 'No exhibit matches.'}
          />
        }
      />
    </>
  );
}

interface CallUpSheetProps extends CallUpListProps {
  isOpen: boolean;
}

export function CallUpSheet({ isOpen, ...listProps }: CallUpSheetProps) {
  return (
    <Sheet
      variant="list"
      title={listProps.isSideBySide ? 'Call up a second exhibit' : 'Call up an exhibit'}
      isOpen={isOpen}
      onClose={listProps.onClose}
    >
      <CallUpList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACE.gutter } });
