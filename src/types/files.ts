import type { ReportProgress } from './progress';

/** A file outside the app, chosen in a picker or dropped on the window. Nothing is read until requested. */
export interface PickedFile {
  name: string;
  byteSize: number;
  /** Reads the whole file, or the byte range from `start` up to but excluding `end`. */
  readBytes: (start?: number, end?: number) => Promise<Uint8Array>;
  /** Only on a zip entry, of which even a range is read by extracting it whole. Use it through `readWholeFile`. */
  extractBytes?: (reportProgress: ReportProgress) => Promise<Uint8Array>;
}

/** Appends one chunk to an output file. Writers stream through it so that memory stays bounded. */
export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** An output file in the cache. Exactly one of `share` and `discard` ends it. */
export interface ExportFile {
  writeChunk: WriteChunk;
  /** Opens the system share sheet, or downloads the file in a browser. */
  share: () => Promise<void>;
  discard: () => Promise<void>;
}

/** A URI that `Image` and the native PDF view can load. Call `release` when it is no longer displayed. */
interface FileUri {
  uri: string;
  release: () => void;
}

/** Permanent files, in one directory for each case. */
export interface FileStorage {
  writeFile: (caseId: string, storedName: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves to null when the file is missing. */
  readFile: (caseId: string, storedName: string) => Promise<Uint8Array | null>;
  /** Resolves to null when the file is missing. */
  openFileUri: (caseId: string, storedName: string) => Promise<FileUri | null>;
  listFileNames: (caseId: string) => Promise<string[]>;
  deleteFile: (caseId: string, storedName: string) => Promise<void>;
  deleteCaseDirectory: (caseId: string) => Promise<void>;
}
