import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { defineStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/scales';
import { getStopwatchMs, startStopwatch, stopStopwatch } from '../../../rules/trial/stopwatch';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { TrialStep } from '../../../types/trialStep';
import { formatStopwatch, roundToMinutes } from '../../../utils/durations';
import { useCurrentTime } from '../../../components/useCurrentTime';

interface StopwatchButtonProps {
  step: TrialStep;
}

export function StopwatchButton({ step }: StopwatchButtonProps) {
  const styles = useStyles();
  const { tryEditCase } = useCaseEdits();
  const elapsedMs = getStopwatchMs(step, useCurrentTime());
  const isRunning = step.stopwatchStartedAt !== null;
  const isOverPlan = step.plannedMin > 0 && roundToMinutes(elapsedMs) > step.plannedMin;

  function toggleStopwatch() {
    void tryEditCase({
      label: isRunning ? 'Paused the stopwatch' : 'Started the stopwatch',
      rule: (caseData, { now }) =>
        isRunning ? stopStopwatch(caseData, now) : startStopwatch(caseData, step.id, now),
    });
  }

  return (
    <Touchable
      label={`${isRunning ? 'Pause' : 'Start'} stopwatch, ${formatStopwatch(elapsedMs)}`}
      onPress={toggleStopwatch}
      style={styles.button}
    >
      <Icon name={isRunning ? 'pause' : 'play'} size={22} color="tealText" />
      <View>
        <AppText isFigure variant="heading" color={isOverPlan ? 'danger' : 'text'}>
          {formatStopwatch(elapsedMs)}
        </AppText>
        {step.plannedMin > 0 && (
          <AppText variant="caption" color="secondary">
            {isOverPlan ? 'over' : 'of'} {step.plannedMin} min
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 60,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1.5,
    borderColor: palette.tealText,
    borderRadius: RADIUS.control,
  },
}));
