import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Inline } from '../../../components/Inline';
import { Row } from '../../../components/Row';
import { Tile } from '../../../components/Tile';
import { isConfidential } from '../../../rules/confidentiality';
import { getStandingEntry } from '../../../rules/trial/exhibitRecord';
import { findRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import type { Exhibit } from '../../../types/exhibit';
import { joinFacts } from '../../../utils/text';
import { RecordStateBadge } from './RecordStateBadge';

interface RecordExhibitRowProps {
  exhibit: Exhibit;
  onPress: (exhibitId: string) => void;
}

export function RecordExhibitRow({ exhibit, onPress }: RecordExhibitRowProps) {
  const entry = useCaseData((caseData) => getStandingEntry(caseData.recordEntries, exhibit.id));
  const witnessName = useCaseData((caseData) => findRecord(caseData.witnesses, entry?.witnessId)?.name);
  return (
    <Row
      title={exhibit.title}
      leading={
        <Tile
          text={exhibit.label}
          {...(isConfidential(exhibit) && { tone: 'confidential', icon: 'lock-closed' })}
        />
      }
      onPress={() => onPress(exhibit.id)}
    >
      {entry && (
        <Inline style={styles.state}>
          <RecordStateBadge exhibitId={exhibit.id} />
          <AppText variant="caption" color="muted">
            {joinFacts([entry.trialDay !== null && `Day ${entry.trialDay}`, witnessName])}
          </AppText>
        </Inline>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ state: { rowGap: 0 } });
