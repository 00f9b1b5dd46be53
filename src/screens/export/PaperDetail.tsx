import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { SwitchField } from '../../components/inputs/SwitchField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { filterWithheldItems, listPaperRows } from '../../rules/papers/papers';
import { createPaperFormat } from '../../services/exports/paperFormats';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import type { PaperFileType } from '../../types/paper';
import type { PaperDefinition } from '../../types/paperDefinition';
import { formatCount } from '../../utils/text';
import { CaptionNotice } from './CaptionNotice';
import { ConfidentialSwitch } from './ConfidentialSwitch';
import { PaperContents } from './PaperContents';
import { SubjectField } from './SubjectField';
import { useExportOptions } from './useExportOptions';
import { usePaperPreview } from './usePaperPreview';
import { useShareExport } from './useShareExport';
import { useWithholding } from './useWithholding';
import { WithheldCard } from './WithheldCard';

const FILE_TYPE_LABELS: Record<PaperFileType, string> = { pdf: 'PDF', docx: 'Word', xlsx: 'Excel' };
const AUDIENCE_LABELS = { team: 'For the team · Attorney work product', court: 'For the court' };

interface PaperDetailProps {
  definition: PaperDefinition;
  initialSubjectId?: string;
  onClose: () => void;
}

export function PaperDetail({ definition, initialSubjectId, onClose }: PaperDetailProps) {
  const { key: paperKey, name, audience, fileTypes, optionNames } = definition;
  const navigation = useNavigation<AppNavigation>();
  const shareExport = useShareExport();
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  const clips = useCaseData((caseData) => caseData.clips);
  const [fileType, setFileType] = useState(fileTypes[0]);
  const [chosenSubjectId, setChosenSubjectId] = useState(initialSubjectId);
  const { options, changeOptions } = useExportOptions();
  const withholding = useWithholding(options.includesConfidential);
  const preview = usePaperPreview(withholding, { definition, options, subjectId: chosenSubjectId });

  const { paper, errorMessage, subjects = [], omittedImpeachmentCount = 0 } = preview ?? {};
  const subjectId = subjects.find(({ id }) => id === chosenSubjectId)?.id ?? preview?.subjectId ?? '';
  const hasRows = paper !== undefined && listPaperRows(paper).length > 0;
  const offersImpeachment =
    optionNames.includes('includesImpeachment') &&
    (options.includesImpeachment || omittedImpeachmentCount > 0);
  const fileTypeLabels = Object.fromEntries(
    fileTypes.map((type) => [type, FILE_TYPE_LABELS[type]]),
  ) as typeof FILE_TYPE_LABELS;
  const withheldItems =
    withholding && preview
      ? filterWithheldItems(withholding.withheldItems, definition, subjectId, {
          witnesses,
          transcripts,
          clips,
        })
      : undefined;

  return (
    <Screen>
      <DetailHeader title={name} subtitle={AUDIENCE_LABELS[audience]} onBack={onClose} />
      <ScrollPage>
        {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
        {paper && !hasRows && <Notice message={definition.emptyMessage} />}
        {audience === 'court' && (hasRows || !paper) && <CaptionNotice />}
        <Card>
          {definition.subjects && (
            <SubjectField
              label={definition.subjects.label}
              subjects={subjects}
              value={subjectId}
              onChange={setChosenSubjectId}
            />
          )}
          <ChoiceField label="File type" labels={fileTypeLabels} value={fileType} onChange={setFileType} />
          {optionNames.includes('includesConfidential') && (
            <ConfidentialSwitch
              value={options.includesConfidential}
              onChange={(includesConfidential) => changeOptions({ includesConfidential })}
            />
          )}
          {offersImpeachment && (
            <SwitchField
              label="Include impeachment-only exhibits"
              hint={
                options.includesImpeachment
                  ? 'Anyone who reads this list will see them.'
                  : `${formatCount(omittedImpeachmentCount, 'exhibit')} left out, not yet offered.`
              }
              value={options.includesImpeachment}
              onChange={(includesImpeachment) => changeOptions({ includesImpeachment })}
            />
          )}
        </Card>
        <WithheldCard items={withheldItems} explanation={definition.withheld.explanation} />
        {paper && (
          <PaperContents
            definition={definition}
            paper={paper}
            onEditColumns={() => navigation.navigate('PaperColumns', { paperKey })}
          />
        )}
      </ScrollPage>
      <ActionBar>
        <Button
          label={`Export as ${FILE_TYPE_LABELS[fileType]}`}
          icon="share-outline"
          disabled={!hasRows}
          onPress={() =>
            shareExport(
              `Making the ${FILE_TYPE_LABELS[fileType]} file`,
              createPaperFormat(definition, fileType, subjectId),
              options,
            )
          }
        />
      </ActionBar>
    </Screen>
  );
}
