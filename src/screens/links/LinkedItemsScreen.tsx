import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { Tile } from '../../components/Tile';
import { useLayoutSize } from '../../components/useLayoutSize';
import { findRecord } from '../../rules/records';
import { filterItemsByIssue, listWitnessItems, OTHER_ISSUE } from '../../rules/witnesses/linkedItems';
import { useCaseData } from '../../stores/StoreProvider';
import type { Clip } from '../../types/clip';
import type { Exhibit } from '../../types/exhibit';
import type { ScreenProps } from '../../types/navigation';
import { ExhibitRow } from '../exhibits/ExhibitRow';
import { CLIP_SOURCE } from '../forms/pickerSources';

export function LinkedItemsScreen({ navigation, route }: ScreenProps<'LinkedItems'>) {
  const { issueId, witnessId } = route.params;
  const isWide = useLayoutSize() !== 'phone';
  const issue = useCaseData(({ issues }) =>
    issueId === OTHER_ISSUE.id ? OTHER_ISSUE : findRecord(issues, issueId),
  );
  const witness = useCaseData(({ witnesses }) => findRecord(witnesses, witnessId));
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const clips = useCaseData((caseData) => caseData.clips);
  const items = useMemo(() => {
    const allItems = { exhibits, clips };
    return filterItemsByIssue(witness ? listWitnessItems(allItems, witness) : allItems, issueId);
  }, [exhibits, clips, witness, issueId]);

  function renderItem(item: Exhibit | Clip) {
    if ('label' in item) {
      return (
        <ExhibitRow
          exhibit={item}
          isWide={isWide}
          onPress={() => navigation.navigate('ExhibitForm', { exhibitId: item.id })}
        />
      );
    }
    const { title, facts, tile } = CLIP_SOURCE.describeItem(item);
    return (
      <Row
        title={title}
        facts={facts}
        leading={<Tile {...tile} />}
        onPress={() => navigation.navigate('ClipForm', { clipId: item.id })}
      />
    );
  }

  return (
    <Screen>
      <DetailHeader
        title={issue?.code ?? 'Removed issue'}
        subtitle={witness?.name ?? issue?.label}
        onBack={navigation.goBack}
      />
      <SectionedList<Exhibit | Clip>
        sections={[
          { title: 'Exhibits', items: items.exhibits },
          { title: 'Clips', items: items.clips },
        ]}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="link-outline"
            message="No exhibits or clips on this issue."
            detail={
              witness
                ? 'Link some in the witness’s profile.'
                : 'Open an exhibit or a clip and choose this issue.'
            }
          >
            {witness ? (
              <Button
                label="Open profile"
                onPress={() => navigation.navigate('WitnessProfile', { witnessId })}
              />
            ) : (
              <Button
                label="Go to Exhibits"
                onPress={() => navigation.popTo('Tabs', { screen: 'Exhibits' })}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
