import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ConfidentialityBadge } from '../../components/ConfidentialityBadge';
import { ExhibitTile } from '../../components/ExhibitTile';
import { Inline } from '../../components/Inline';
import { Row } from '../../components/Row';
import { EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/scales';
import { EXHIBIT_STATUS_TONES } from '../../constants/tones';
import { formatBatesRange } from '../../rules/exhibits/bates';
import type { Exhibit } from '../../types/exhibit';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCount, joinFacts } from '../../utils/text';

interface ExhibitRowProps {
  exhibit: Exhibit;
  /** A wide row has more facts, with its badges beside them. */
  isWide: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  hasWarning?: boolean;
  isChecked?: boolean;
  isActive?: boolean;
}

function formatFileFact({ attachment }: Exhibit): string | null {
  if (!attachment) return null;
  return attachment.pageCount === null ? 'File' : formatCount(attachment.pageCount, 'p.', 'pp.');
}

export function ExhibitRow({ exhibit, isWide, hasWarning, ...rowProps }: ExhibitRowProps) {
  const { title, status, batesStart, custodian, date } = exhibit;
  const tile = <ExhibitTile exhibit={exhibit} />;
  const badges = (
    <>
      <Badge label={EXHIBIT_STATUS_LABELS[status]} tone={EXHIBIT_STATUS_TONES[status]} />
      <ConfidentialityBadge level={exhibit.confidentiality} />
      {exhibit.flag.open && <Badge label="Flagged" tone="warning" icon="flag" />}
      {hasWarning && <Badge label="Warning" tone="warning" icon="alert-circle" />}
    </>
  );

  if (isWide) {
    return (
      <Row
        {...rowProps}
        title={title}
        facts={joinFacts([
          formatBatesRange(exhibit),
          formatFileFact(exhibit),
          custodian,
          date && formatCalendarDate(date),
        ])}
        leading={tile}
        trailing={<Inline style={[styles.badges, styles.trailingBadges]}>{badges}</Inline>}
      />
    );
  }

  const shortFacts = joinFacts([batesStart, formatFileFact(exhibit)]);
  return (
    <Row {...rowProps} title={title} leading={tile}>
      <Inline style={styles.badges}>
        {badges}
        {shortFacts !== '' && (
          <AppText variant="caption" color="muted">
            {shortFacts}
          </AppText>
        )}
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The margin lets six rows fit a small phone.
  badges: { gap: SPACE.xs, marginVertical: -1 },
  // Reversed, so that the statuses form a column at the right edge.
  trailingBadges: { flexDirection: 'row-reverse', maxWidth: '45%' },
});
