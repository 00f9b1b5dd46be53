import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { RecordCard } from '../../components/RecordCard';
import type { CaseSummary } from '../../services/caseStorage/caseIndex';
import { formatCalendarDate } from '../../utils/calendarDates';
import { joinFacts } from '../../utils/text';

const PROBLEM_LABELS = { damaged: 'Damaged', newerFormat: 'Needs update' };

interface CaseSummaryItemProps {
  summary: CaseSummary;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function CaseSummaryItem({ summary, onOpen, onOpenMenu }: CaseSummaryItemProps) {
  const { name, court, matterNo, trialDate, readiness, problem } = summary;
  return (
    <RecordCard
      icon="briefcase"
      title={name}
      reference={joinFacts([court, matterNo])}
      badge={problem && <Badge label={PROBLEM_LABELS[problem]} tone="danger" />}
      facts={[
        { icon: 'calendar-outline', text: trialDate ? formatCalendarDate(trialDate) : 'No trial date' },
        { icon: 'speedometer-outline', text: readiness === null ? 'Readiness —' : `Readiness ${readiness}%` },
      ]}
      action={<IconButton icon="ellipsis-horizontal" label={`Actions for ${name}`} onPress={onOpenMenu} />}
      onPress={onOpen}
      onLongPress={onOpenMenu}
    />
  );
}
