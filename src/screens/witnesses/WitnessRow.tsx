import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { EXAM_TYPE_LABELS, PREP_STATUS_LABELS, WITNESS_SIDE_LABELS } from '../../constants/labels';
import { PREP_STATUS_TONES } from '../../constants/tones';
import type { Witness } from '../../types/witness';
import { joinFacts } from '../../utils/text';

interface WitnessRowProps {
  witness: Witness;
  onPress: () => void;
}

export function WitnessRow({ witness: { name, side, examType, prepStatus }, onPress }: WitnessRowProps) {
  return (
    <Row
      variant="flat"
      title={name}
      facts={joinFacts([WITNESS_SIDE_LABELS[side], EXAM_TYPE_LABELS[examType]])}
      trailing={<Badge label={PREP_STATUS_LABELS[prepStatus]} tone={PREP_STATUS_TONES[prepStatus]} />}
      onPress={onPress}
    />
  );
}
