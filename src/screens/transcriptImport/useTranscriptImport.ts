import { useCallback, useState } from 'react';
import { useDevice } from '../../components/DeviceContext';
import { useLongTask } from '../../components/LongTaskProvider';
import { showErrorToast } from '../../components/toast';
import { useFilePicker } from '../../components/useFilePicker';
import { addTranscripts } from '../../rules/transcripts/addTranscripts';
import type { PendingImport } from '../../rules/transcripts/pendingImport';
import { readTranscriptFiles, type RefusedFile } from '../../services/transcripts/transcriptImport';
import { useCaseStore } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { PickedFile } from '../../types/files';
import { formatCount } from '../../utils/text';

/** The files under review. Nothing enters the case before `saveImports`, which is one edit. */
export function useTranscriptImport() {
  const device = useDevice();
  const caseStore = useCaseStore();
  const runLongTask = useLongTask();
  const { tryEditCase } = useCaseEdits();
  const [imports, setImports] = useState<PendingImport[]>([]);
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);
  const [isBusy, setIsBusy] = useState(false);

  async function addFiles(files: PickedFile[]) {
    if (files.length === 0 || isBusy) return;
    setIsBusy(true);
    try {
      const request = { files, caseData: caseStore.getState().caseData, pendingImports: imports };
      const result = await runLongTask(`Reading ${formatCount(files.length, 'file')}`, (reportProgress) =>
        readTranscriptFiles(device, request, reportProgress),
      );
      setImports(result.imports);
      setRefusedFiles(result.refusedFiles);
    } catch (error) {
      showErrorToast(error, 'Couldn’t read the files. Try again.');
    }
    setIsBusy(false);
  }

  const chooseFiles = useFilePicker({ multiple: true }, addFiles);

  const updateImport = useCallback((next: PendingImport) => {
    setImports((current) =>
      current.map((other) => (other.transcript.id === next.transcript.id ? next : other)),
    );
  }, []);

  const removeImport = useCallback((transcriptId: string) => {
    setImports((current) => current.filter(({ transcript }) => transcript.id !== transcriptId));
  }, []);

  async function saveImports(): Promise<boolean> {
    setIsBusy(true);
    const isSaved = await runLongTask('Saving', (reportProgress) =>
      tryEditCase({
        label: `Imported ${formatCount(imports.length, 'transcript')}`,
        rule: (caseData, context) => addTranscripts(caseData, imports, context),
        offersUndo: true,
        reportProgress,
      }),
    ).catch(() => false);
    // After a save the screen closes, and must not take a second tap meanwhile.
    if (!isSaved) setIsBusy(false);
    return isSaved;
  }

  return { imports, refusedFiles, isBusy, addFiles, chooseFiles, updateImport, removeImport, saveImports };
}
