import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { TruncatedList } from '../../components/TruncatedList';
import { EXAM_TYPE_LABELS, PREP_STATUS_LABELS, WITNESS_SIDE_LABELS } from '../../constants/labels';
import { PREP_STATUS_TONES } from '../../constants/tones';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/routes/navigation';
import { joinFacts } from '../../utils/text';
import { CardEmptyState } from './CardEmptyState';

export function WitnessReadinessList() {
  const navigation = useNavigation<AppNavigation>();
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  return (
    <Card title="Witness readiness">
      {witnesses.length === 0 && (
        <CardEmptyState
          message="No witnesses yet."
          actionLabel="Add a witness"
          onPress={() => navigation.navigate('WitnessProfile')}
        />
      )}
      <TruncatedList
        items={witnesses}
        renderItem={({ id, name, side, examType, prepStatus }) => (
          <Row
            key={id}
            variant="flat"
            title={name}
            facts={joinFacts([WITNESS_SIDE_LABELS[side], EXAM_TYPE_LABELS[examType]])}
            trailing={<Badge label={PREP_STATUS_LABELS[prepStatus]} tone={PREP_STATUS_TONES[prepStatus]} />}
            onPress={() => navigation.navigate('WitnessProfile', { witnessId: id })}
          />
        )}
      />
    </Card>
  );
}
