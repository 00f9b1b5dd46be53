import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useDevice } from '../../../components/DeviceContext';
import { defineStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { CHARGED_SIDE_LABELS } from '../../../constants/labels';
import { RADIUS, SPACE } from '../../../constants/scales';
import { startClock, stopClock } from '../../../rules/trial/clockEdits';
import { formatTimeLeft, getRunningInterval } from '../../../rules/trial/clockTotals';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { listKeys } from '../../../utils/collections';
import { useCurrentTime } from '../../../components/useCurrentTime';

const STATE_LABELS = { ...CHARGED_SIDE_LABELS, off: 'Off' };

/** One tap moves the clock to another side. */
export function ClockSwitch() {
  const styles = useStyles();
  const { playHapticFeedback } = useDevice();
  const { tryEditCase } = useCaseEdits();
  const now = useCurrentTime();
  const clockEntries = useCaseData((caseData) => caseData.clockEntries);
  const currentState = getRunningInterval(clockEntries)?.side ?? 'off';

  function switchClock(state: keyof typeof STATE_LABELS) {
    if (state === currentState) return;
    playHapticFeedback();
    void tryEditCase({
      label: `Switched the clock to ${STATE_LABELS[state]}`,
      offersUndo: true,
      rule: (caseData, context) =>
        state === 'off' ? stopClock(caseData, context.now) : startClock(caseData, state, context),
    });
  }

  return (
    <View role="radiogroup" aria-label="Clock" style={styles.track}>
      {listKeys(STATE_LABELS).map((state) => {
        const isSelected = state === currentState;
        const color = isSelected ? 'onBand' : 'teal';
        const timeLeft =
          state === 'us' || state === 'them' ? formatTimeLeft(clockEntries, state, now) : undefined;
        return (
          <Touchable
            key={state}
            role="radio"
            label={STATE_LABELS[state]}
            accessibilityHint={timeLeft}
            aria-checked={isSelected}
            onPress={() => switchClock(state)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="button" color={color}>
              {STATE_LABELS[state]}
            </AppText>
            {timeLeft !== undefined && (
              <AppText isFigure variant="caption" color={color}>
                {timeLeft}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: RADIUS.control,
    backgroundColor: palette.tones.teal.fill,
  },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: palette.tealFill },
}));
