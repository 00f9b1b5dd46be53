import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Inline } from '../../components/Inline';
import { IssueTags } from '../../components/IssueTags';
import { SPACE } from '../../constants/scales';
import { formatCite } from '../../rules/cites/cites';
import { isConfidential } from '../../rules/confidentiality';
import { findRecords } from '../../rules/records';
import { useCaseData } from '../../stores/StoreProvider';
import type { TimelineEvent } from '../../types/timelineEvent';

const MAX_EVIDENCE_COUNT = 5;

interface EventTagsProps {
  event: TimelineEvent;
}

/** An event's issues, then the exhibits and clips that prove it. */
export function EventTags({ event }: EventTagsProps) {
  const issues = useCaseData((caseData) => caseData.issues);
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const clips = useCaseData((caseData) => caseData.clips);
  const evidence = [
    ...findRecords(exhibits, event.exhibitIds).map((record) => ({
      record,
      label: record.label,
      icon: 'document-text-outline' as const,
    })),
    ...findRecords(clips, event.clipIds).map((record) => ({
      record,
      label: formatCite(record.source, record),
      icon: 'chatbox-ellipses-outline' as const,
    })),
  ];
  if (event.issueIds.length + evidence.length === 0) return null;

  return (
    <Inline style={styles.tags}>
      <IssueTags issues={issues} issueIds={event.issueIds} />
      {evidence.slice(0, MAX_EVIDENCE_COUNT).map(({ record, label, icon }, index) => (
        <Badge key={index} variant="tag" label={label} icon={isConfidential(record) ? 'lock-closed' : icon} />
      ))}
      {evidence.length > MAX_EVIDENCE_COUNT && (
        <Badge variant="tag" label={`${evidence.length - MAX_EVIDENCE_COUNT} more`} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ tags: { gap: SPACE.xs, marginTop: SPACE.xs } });
