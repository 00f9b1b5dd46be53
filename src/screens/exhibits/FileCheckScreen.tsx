import { useMemo, useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { useDevice } from '../../components/DeviceContext';
import { useLongTask } from '../../components/LongTaskProvider';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { Tile } from '../../components/Tile';
import { showErrorToast } from '../../components/toast';
import { buildFileReport, type FileFinding, type FileStatuses } from '../../rules/exhibits/fileReport';
import { verifyCaseFiles } from '../../services/attachments/fileChecks';
import { useCaseData, useCaseStore } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/text';

export function FileCheckScreen({ navigation }: ScreenProps<'FileCheck'>) {
  const device = useDevice();
  const caseStore = useCaseStore();
  const runLongTask = useLongTask();
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  const [statuses, setStatuses] = useState<FileStatuses | null>(null);
  const report = useMemo(
    () => buildFileReport({ exhibits, transcripts }, statuses ?? new Map()),
    [exhibits, transcripts, statuses],
  );

  async function checkAllFiles() {
    const { caseData } = caseStore.getState();
    setStatuses(null);
    try {
      setStatuses(
        await runLongTask('Checking files', (reportProgress) =>
          verifyCaseFiles(device, caseData, reportProgress),
        ),
      );
    } catch (error) {
      showErrorToast(error, 'Couldn’t check the files. Try again.');
    }
  }

  function renderSummary() {
    if (!statuses) {
      return (
        <Notice
          tone="teal"
          icon="shield-outline"
          message="Before trial, check that every exhibit and transcript file is still on this device and unchanged since it was added."
        />
      );
    }
    const intactFiles = [
      formatCount(report.intactExhibitCount, 'exhibit file'),
      ...(transcripts.length > 0 ? [formatCount(report.intactTranscriptCount, 'transcript')] : []),
    ].join(' and ');
    return report.failures.length === 0 ? (
      <Notice
        tone="success"
        icon="shield-checkmark-outline"
        message={`Verified ${intactFiles}. None is missing or changed.`}
      />
    ) : (
      <Notice
        tone="danger"
        message={`${formatCount(report.failures.length, 'file')} failed the check. Add each one again, or restore a backup. Verified ${intactFiles}.`}
      />
    );
  }

  function renderFinding({ id, exhibitLabel, title, messages }: FileFinding) {
    return (
      <Row
        title={title}
        leading={exhibitLabel ? <Tile text={exhibitLabel} /> : <Tile icon="reader-outline" />}
        onPress={exhibitLabel ? () => navigation.navigate('ExhibitForm', { exhibitId: id }) : undefined}
      >
        {messages.map((message) => (
          <AppText key={message} variant="caption" color="secondary">
            {message}
          </AppText>
        ))}
      </Row>
    );
  }

  return (
    <Screen>
      <DetailHeader title="Check files" onBack={navigation.goBack} />
      <SectionedList
        header={renderSummary()}
        sections={[
          { title: 'Failed the check', items: report.failures },
          { title: 'File and Bates warnings', items: report.warnings },
          { title: 'Active exhibits with no file', items: report.withoutFile },
        ]}
        renderItem={renderFinding}
      />
      <ActionBar>
        <Button label="Check all files" icon="shield-checkmark-outline" onPress={checkAllFiles} />
      </ActionBar>
    </Screen>
  );
}
