import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useDevice } from '../../../components/DeviceContext';
import { defineStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/scales';
import { CHARGED_SIDE_LABELS } from '../../../constants/trialLabels';
import { startClock, stopClock } from '../../../rules/trial/clockEdits';
import { getRunningInterval } from '../../../rules/trial/clockTotals';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { listKeys } from '../../../utils/collections';

const STATE_LABELS = { ...CHARGED_SIDE_LABELS, off: 'Off' };

/** One tap moves the clock to another side. */
export function ClockSwitch() {
  const styles = useStyles();
  const { playHapticFeedback } = useDevice();
  const { tryEditCase } = useCaseEdits();
  const currentState = useCaseData((caseData) => getRunningInterval(caseData.clockEntries)?.side ?? 'off');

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
      {listKeys(STATE_LABELS).map((state) => (
        <Touchable
          key={state}
          role="radio"
          aria-checked={state === currentState}
          onPress={() => switchClock(state)}
          style={[styles.segment, state === currentState && styles.selected]}
        >
          <AppText variant="button" color={state === currentState ? 'onBand' : 'teal'}>
            {STATE_LABELS[state]}
          </AppText>
        </Touchable>
      ))}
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
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: palette.tealFill },
}));
