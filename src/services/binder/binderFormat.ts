import { createBinder, splitIntoVolumes } from '../../rules/binder/binderContents';
import type { BinderSettings } from '../../types/binder';
import type { CourtCase } from '../../types/courtCase';
import type { ExportContext, ExportFormat } from '../../types/exportFormat';
import { UserError } from '../../utils/errors';
import { toSafeFileName } from '../../utils/fileNames';
import { formatMissingCharacterWarning } from '../../writers/pdf/pdfFonts';
import { writeAndShareFile } from '../sharing';
import { loadStampingContext } from './stampingContext';

async function exportBinder(
  courtCase: CourtCase,
  settings: BinderSettings,
  context: ExportContext,
): Promise<void> {
  const binder = createBinder(courtCase, settings);
  if (binder.exhibits.length === 0) throw new UserError('There are no exhibits to put in the binder.');

  const { writeBinderVolumes, writeSeparateFiles } = await import('../../writers/binder/binderFiles');
  const stampingContext = await loadStampingContext(courtCase.caseId, context);
  const baseName = toSafeFileName(`${toSafeFileName(binder.caption.name, 30)} - ${binder.title}`);

  async function writePdfFiles(writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>) {
    const writeFiles = settings.output === 'binder' ? writeBinderVolumes : writeSeparateFiles;
    const { unreadableLabels, missingCharacters } = await writeFiles(binder, stampingContext, writeFile);
    if (unreadableLabels.length > 0) {
      context.reportWarning(
        `These exhibits got a slip sheet, because their files are missing or damaged: ${unreadableLabels.join(', ')}. Attach them again.`,
      );
    }
    const fontWarning = formatMissingCharacterWarning(missingCharacters);
    if (fontWarning) context.reportWarning(fontWarning);
  }

  if (settings.output === 'binder' && splitIntoVolumes(binder.exhibits).length === 1) {
    return writeAndShareFile(context.device, {
      fileName: `${baseName}.pdf`,
      mimeType: 'application/pdf',
      writeContent: (writeChunk) => writePdfFiles((_fileName, bytes) => writeChunk(bytes)),
    });
  }
  const { writeZip } = await import('../../writers/zip');
  return writeAndShareFile(context.device, {
    fileName: `${baseName}.zip`,
    mimeType: 'application/zip',
    writeContent: (writeChunk) => writeZip(writeChunk, writePdfFiles),
  });
}

export function createBinderFormat(settings: BinderSettings): ExportFormat {
  return {
    key: settings.output === 'binder' ? 'binder.pdf' : 'stampedExhibits.zip',
    audience: 'court',
    exportFiles: (courtCase, context) => exportBinder(courtCase, settings, context),
  };
}
