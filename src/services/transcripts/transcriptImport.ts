import { createPendingImport, type PendingImport } from '../../rules/transcripts/pendingImport';
import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import { CancelledError, getUserMessage, UserError } from '../../utils/errors';
import { getStageProgress } from '../../utils/progress';
import { storeTranscriptPages } from './transcriptFiles';

export interface RefusedFile {
  fileName: string;
  reason: string;
}

interface ReadRequest {
  files: readonly PickedFile[];
  caseData: CaseData;
  /** Files read earlier and not yet imported. The result starts with them. */
  pendingImports: readonly PendingImport[];
}

/**
 * Reads each file and stores its text, so that only previews stay in memory. A stored file that is never
 * imported is removed when the case is next opened.
 */
export async function readTranscriptFiles(
  device: Device,
  { files, caseData, pendingImports }: ReadRequest,
  reportProgress: ReportProgress,
): Promise<{ imports: PendingImport[]; refusedFiles: RefusedFile[] }> {
  const { readTranscript } = await import('../../readers/transcript/readTranscript');
  const imports = [...pendingImports];
  const refusedFiles: RefusedFile[] = [];

  for (const [index, file] of files.entries()) {
    try {
      const parsed = await readTranscript(file, getStageProgress(reportProgress, index, files.length));
      const citablePages = parsed.pages.filter(({ lines }) => lines.length > 0);
      const textFile = await storeTranscriptPages(device, caseData.details.id, citablePages).catch(
        (cause: unknown) => {
          throw new UserError('Couldn’t store this transcript. The device may be out of space.', { cause });
        },
      );
      const transcripts = [...caseData.transcripts, ...imports.map(({ transcript }) => transcript)];
      const readFile = { ...parsed, id: device.createId(), fileName: file.name, textFile };
      imports.push(createPendingImport(readFile, { transcripts, witnesses: caseData.witnesses }));
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      refusedFiles.push({
        fileName: file.name,
        reason: getUserMessage(error, 'Couldn’t read this file. Choose it again.'),
      });
    }
    await reportProgress(index + 1, files.length);
  }
  return { imports, refusedFiles };
}
