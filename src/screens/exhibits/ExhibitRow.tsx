import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { AppText } from '../../components/AppText';
import { ConfidentialityBadge } from '../../components/ConfidentialityBadge';
import { Inline } from '../../components/Inline';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/scales';
import { EXHIBIT_STATUS_TONES } from '../../constants/tones';
import { formatBatesRange } from '../../rules/bates';
import { isConfidential } from '../../rules/confidentiality';
import type { Exhibit } from '../../types/exhibit';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCount, joinFacts } from '../../utils/text';

interface ExhibitRowProps {
  exhibit: Exhibit;
  onPress: () => void;
  onLongPress?: () => void;
  hasWarning?: boolean;
  isChecked?: boolean;
  isActive?: boolean;
}

function formatFacts(exhibit: Exhibit): string {
  const { attachment, custodian, date } = exhibit;
  return joinFacts([
    formatBatesRange(exhibit),
    attachment && (attachment.pageCount === null ? 'File' : formatCount(attachment.pageCount, 'p.', 'pp.')),
    custodian,
    date && formatCalendarDate(date),
  ]);
}

export function ExhibitRow({ exhibit, hasWarning, ...rowProps }: ExhibitRowProps) {
  const facts = formatFacts(exhibit);
  return (
    <Row
      {...rowProps}
      title={exhibit.title}
      leading={<Tile text={exhibit.label} tone={isConfidential(exhibit) ? 'confidential' : 'teal'} />}
    >
      {facts !== '' && (
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {facts}
        </AppText>
      )}
      <Inline style={styles.badges}>
        <Badge label={EXHIBIT_STATUS_LABELS[exhibit.status]} tone={EXHIBIT_STATUS_TONES[exhibit.status]} />
        <ConfidentialityBadge level={exhibit.confidentiality} />
        {exhibit.flag.open && <Badge label="Flagged" tone="warning" icon="flag" />}
        {hasWarning && <Badge label="Warning" tone="warning" icon="alert-circle" />}
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { gap: SPACE.xs } });
