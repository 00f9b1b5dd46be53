import type { CaseData } from './caseData';
import type { CourtCase } from './courtCase';
import type { Device } from './device';
import type { FilteredCase } from './filteredCase';
import type { ReportProgress } from './progress';

export interface ExportOptions {
  includesConfidential: boolean;
  /** Court documents only: also list impeachment-only exhibits that have not been offered. */
  includesImpeachment: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  includesConfidential: false,
  includesImpeachment: false,
};

export interface ExportContext {
  device: Device;
  reportProgress: ReportProgress;
  /** Shows `message` to the user when the export has been shared. */
  reportWarning: (message: string) => void;
}

interface AudienceFormat<Audience, Source> {
  /** Unique in `EXPORT_FORMATS`: "exhibitList.pdf". */
  key: string;
  audience: Audience;
  /** Writes and shares each file with `writeAndShareFile`. */
  exportFiles: (source: Source, context: ExportContext) => Promise<void>;
}

/** The audience decides which view of the case `runExport` passes to the format. */
export type ExportFormat =
  | AudienceFormat<'team', FilteredCase>
  | AudienceFormat<'court', CourtCase>
  | AudienceFormat<'backup', CaseData>;
