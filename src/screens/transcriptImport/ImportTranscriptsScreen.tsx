import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { TruncatedList } from '../../components/TruncatedList';
import { SPACE } from '../../constants/scales';
import { useFileDrop } from '../../components/useFileDrop';
import { findRecord } from '../../rules/records';
import { getTranscriptNameError } from '../../rules/transcripts/transcriptEdits';
import { useCaseData } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { PendingImportCard } from './PendingImportCard';
import { useTranscriptImport } from './useTranscriptImport';

export function ImportTranscriptsScreen({ navigation }: ScreenProps<'ImportTranscripts'>) {
  const { imports, refusedFiles, isBusy, addFiles, chooseFiles, updateImport, removeImport, saveImports } =
    useTranscriptImport();
  const hasImports = imports.length > 0;
  const { requestClose, closeForm } = useLeaveGuard({ isChanged: hasImports }, navigation.goBack);
  useFileDrop(addFiles);

  const pendingTranscripts = imports.map(({ transcript }) => transcript);
  // While the import is being saved, its transcripts are in the case too.
  const otherTranscripts = useCaseData((caseData) => caseData.transcripts).filter(
    ({ id }) => !findRecord(pendingTranscripts, id),
  );
  const allTranscripts = [...otherTranscripts, ...pendingTranscripts];

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (refusedFiles.length > 0) scrollRef.current?.scrollTo({ y: 0 });
  }, [refusedFiles]);

  return (
    <Screen>
      <DetailHeader
        title="Import transcripts"
        subtitle={hasImports ? 'Check the details and the pages' : undefined}
        onBack={requestClose}
      />
      <ScrollPage scrollRef={scrollRef}>
        {refusedFiles.map(({ fileName, reason }, index) => (
          <Notice key={index} tone="danger" message={`Can’t import ${fileName}. ${reason}`} />
        ))}
        <TruncatedList
          items={imports}
          gap={SPACE.md}
          renderItem={(pendingImport) => (
            <PendingImportCard
              key={pendingImport.transcript.id}
              pendingImport={pendingImport}
              nameError={getTranscriptNameError(pendingImport.transcript, allTranscripts)}
              startsWithPreview={imports.length === 1}
              onChange={updateImport}
              onRemove={removeImport}
            />
          )}
        />
        {hasImports ? (
          <Button label="Add more files" icon="add" variant="outline" onPress={chooseFiles} />
        ) : (
          <EmptyState
            icon="book-outline"
            message="Import what the reporter sent."
            detail="Text, .ptf or PDF, full-size or condensed, several at once. Cites use the printed page and line numbers."
          >
            <Button label="Choose files" icon="folder-open-outline" onPress={chooseFiles} />
          </EmptyState>
        )}
      </ScrollPage>
      {hasImports && (
        <ActionBar>
          <Button
            label={`Import ${formatCount(imports.length, 'transcript')}`}
            disabled={isBusy}
            onPress={async () => {
              if (await saveImports()) await closeForm();
            }}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
