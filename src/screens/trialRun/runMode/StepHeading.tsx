import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { defineStyles } from '../../../components/theme';
import { STEP_TYPE_LABELS } from '../../../constants/labels';
import { RADIUS, SPACE } from '../../../constants/scales';
import { findRecord, findRecords } from '../../../rules/records';
import { createClipLink } from '../../../rules/trial/citeLinks';
import { getExaminationOutline } from '../../../rules/witnesses/outline';
import { useCaseData } from '../../../stores/StoreProvider';
import type { AppNavigation } from '../../../types/navigation';
import type { TrialStep } from '../../../types/trialStep';
import { joinFacts } from '../../../utils/text';
import { CourtDayRow } from '../courtDay/CourtDayRow';
import { EvidenceButtons, type EvidenceTarget } from './EvidenceButtons';

interface StepHeadingProps {
  step: TrialStep;
  /** Given when the witness's outline already has ticks. */
  onResume?: () => void;
  onOpenEvidence: (target: EvidenceTarget) => void;
}

export function StepHeading({ step, onResume, onOpenEvidence }: StepHeadingProps) {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const witness = useCaseData((caseData) => findRecord(caseData.witnesses, step.witnessId));
  const hasOutline = useCaseData((caseData) => getExaminationOutline(caseData, step.witnessId) !== '');
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const clips = useCaseData((caseData) => caseData.clips);
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  return (
    <View style={styles.container}>
      <CourtDayRow isHiddenInCourt />
      <View>
        <AppText variant="label" color="secondary">
          {joinFacts([STEP_TYPE_LABELS[step.type], witness?.name])}
        </AppText>
        <AppText role="heading" aria-level={2} variant="hero">
          {step.title}
        </AppText>
      </View>
      {step.hotCue !== '' && (
        <View style={styles.hotCue}>
          <AppText variant="smallLabel" color="warning">
            Hot cue
          </AppText>
          <AppText variant="large">{step.hotCue}</AppText>
        </View>
      )}
      {onResume && (
        <Button label="Go to where you left off" icon="arrow-down" variant="outline" onPress={onResume} />
      )}
      {step.exhibitIds.length + step.clipIds.length > 0 && (
        <EvidenceButtons
          exhibits={findRecords(exhibits, step.exhibitIds)}
          citeLinks={findRecords(clips, step.clipIds).map((clip) => createClipLink({ transcripts }, clip))}
          onOpen={onOpenEvidence}
        />
      )}
      {witness && !hasOutline && (
        <Notice
          tone="teal"
          icon="list-outline"
          message={`${witness.name} has no outline, exhibits or clips.`}
          actions={[
            {
              label: 'Open witness profile',
              onPress: () => navigation.navigate('WitnessProfile', { witnessId: witness.id }),
            },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { gap: SPACE.md, paddingBottom: SPACE.lg },
  hotCue: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tones.warning.fill,
  },
}));
