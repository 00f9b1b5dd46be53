import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ConfidentialityBadge } from '../../components/ConfidentialityBadge';
import { Inline } from '../../components/Inline';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import { EXHIBIT_STATUS_TONES } from '../../constants/tones';
import { formatBatesRange } from '../../rules/exhibits/bates';
import { isConfidential } from '../../rules/confidentiality';
import { describeChanges, type LinkTargets } from '../../rules/importing/describeChanges';
import { isAcceptedRow } from '../../rules/importing/planImport';
import type { PlannedRow } from '../../types/exhibitList';
import { formatCalendarDate } from '../../utils/calendarDates';
import { joinFacts } from '../../utils/text';

interface PlannedRowItemProps {
  row: PlannedRow;
  linkTargets: LinkTargets;
}

export function PlannedRowItem({ row, linkTargets }: PlannedRowItemProps) {
  if (!isAcceptedRow(row)) {
    const tone = row.outcome === 'rejected' ? 'danger' : 'neutral';
    return (
      <Row title={row.text} leading={<Tile text={`Row ${row.rowNumber}`} tone={tone} />}>
        <AppText variant="caption" color={tone}>
          {row.reason}
        </AppText>
      </Row>
    );
  }

  const { exhibit, rowNumber, warnings } = row;
  const { date, status } = exhibit;
  return (
    <Row
      title={exhibit.title}
      facts={joinFacts([
        `Row ${rowNumber}`,
        date && formatCalendarDate(date),
        formatBatesRange(exhibit),
        exhibit.custodian,
      ])}
      leading={<Tile text={exhibit.label} />}
    >
      {(status !== 'draft' || isConfidential(exhibit)) && (
        <Inline>
          {status !== 'draft' && (
            <Badge label={EXHIBIT_STATUS_LABELS[status]} tone={EXHIBIT_STATUS_TONES[status]} />
          )}
          <ConfidentialityBadge level={exhibit.confidentiality} />
        </Inline>
      )}
      {describeChanges(row, linkTargets).map((change) => (
        <AppText key={change} variant="caption" color="info">
          {change}
        </AppText>
      ))}
      {warnings.length > 0 && (
        <AppText variant="caption" color="warning">
          {warnings.join('\n')}
        </AppText>
      )}
    </Row>
  );
}
