import { Badge } from '../../../components/Badge';
import { SHORT_ENTRY_LABELS } from '../../../constants/labels';
import { RECORD_ENTRY_TONES } from '../../../constants/tones';
import { getStandingEntry } from '../../../rules/trial/exhibitRecord';
import { useCaseData } from '../../../stores/StoreProvider';

interface RecordStateBadgeProps {
  exhibitId: string;
}

/** Renders nothing for an exhibit that has not come up in court. */
export function RecordStateBadge({ exhibitId }: RecordStateBadgeProps) {
  const entry = useCaseData((caseData) => getStandingEntry(caseData.recordEntries, exhibitId));
  return entry && <Badge label={SHORT_ENTRY_LABELS[entry.kind]} tone={RECORD_ENTRY_TONES[entry.kind]} />;
}
