import { Image } from 'react-native';
import type { DisplayFile } from '../types/board';
import type { Device } from '../types/device';
import type { Size } from '../types/geometry';
import type { PagedDocument, PageProps } from '../types/presentation';
import { memoizeByReference } from '../utils/memoize';

export type OpenResult = { status: 'ready'; document: PagedDocument } | { status: 'missing' | 'unreadable' };

type FileReference = Omit<DisplayFile, 'pageCount'>;

interface CacheEntry {
  result: Promise<OpenResult>;
  referenceCount: number;
}

const getDocumentCache = memoizeByReference((_device: Device) => new Map<string, CacheEntry>());

async function openImage(uri: string): Promise<PagedDocument> {
  // react-native-web implements only the callback form of getSize.
  const size = await new Promise<Size>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );

  function Page({ width, height, onLoad, onError }: PageProps) {
    return (
      <Image source={{ uri }} fadeDuration={0} onLoad={onLoad} onError={onError} style={{ width, height }} />
    );
  }

  return { Page, getPageSize: async () => size, close: () => undefined };
}

async function openDocument(
  device: Device,
  { caseId, storedName, kind, hasAnnotations }: FileReference,
): Promise<OpenResult> {
  const fileUri = await device.files.openFileUri(caseId, storedName);
  if (!fileUri) return { status: 'missing' };
  try {
    const document = await (kind === 'pdf'
      ? device.presentation.openPdf(fileUri.uri, hasAnnotations)
      : openImage(fileUri.uri));
    const close = () => {
      document.close();
      fileUri.release();
    };
    return { status: 'ready', document: { ...document, close } };
  } catch (error) {
    fileUri.release();
    throw error;
  }
}

/** Opens a PDF or an image once for all callers. It closes when the last caller has called `release`. */
export function acquireDocument(device: Device, file: FileReference) {
  const cache = getDocumentCache(device);
  const key = `${file.caseId}/${file.storedName}`;
  const entry = cache.get(key) ?? {
    result: openDocument(device, file).catch((): OpenResult => ({ status: 'unreadable' })),
    referenceCount: 0,
  };
  cache.set(key, entry);
  entry.referenceCount += 1;

  async function release() {
    // Awaiting first lets a component that mounts in the same commit take over the open document.
    const result = await entry.result;
    entry.referenceCount -= 1;
    if (entry.referenceCount > 0) return;
    cache.delete(key);
    if (result.status === 'ready') result.document.close();
  }

  return { result: entry.result, release };
}
