import { useMemo, useState, type ReactElement } from 'react';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SectionedList } from '../../../components/SectionedList';
import { Tile } from '../../../components/Tile';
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

interface FindingListProps {
  groups: readonly FindingGroup[];
  header: ReactElement;
}

function toSection({ heading, findings, isSettled }: FindingGroup) {
  const needsAction = findings.length > 0 && !isSettled;
  const icon = needsAction ? (
    <Icon name="alert-circle" color="warning" />
  ) : (
    <Icon name="checkmark-circle" color="success" />
  );
  return { title: heading, items: findings, icon };
}

/** Groups under counted headings. An exhibit opens its sheet, so that a gap in the record is closed in place. */
export function FindingList({ groups, header }: FindingListProps) {
  const [openExhibitId, setOpenExhibitId] = useState<string | null>(null);
  const sections = useMemo(() => groups.map(toSection), [groups]);

  function renderItem(item: Exhibit | TextFinding) {
    if (!('icon' in item)) return <RecordExhibitRow exhibit={item} onPress={setOpenExhibitId} />;
    return (
      <Row title={item.title} facts={item.facts} leading={<Tile icon={item.icon} />} onPress={item.onPress} />
    );
  }

  return (
    <>
      <SectionedList sections={sections} renderItem={renderItem} header={header} />
      {openExhibitId !== null && (
        <ExhibitSheet variant="record" exhibitId={openExhibitId} onHidden={() => setOpenExhibitId(null)} />
      )}
    </>
  );
}
