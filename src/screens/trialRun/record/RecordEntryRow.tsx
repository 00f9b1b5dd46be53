import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tile } from '../../../components/Tile';
import { RECORD_ENTRY_LABELS } from '../../../constants/labels';
import { RECORD_ENTRY_TONES } from '../../../constants/tones';
import { findRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import type { RecordEntry } from '../../../types/trialRecord';
import { useEntryFacts } from './useEntryFacts';

interface RecordEntryRowProps {
  entry: RecordEntry;
  variant?: 'card' | 'flat';
  onPress: () => void;
}

export function RecordEntryRow({ entry, variant, onPress }: RecordEntryRowProps) {
  const exhibitLabel = useCaseData((caseData) => findRecord(caseData.exhibits, entry.exhibitId)?.label);
  return (
    <Row
      variant={variant}
      title={RECORD_ENTRY_LABELS[entry.kind]}
      facts={useEntryFacts(entry)}
      leading={<Tile text={exhibitLabel} tone={RECORD_ENTRY_TONES[entry.kind]} />}
      trailing={<Icon name="chevron-forward" color="muted" />}
      onPress={onPress}
    >
      {entry.note !== '' && (
        <AppText variant="detail" color="secondary" numberOfLines={4}>
          {entry.note}
        </AppText>
      )}
    </Row>
  );
}
