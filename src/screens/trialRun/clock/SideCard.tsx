import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Inline';
import { ProgressBar } from '../../../components/ProgressBar';
import { CLOCK_SIDE_LABELS } from '../../../constants/labels';
import { SPACE } from '../../../constants/scales';
import {
  formatClockHeadline,
  getRunningInterval,
  getSideTotals,
  getUsedMs,
  isOverBudget,
} from '../../../rules/trial/clockTotals';
import { useCaseData } from '../../../stores/StoreProvider';
import type { ClockSide } from '../../../types/trialClock';
import { formatHoursAndMinutes, formatStopwatch } from '../../../utils/durations';
import { useCurrentTime } from '../../../components/useCurrentTime';
import { ClockFigureSheet, type ClockFigure } from './ClockFigureSheet';

interface SideCardProps {
  side: ClockSide;
}

export function SideCard({ side }: SideCardProps) {
  const now = useCurrentTime();
  const clockEntries = useCaseData((caseData) => caseData.clockEntries);
  const steps = useCaseData((caseData) => caseData.steps);
  const [editedFigure, setEditedFigure] = useState<ClockFigure | null>(null);
  const sideLabel = CLOCK_SIDE_LABELS[side];
  const totals = getSideTotals({ clockEntries, steps }, side, now);
  const { budgetMin, usedMin } = totals;
  const budgetLabel = budgetMin === null ? 'Set budget' : 'Change budget';

  return (
    <Card
      title={sideLabel}
      action={
        getRunningInterval(clockEntries)?.side === side && (
          <Badge label="Running" tone="success" icon="timer" />
        )
      }
      style={styles.card}
    >
      <AppText isFigure variant="title" color={isOverBudget(totals) ? 'danger' : 'text'}>
        {formatClockHeadline(totals)}
      </AppText>
      {!!budgetMin && <ProgressBar label={`Budget used by ${sideLabel}`} fraction={usedMin / budgetMin} />}
      <AppText isFigure variant="detail" color="secondary">
        {formatStopwatch(getUsedMs(clockEntries, side, now))} used
        {budgetMin === null ? ', with no budget set' : ` of ${formatHoursAndMinutes(budgetMin)}`}
      </AppText>
      <Inline>
        <Button
          label={budgetLabel}
          accessibleName={`${budgetLabel} for ${sideLabel}`}
          variant="outline"
          size="small"
          onPress={() => setEditedFigure('budget')}
        />
        <Button
          label="Clerk’s figure"
          accessibleName={`Clerk’s figure for ${sideLabel}`}
          variant="outline"
          size="small"
          onPress={() => setEditedFigure('clerk')}
        />
      </Inline>
      {editedFigure && (
        <ClockFigureSheet figure={editedFigure} side={side} onHidden={() => setEditedFigure(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: SPACE.md } });
