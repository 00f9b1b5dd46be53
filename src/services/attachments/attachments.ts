import { MAX_ATTACHMENT_BYTES, MAX_DIRECT_PNG_PIXELS } from '../../constants/attachments';
import { detectFileFormat, type ImageFormat } from '../../readers/attachments/fileFormat';
import { declaresTransparency, isImageTruncated } from '../../readers/attachments/imageStructure';
import { canEmbedPng, readPngStructure } from '../../readers/attachments/pngStructure';
import { readWholeFile } from '../../readers/pickedFile';
import type { Device } from '../../types/device';
import type { Attachment } from '../../types/exhibit';
import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import type { StoredFile } from '../../types/storedFile';
import { formatByteSize } from '../../utils/byteSize';
import { UserError } from '../../utils/errors';
import { getExtension, removeExtension } from '../../utils/fileExtensions';
import { toSafeFileName } from '../../utils/fileNames';
import { getMimeType } from '../../utils/mimeTypes';
import { ignoreProgress, scaleProgress, waitCancellably } from '../../utils/progress';
import { writeAndShareFile } from '../sharing';
import { storeFile } from '../storedFiles';

/** A file with one of these extensions and unrecognized content is damaged, not of another kind. */
const VERIFIED_EXTENSIONS = ['pdf', 'jpg', 'jpeg', 'png'];
/** The fraction of a file's progress at which each stage ends. Storing it takes the rest. */
const STAGE_ENDS = { reading: 0.7, inspection: 0.8 };

function createDamagedFileError(fileName: string): UserError {
  return new UserError(`${fileName} is damaged and can’t be opened. Get a new copy of it.`);
}

async function readPickedFile(file: PickedFile, reportProgress: ReportProgress): Promise<Uint8Array> {
  if (file.byteSize > MAX_ATTACHMENT_BYTES) {
    throw new UserError(`${file.name} is over the limit of ${formatByteSize(MAX_ATTACHMENT_BYTES)} a file.`);
  }
  const bytes = await readWholeFile(file, reportProgress);
  if (bytes.length === 0) throw new UserError(`${file.name} is empty.`);
  return bytes;
}

async function describePdf(
  bytes: Uint8Array,
  fileName: string,
  reportProgress: () => Promise<void>,
): Promise<Partial<Attachment>> {
  const { inspectPdf } = await waitCancellably(import('../../readers/pdfChunk'), reportProgress);
  const inspection = await inspectPdf(bytes);
  await reportProgress();
  if (inspection.status === 'readable') {
    return { kind: 'pdf', pageCount: inspection.pageCount, hasAnnotations: inspection.hasAnnotations };
  }
  if (inspection.status === 'unpaged') return { kind: 'other' };
  if (inspection.status === 'damaged') throw createDamagedFileError(fileName);
  throw new UserError(`${fileName} needs a password. Save a copy without the password and attach that.`);
}

/** Resolves to null when the device cannot decode the image, as Chromium cannot decode HEIC. */
async function storeRendition(
  device: Device,
  caseId: string,
  original: StoredFile,
): Promise<StoredFile | null> {
  const source = await device.files.openFileUri(caseId, original.storedName);
  if (!source) throw new Error(`Stored file ${original.storedName} is missing after its write.`);
  const jpegBytes = await device.media.convertToJpeg(source.uri).catch(() => null);
  source.release();
  return jpegBytes && storeFile(device, caseId, jpegBytes, 'jpg');
}

function shouldConvertImage(device: Device, bytes: Uint8Array, format: ImageFormat): boolean {
  if (format === 'jpg') return false;
  if (format === 'png') {
    const png = readPngStructure(bytes);
    if (png.width * png.height <= MAX_DIRECT_PNG_PIXELS && canEmbedPng(png)) return false;
  }
  return device.media.canFlattenTransparency || !declaresTransparency(bytes, format);
}

/**
 * Copies the bytes of `file`, unchanged, into the case's directory. Rejects with a `UserError` that names
 * the file when it is empty, over the size limit, damaged or needs a password. A file that was written in spite
 * of Cancel is removed when the case is next opened.
 */
export async function storeAttachment(
  device: Device,
  caseId: string,
  file: PickedFile,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<Attachment> {
  const bytes = await readPickedFile(file, scaleProgress(reportProgress, 0, STAGE_ENDS.reading));
  const extension = getExtension(file.name);
  const format = detectFileFormat(bytes, extension);

  async function storeOriginal(): Promise<Attachment> {
    const storedFile = await waitCancellably(storeFile(device, caseId, bytes, format ?? extension), () =>
      reportProgress(STAGE_ENDS.inspection, 1),
    );
    return {
      ...storedFile,
      originalName: file.name,
      mimeType: getMimeType(format ?? extension),
      kind: 'other',
      pageCount: null,
      rendition: null,
    };
  }

  if (format === null) {
    if (VERIFIED_EXTENSIONS.includes(extension)) throw createDamagedFileError(file.name);
    return storeOriginal();
  }

  if (format === 'pdf') {
    const pdfFields = await describePdf(bytes, file.name, () => reportProgress(STAGE_ENDS.reading, 1));
    return { ...(await storeOriginal()), ...pdfFields };
  }

  if (isImageTruncated(bytes, format)) throw createDamagedFileError(file.name);
  const original = await storeOriginal();
  const rendition = shouldConvertImage(device, bytes, format)
    ? await storeRendition(device, caseId, original)
    : null;
  const isDisplayable = format === 'jpg' || format === 'png' || rendition !== null;
  return isDisplayable ? { ...original, kind: 'image', pageCount: 1, rendition } : original;
}

/** Shares the original bytes under the name that the file was attached with. */
export async function shareAttachment(device: Device, caseId: string, attachment: Attachment): Promise<void> {
  const { storedName, originalName, mimeType } = attachment;
  const bytes = await device.files.readFile(caseId, storedName);
  if (!bytes) throw new UserError('This file is missing from the device. Attach it again.');
  const extension = getExtension(originalName) || getExtension(storedName);
  await writeAndShareFile(device, {
    fileName: `${toSafeFileName(removeExtension(originalName))}.${extension}`,
    mimeType,
    writeContent: (writeChunk) => writeChunk(bytes),
  });
}
