import { toCourtScript } from '../../rules/withholding/courtTranscripts';
import type { Device } from '../../types/device';
import type { Paper } from '../../types/paper';
import type { PaperSubject, SourcePaperDefinition } from '../../types/paperDefinition';
import { loadTranscriptPages } from '../transcripts/transcriptFiles';

interface PaperInput {
  device: Device;
  caseId: string;
  /** A missing or unknown id selects the paper's first subject. */
  subjectId: string | undefined;
}

export interface PreparedPaper {
  subjects: PaperSubject[];
  subjectId: string;
  /** Rejects with a `UserError` when a transcript's text is missing or damaged. */
  buildPaper: () => Promise<Paper>;
}

/** The preview and the export both build their model through this. */
export function preparePaper<Source>(
  definition: SourcePaperDefinition<Source>,
  source: Source,
  { device, caseId, subjectId: requestedId }: PaperInput,
): PreparedPaper {
  const subjects = definition.subjects?.listSubjects(source) ?? [];
  const subjectId = (subjects.find(({ id }) => id === requestedId) ?? subjects[0])?.id ?? '';
  const buildPaper = async () =>
    definition.buildPaper(source, {
      paperKey: definition.key,
      subjectId,
      loadScript: async (transcript) =>
        toCourtScript(transcript, await loadTranscriptPages(device, caseId, transcript)),
    });
  return { subjects, subjectId, buildPaper };
}
