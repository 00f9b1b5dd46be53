import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tile } from '../../../components/Tile';
import { VirtualList } from '../../../components/VirtualList';
import { CENTERED_COLUMN, SPACE } from '../../../constants/scales';
import type { Exhibit } from '../../../types/exhibit';
import { ExhibitSheet } from './ExhibitSheet';
import { RecordExhibitRow } from './RecordExhibitRow';

/** A finding that is not an exhibit of the binder. */
interface TextFinding {
  id: string;
  title: string;
  icon: IconName;
  facts?: string;
  onPress?: () => void;
}

export interface FindingGroup {
  heading: string;
  findings: readonly (Exhibit | TextFinding)[];
  /** The group's findings need no action. */
  isSettled?: boolean;
}

type ListItem = Exhibit | TextFinding | (FindingGroup & { id: string });

interface FindingListProps {
  groups: readonly FindingGroup[];
  header: ReactElement;
}

function getItemType(item: ListItem) {
  if ('heading' in item) return 'heading';
  return 'icon' in item ? 'text' : 'exhibit';
}

/** Groups under counted headings. An exhibit opens its sheet, so that a gap in the record is closed in place. */
export function FindingList({ groups, header }: FindingListProps) {
  const [openExhibitId, setOpenExhibitId] = useState<string | null>(null);
  const items = useMemo(
    () => groups.flatMap<ListItem>((group) => [{ ...group, id: group.heading }, ...group.findings]),
    [groups],
  );

  function renderItem({ item }: { item: ListItem }) {
    if ('heading' in item) {
      const needsAction = item.findings.length > 0 && !item.isSettled;
      return (
        <View style={styles.heading}>
          <Icon
            name={needsAction ? 'alert-circle' : 'checkmark-circle'}
            color={needsAction ? 'warning' : 'success'}
          />
          <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.headingText}>
            {item.heading} ({item.findings.length})
          </AppText>
        </View>
      );
    }
    if (!('icon' in item)) return <RecordExhibitRow exhibit={item} onPress={setOpenExhibitId} />;
    return (
      <Row title={item.title} facts={item.facts} leading={<Tile icon={item.icon} />} onPress={item.onPress} />
    );
  }

  return (
    <View style={styles.column}>
      <VirtualList
        data={items}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={header}
      />
      {openExhibitId !== null && (
        <ExhibitSheet variant="record" exhibitId={openExhibitId} onHidden={() => setOpenExhibitId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CENTERED_COLUMN },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
  headingText: { flex: 1 },
});
