import { createBinder, formatExportName, splitIntoVolumes } from '../../rules/binder/binderContents';
import type { BinderSettings } from '../../types/binder';
import type { CourtCase } from '../../types/courtCase';
import type { ExportContext, ExportFormat } from '../../types/exportFormat';
import type { WriteChunk } from '../../types/files';
import { iterateChunks } from '../../utils/bytes';
import { UserError } from '../../utils/errors';
import { waitCancellably } from '../../utils/progress';
import type { StampingResult } from '../../writers/binder/exhibitStamper';
import { formatMissingCharacterWarning } from '../../writers/pdf/pdfFonts';
import { writeZip } from '../../writers/zip';
import { writeAndShareFile } from '../sharing';
import { loadStampingContext } from './stampingContext';

function reportWarnings(
  { unreadableLabels, missingCharacters }: StampingResult,
  context: ExportContext,
): void {
  if (unreadableLabels.length > 0) {
    context.reportWarning(
      `These exhibits got a slip sheet, because their files are missing or couldn’t be read: ${unreadableLabels.join(', ')}. Attach a new copy of each.`,
    );
  }
  const fontWarning = formatMissingCharacterWarning(missingCharacters);
  if (fontWarning) context.reportWarning(fontWarning);
}

async function exportBinder(
  courtCase: CourtCase,
  settings: BinderSettings,
  context: ExportContext,
): Promise<void> {
  const binder = createBinder(courtCase, settings);
  if (binder.exhibits.length === 0) throw new UserError('There are no exhibits to put in the binder.');

  const { createBinderWriter } = await waitCancellably(import('../../readers/pdfChunk'), () =>
    context.reportProgress(0, 1),
  );
  const writer = createBinderWriter(
    binder,
    settings.output,
    await loadStampingContext(courtCase.caseId, context),
  );
  const isOnePdf = settings.output === 'binder' && splitIntoVolumes(binder.exhibits).length === 1;

  function writeContent(writeChunk: WriteChunk): Promise<void> {
    const reportAndWriteChunk: WriteChunk = (chunk) =>
      writer.reportWrittenChunk(chunk).then(() => writeChunk(chunk));
    if (!isOnePdf) return writeZip(reportAndWriteChunk, writer.writeFiles);
    return writer.writeFiles(async (_fileName, parts) => {
      for (const chunk of iterateChunks(parts)) await reportAndWriteChunk(chunk);
    });
  }

  await writeAndShareFile(context.device, {
    fileName: `${formatExportName(binder)}.${isOnePdf ? 'pdf' : 'zip'}`,
    writeContent,
  });
  reportWarnings(writer.result, context);
}

export function createBinderFormat(settings: BinderSettings): ExportFormat {
  return {
    key: settings.output === 'binder' ? 'binder.pdf' : 'stampedExhibits.zip',
    audience: 'court',
    exportFiles: (courtCase, context) => exportBinder(courtCase, settings, context),
  };
}
