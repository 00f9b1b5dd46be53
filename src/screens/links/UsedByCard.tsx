import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { TruncatedList } from '../../components/TruncatedList';
import { listRecordUses, type RecordUse } from '../../rules/recordUses';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';

const ICON_BY_KIND: Record<RecordUse['kind'], IconName> = {
  witness: 'person-outline',
  event: 'calendar-outline',
  step: 'list-outline',
};

interface UsedByCardProps {
  /** The id of an exhibit, a clip or a witness. */
  recordId: string;
}

export function UsedByCard({ recordId }: UsedByCardProps) {
  const navigation = useNavigation<AppNavigation>();
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const events = useCaseData((caseData) => caseData.events);
  const steps = useCaseData((caseData) => caseData.steps);
  const uses = useMemo(
    () => listRecordUses({ witnesses, events, steps }, recordId),
    [witnesses, events, steps, recordId],
  );

  function openRecord({ id, kind }: RecordUse) {
    if (kind === 'witness') navigation.navigate('WitnessProfile', { witnessId: id });
    else if (kind === 'event') navigation.navigate('EventForm', { eventId: id });
    else navigation.navigate('StepForm', { stepId: id });
  }

  return (
    <Card title="Used by">
      {uses.length === 0 && (
        <AppText variant="detail" color="secondary">
          Nothing links to this yet.
        </AppText>
      )}
      <TruncatedList
        items={uses}
        renderItem={(recordUse) => (
          <Row
            key={recordUse.id}
            variant="flat"
            title={recordUse.title}
            facts={recordUse.facts}
            leading={<Tile icon={ICON_BY_KIND[recordUse.kind]} />}
            trailing={<Icon name="chevron-forward" color="muted" />}
            onPress={() => openRecord(recordUse)}
          />
        )}
      />
    </Card>
  );
}
