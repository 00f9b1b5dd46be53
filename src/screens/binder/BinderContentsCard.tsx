import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ExhibitTile } from '../../components/ExhibitTile';
import { ListNotice } from '../../components/ListNotice';
import { Row } from '../../components/Row';
import { TruncatedList } from '../../components/TruncatedList';
import { countExhibitPages, getPrintableFile, splitIntoVolumes } from '../../rules/binder/binderContents';
import { getConfidentialityLabel } from '../../rules/confidentiality';
import type { BinderSettings } from '../../types/binder';
import type { CourtExhibit } from '../../types/courtCase';
import { formatCount, joinFacts } from '../../utils/text';
import { useMissingFileCheck } from './useMissingFileCheck';

interface BinderContentsCardProps {
  exhibits: readonly CourtExhibit[];
  output: BinderSettings['output'];
}

function describePages(exhibit: CourtExhibit): string {
  if (getPrintableFile(exhibit)) return formatCount(countExhibitPages(exhibit), 'page');
  if (exhibit.isWithheld) return 'Slip sheet: same file as a confidential exhibit';
  return exhibit.file ? 'Slip sheet: its file can’t be printed' : 'Slip sheet: no file attached';
}

export const BinderContentsCard = memo(function BinderContentsCard({
  exhibits,
  output,
}: BinderContentsCardProps) {
  const isFileMissing = useMissingFileCheck();
  const pageCount = exhibits.reduce((sum, exhibit) => sum + countExhibitPages(exhibit), 0);
  const slipSheetCount = exhibits.filter((exhibit) => !getPrintableFile(exhibit)).length;
  const volumeCount = output === 'binder' ? splitIntoVolumes(exhibits).length : 0;
  const summary = joinFacts([
    formatCount(exhibits.length, 'exhibit'),
    formatCount(pageCount, 'page'),
    slipSheetCount > 0 && formatCount(slipSheetCount, 'slip sheet'),
    volumeCount > 1 && `${volumeCount} volumes in one zip`,
  ]);

  return (
    <Card title="What goes in">
      <AppText variant="detail" color="secondary">
        {exhibits.length === 0 ? 'Nothing yet. Choose exhibits above.' : summary}
      </AppText>
      <ListNotice
        tone="danger"
        message="These exhibits’ files are missing from this device. Attach them again, or each gets a slip sheet."
        items={exhibits
          .filter((exhibit) => isFileMissing(getPrintableFile(exhibit)))
          .map(({ label }) => label)}
      />
      <TruncatedList
        items={exhibits}
        renderItem={(exhibit) => (
          <Row
            key={exhibit.id}
            variant="flat"
            title={exhibit.description}
            facts={joinFacts([describePages(exhibit), getConfidentialityLabel(exhibit)])}
            leading={<ExhibitTile exhibit={exhibit} />}
          />
        )}
      />
    </Card>
  );
});
