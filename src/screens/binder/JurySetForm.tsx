import { useMemo, useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExhibitTile } from '../../components/ExhibitTile';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { SwitchField } from '../../components/inputs/SwitchField';
import { ListNotice } from '../../components/ListNotice';
import { Row } from '../../components/Row';
import { ScrollPage } from '../../components/ScrollPage';
import { TruncatedList } from '../../components/TruncatedList';
import { getJuryFile, listAdmittedExhibits, listJurySetEntries } from '../../rules/binder/jurySet';
import { toCourtCase } from '../../rules/withholding/courtCase';
import { createJurySetFormat } from '../../services/binder/jurySetFormat';
import { DEFAULT_EXPORT_OPTIONS } from '../../types/exportFormat';
import { formatCount, joinFacts } from '../../utils/text';
import { useShareExport } from '../export/useShareExport';
import { useWithholding } from '../export/useWithholding';
import { MissingFilesCard } from './MissingFilesCard';
import { useMissingFileCheck } from './useMissingFileCheck';

const DECISION_LABELS = { include: 'Include', omit: 'Leave out' };

interface JurySetFormProps {
  admittedCount: number;
  /** One line for each admitted exhibit that needs the user's decision. */
  confidentialItems: string[];
}

export function JurySetForm({ admittedCount, confidentialItems }: JurySetFormProps) {
  const shareExport = useShareExport();
  const isFileMissing = useMissingFileCheck();
  const [decision, setDecision] = useState<keyof typeof DECISION_LABELS | null>(null);
  const [addsStickers, setAddsStickers] = useState(false);
  const includesConfidential = decision === 'include';
  const withholding = useWithholding(includesConfidential);

  const entries = useMemo(() => {
    const exhibits = withholding
      ? listAdmittedExhibits(toCourtCase(withholding, DEFAULT_EXPORT_OPTIONS))
      : [];
    return listJurySetEntries(
      exhibits.filter(({ isWithheld }) => !isWithheld),
      addsStickers,
    );
  }, [withholding, addsStickers]);
  const exhibitsWithoutFile = entries
    .map(({ exhibit }) => exhibit)
    .filter((exhibit) => !exhibit.file || isFileMissing(getJuryFile(exhibit)));
  const needsDecision = confidentialItems.length > 0 && decision === null;

  function shareJurySet() {
    const format = createJurySetFormat({ omitsWithheld: decision === 'omit', addsStickers });
    void shareExport('Making the jury set', format, { ...DEFAULT_EXPORT_OPTIONS, includesConfidential });
  }

  return (
    <>
      <ScrollPage>
        {confidentialItems.length > 0 && (
          <Card title="Admitted and confidential">
            <ListNotice
              tone="confidential"
              icon="lock-closed"
              message="Decide whether the jury gets these before you export the set."
              items={confidentialItems}
            />
            <ChoiceField
              label="Confidential exhibits"
              labels={DECISION_LABELS}
              value={decision}
              onChange={setDecision}
            />
          </Card>
        )}
        {exhibitsWithoutFile.length > 0 && <MissingFilesCard exhibits={exhibitsWithoutFile} />}
        <Card title="What goes in">
          <AppText variant="detail" color="secondary">
            {withholding
              ? `${entries.length} of ${formatCount(admittedCount, 'admitted exhibit')}, in a folder for each party. Ask the clerk which kinds of file the jury room can open.`
              : 'Checking the admitted exhibits…'}
          </AppText>
          <SwitchField
            label="Add exhibit stickers"
            hint="Turns PDFs and pictures into stamped PDFs, as in the binder."
            value={addsStickers}
            onChange={setAddsStickers}
          />
          <TruncatedList
            items={entries}
            renderItem={({ exhibit, directory, fileName }) => (
              <Row
                key={exhibit.id}
                variant="flat"
                title={fileName}
                facts={joinFacts([
                  directory,
                  exhibit.file?.kind === 'other' && 'Unchanged, with its metadata',
                ])}
                leading={<ExhibitTile exhibit={exhibit} />}
              />
            )}
          />
        </Card>
      </ScrollPage>
      <ActionBar>
        <Button
          label="Export jury set"
          icon="share-outline"
          disabled={needsDecision || entries.length === 0 || exhibitsWithoutFile.length > 0}
          onPress={shareJurySet}
        />
      </ActionBar>
    </>
  );
}
