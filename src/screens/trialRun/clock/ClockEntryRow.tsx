import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Tile } from '../../../components/Tile';
import { CHARGED_SIDE_LABELS } from '../../../constants/labels';
import { findRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import type { ClockEntry } from '../../../types/trialClock';
import { formatTimestamp } from '../../../utils/calendarDates';
import { formatHoursAndMinutes, formatStopwatch, getElapsedMs } from '../../../utils/durations';
import { joinFacts } from '../../../utils/text';

const ICONS = {
  interval: 'timer-outline',
  budget: 'hourglass-outline',
  adjustment: 'create-outline',
} as const;

function describeAmount(entry: ClockEntry): string {
  if (entry.kind === 'interval') {
    return entry.endedAt === null ? 'running' : formatStopwatch(getElapsedMs(entry.startedAt, entry.endedAt));
  }
  const amount = formatHoursAndMinutes(entry.minutes);
  return entry.kind === 'budget'
    ? `budget set to ${amount}`
    : `clerk’s adjustment ${entry.minutes < 0 ? '−' : '+'}${amount}`;
}

export function describeClockEntry(entry: ClockEntry): string {
  return `${CHARGED_SIDE_LABELS[entry.side]}: ${describeAmount(entry)}`;
}

interface ClockEntryRowProps {
  entry: ClockEntry;
  onCorrect: (entry: ClockEntry) => void;
}

export function ClockEntryRow({ entry, onCorrect }: ClockEntryRowProps) {
  const isInterval = entry.kind === 'interval';
  const stepTitle = useCaseData((caseData) => isInterval && findRecord(caseData.steps, entry.stepId)?.title);
  const title = describeClockEntry(entry);
  return (
    <Row
      title={title}
      facts={joinFacts([formatTimestamp(isInterval ? entry.startedAt : entry.loggedAt), stepTitle])}
      leading={<Tile icon={ICONS[entry.kind]} tone={entry.kind === 'adjustment' ? 'warning' : 'teal'} />}
      actions={
        <IconButton icon="ellipsis-horizontal" label={`Correct ${title}`} onPress={() => onCorrect(entry)} />
      }
    />
  );
}
