import { PAPERS } from '../../rules/papers/papers';
import type { ExportFormat } from '../../types/exportFormat';
import { BINDER_FORMATS } from '../binder/binderFormats';
import { MANIFEST_FORMAT, PACKET_FORMAT } from './caseFormats';
import { createPaperFormat } from './paperFormats';

/** Every kind of file that the app makes from a case, with default settings. The leak test runs each one. */
export const EXPORT_FORMATS: readonly ExportFormat[] = [
  MANIFEST_FORMAT,
  PACKET_FORMAT,
  ...PAPERS.flatMap((paper) => paper.fileTypes.map((fileType) => createPaperFormat(paper, fileType))),
  ...BINDER_FORMATS,
];
