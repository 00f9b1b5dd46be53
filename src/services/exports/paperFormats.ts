import { formatExportFileName } from '../../rules/papers/exportFileName';
import type { ExportContext, ExportFormat } from '../../types/exportFormat';
import type { Paper, PaperFileType } from '../../types/paper';
import type { PaperDefinition, SourcePaperDefinition } from '../../types/paperDefinition';
import type { ReportProgress } from '../../types/progress';
import { waitCancellably } from '../../utils/progress';
import { formatMissingCharacterWarning } from '../../writers/pdf/pdfFonts';
import { writeAndShareFile } from '../sharing';
import { loadPdfFontFiles } from './pdfFontFiles';
import { preparePaper } from './preparePaper';

type EncodePaper = (paper: Paper, context: ExportContext) => Promise<Uint8Array>;

function loadOfficeWriters(reportProgress: ReportProgress) {
  return waitCancellably(import('../../writers/papers/officeChunk'), () => reportProgress(0, 1));
}

const PAPER_ENCODERS: Record<PaperFileType, EncodePaper> = {
  async pdf(paper, { device, reportProgress, reportWarning }) {
    const [{ encodePdfPaper }, fontFiles] = await waitCancellably(
      Promise.all([import('../../readers/pdfChunk'), loadPdfFontFiles(device)]),
      () => reportProgress(0, 1),
    );
    const { bytes, missingCharacters } = await encodePdfPaper(paper, fontFiles, reportProgress);
    const warning = formatMissingCharacterWarning(missingCharacters);
    if (warning) reportWarning(`${warning} The Word file keeps every character.`);
    return bytes;
  },
  async docx(paper, { reportProgress }) {
    const { encodeDocxPaper } = await loadOfficeWriters(reportProgress);
    return encodeDocxPaper(paper, reportProgress);
  },
  async xlsx({ body, ...paper }, { reportProgress }) {
    if (body.kind !== 'table') throw new Error(`XLSX needs a table body, but body.kind is "${body.kind}".`);
    const { encodeXlsxPaper } = await loadOfficeWriters(reportProgress);
    return encodeXlsxPaper({ ...paper, body }, reportProgress);
  },
};

/** With no `subjectId`, the paper covers its default party, witness or transcript. */
export function createPaperFormat(
  definition: PaperDefinition,
  fileType: PaperFileType,
  subjectId?: string,
): ExportFormat {
  async function sharePaper<Source>(
    sourceDefinition: SourcePaperDefinition<Source>,
    source: Source,
    caseId: string,
    context: ExportContext,
  ) {
    const { device, reportProgress } = context;
    const encodePaper = PAPER_ENCODERS[fileType];
    await reportProgress(0, 1);
    const paper = await preparePaper(sourceDefinition, source, { device, caseId, subjectId }).buildPaper();
    // Building the paper and loading its library are each one long step.
    await reportProgress(0, 1);
    const bytes = await encodePaper(paper, context);
    // The libraries' last step cannot be interrupted, so this delivers a Cancel pressed during it.
    await reportProgress(1, 1);
    await writeAndShareFile(device, {
      fileName: formatExportFileName(paper.caption.name, paper.title, paper.legends, fileType),
      writeContent: (writeChunk) => writeChunk(bytes),
    });
  }

  const key = `${definition.key}.${fileType}`;
  return definition.audience === 'team'
    ? {
        key,
        audience: 'team',
        exportFiles: (source, context) => sharePaper(definition, source, source.caseData.details.id, context),
      }
    : {
        key,
        audience: 'court',
        exportFiles: (source, context) => sharePaper(definition, source, source.caseId, context),
      };
}
