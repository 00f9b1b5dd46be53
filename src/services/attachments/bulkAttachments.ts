import type { AttachmentTarget, StoredAttachment } from '../../rules/attaching/applyAttachments';
import type { Device } from '../../types/device';
import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import { CancelledError, getUserMessage } from '../../utils/errors';
import { getStageProgress } from '../../utils/progress';
import { compareText } from '../../utils/text';
import { storeAttachment } from './attachments';

interface AttachmentJob extends AttachmentTarget {
  file: PickedFile;
}

export interface StoreResult {
  storedFiles: StoredAttachment[];
  /** One message for each file that could not be stored. It names the file. */
  failures: string[];
  isCancelled: boolean;
}

const SORT_DIGIT_COUNT = 12;

/** Replaces each zip with its entries, of which only the directory is read. A bad zip stops no other file. */
export async function expandZips(
  pickedFiles: readonly PickedFile[],
  reportProgress: ReportProgress,
): Promise<{ files: PickedFile[]; failures: string[] }> {
  const fileGroups: PickedFile[][] = [];
  const failures: string[] = [];
  for (const [index, file] of pickedFiles.entries()) {
    await reportProgress(index, pickedFiles.length);
    try {
      const isZip = /\.zip$/i.test(file.name);
      const options = { reportProgress: getStageProgress(reportProgress, index, pickedFiles.length) };
      const files = isZip ? await (await import('../../readers/zip')).readZipEntries(file, options) : [file];
      if (files.length === 0) failures.push(`${file.name} holds no files.`);
      fileGroups.push(files);
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      failures.push(getUserMessage(error, `${file.name} couldn’t be read.`));
    }
  }
  // New exhibits are numbered in this order, in which "Photo 2" precedes "Photo 10".
  const files = fileGroups
    .flat()
    .map((file) => ({
      file,
      sortKey: file.name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(SORT_DIGIT_COUNT, '0')),
    }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ file }) => file);
  return { files, failures };
}

/** Stores the files one at a time, so that only one is in memory. After Cancel it resolves with those done. */
export async function storeAttachments(
  device: Device,
  caseId: string,
  jobs: readonly AttachmentJob[],
  reportProgress: ReportProgress,
): Promise<StoreResult> {
  const storedFiles: StoredAttachment[] = [];
  const failures: string[] = [];
  for (const [index, { file, exhibitId, number }] of jobs.entries()) {
    try {
      await reportProgress(index, jobs.length);
      const attachment = await storeAttachment(
        device,
        caseId,
        file,
        getStageProgress(reportProgress, index, jobs.length),
      );
      storedFiles.push({ exhibitId, number, attachment });
    } catch (error) {
      if (error instanceof CancelledError) return { storedFiles, failures, isCancelled: true };
      failures.push(
        getUserMessage(error, `${file.name} couldn’t be copied. The device may be out of space.`),
      );
    }
  }
  return { storedFiles, failures, isCancelled: false };
}
