import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Tile } from '../../../components/Tile';
import { TruncatedList } from '../../../components/TruncatedList';
import { formatCite } from '../../../rules/cites/cites';
import { findRecord } from '../../../rules/records';
import { isTranscript, type CiteSource } from '../../../rules/trial/citeLinks';
import { useCaseData } from '../../../stores/StoreProvider';
import { formatCalendarDate } from '../../../utils/calendarDates';
import { joinFacts } from '../../../utils/text';

interface CiteSourceChoicesProps {
  candidates: readonly CiteSource[];
  onChoose: (source: CiteSource) => void;
}

export function CiteSourceChoices({ candidates, onChoose }: CiteSourceChoicesProps) {
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  if (candidates.length === 0) {
    return (
      <Notice message="The source that this line names doesn’t hold this cite. Check the cite, or import the rest of the transcript." />
    );
  }
  return (
    <>
      <AppText variant="cardTitle">Which transcript does this cite mean?</AppText>
      <TruncatedList
        items={candidates}
        renderItem={(source) => (
          <Row
            key={source.id}
            variant="flat"
            title={isTranscript(source) ? source.name : formatCite(source.source, source)}
            facts={joinFacts([
              findRecord(witnesses, source.witnessId)?.name,
              source.date && formatCalendarDate(source.date),
            ])}
            leading={<Tile icon={isTranscript(source) ? 'book-outline' : 'chatbox-ellipses-outline'} />}
            onPress={() => onChoose(source)}
          />
        )}
      />
      <AppText variant="detail" color="muted">
        A cite opens in one tap when the outline has the transcript’s name just before it.
      </AppText>
    </>
  );
}
