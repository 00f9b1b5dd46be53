import { Badge } from '../../../components/Badge';
import { ConfidentialityBadge } from '../../../components/ConfidentialityBadge';
import { ExhibitTile } from '../../../components/ExhibitTile';
import { IconButton } from '../../../components/IconButton';
import { Inline } from '../../../components/Inline';
import { Row } from '../../../components/Row';
import { EXHIBIT_STATUS_LABELS } from '../../../constants/labels';
import { isActiveExhibit } from '../../../rules/exhibits/exhibitStatus';
import { getMarksForFile } from '../../../rules/presenting/markup';
import type { BoardItem } from '../../../types/boardItem';
import type { Exhibit } from '../../../types/exhibit';
import { formatCount, joinFacts } from '../../../utils/text';

interface BoardItemRowProps {
  item: BoardItem;
  exhibit: Exhibit;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onMove: (offset: 1 | -1) => void;
}

function describeFile({ attachment }: Exhibit): string {
  if (!attachment) return 'No file';
  return attachment.pageCount === null ? 'Opens in another app' : formatCount(attachment.pageCount, 'page');
}

function describeMarkup({ markup }: BoardItem, exhibit: Exhibit): string | null {
  if (!markup) return null;
  return getMarksForFile(markup, exhibit).length > 0 ? 'Marked up' : 'Mark-up is for an earlier file';
}

export function BoardItemRow({ item, exhibit, isFirst, isLast, onPress, onMove }: BoardItemRowProps) {
  const { label } = exhibit;
  return (
    <Row
      title={exhibit.title}
      facts={joinFacts([describeFile(exhibit), describeMarkup(item, exhibit)])}
      leading={<ExhibitTile exhibit={exhibit} />}
      onPress={onPress}
      actions={
        <>
          <IconButton
            icon="chevron-up"
            label={`Move ${label} up`}
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={`Move ${label} down`}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </>
      }
    >
      <Inline>
        <ConfidentialityBadge level={exhibit.confidentiality} />
        {!isActiveExhibit(exhibit) && (
          <Badge label={`${EXHIBIT_STATUS_LABELS[exhibit.status]}: skipped`} tone="danger" />
        )}
      </Inline>
    </Row>
  );
}
