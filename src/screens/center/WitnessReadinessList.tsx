import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { TruncatedList } from '../../components/TruncatedList';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { WitnessRow } from '../witnesses/WitnessRow';
import { CardEmptyState } from './CardEmptyState';

export function WitnessReadinessList() {
  const navigation = useNavigation<AppNavigation>();
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  return (
    <Card title="Witness readiness">
      {witnesses.length === 0 && (
        <CardEmptyState
          message="No witnesses yet."
          actionLabel="New witness"
          onPress={() => navigation.navigate('WitnessProfile')}
        />
      )}
      <TruncatedList
        items={witnesses}
        renderItem={(witness) => (
          <WitnessRow
            key={witness.id}
            witness={witness}
            onPress={() => navigation.navigate('WitnessProfile', { witnessId: witness.id })}
          />
        )}
      />
    </Card>
  );
}
