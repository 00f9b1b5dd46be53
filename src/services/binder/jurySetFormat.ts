import { formatExportName } from '../../rules/binder/binderContents';
import { listAdmittedExhibits } from '../../rules/binder/jurySet';
import type { JurySetSettings } from '../../types/binder';
import type { CourtCase, CourtExhibit } from '../../types/courtCase';
import type { ExportContext, ExportFormat } from '../../types/exportFormat';
import { UserError } from '../../utils/errors';
import { waitCancellably } from '../../utils/progress';
import { writeAndShareFile } from '../sharing';
import { loadStampingContext } from './stampingContext';

function assertNoExhibits(exhibits: readonly CourtExhibit[], message: string): void {
  if (exhibits.length > 0)
    throw new UserError(`${message}: ${exhibits.map(({ label }) => label).join(', ')}.`);
}

async function exportJurySet(
  courtCase: CourtCase,
  settings: JurySetSettings,
  context: ExportContext,
): Promise<void> {
  const admittedExhibits = listAdmittedExhibits(courtCase);
  if (!settings.omitsWithheld) {
    const withheldExhibits = admittedExhibits.filter(({ isWithheld }) => isWithheld);
    assertNoExhibits(withheldExhibits, 'Decide whether the jury gets these confidential exhibits');
  }
  const exhibits = admittedExhibits.filter(({ isWithheld }) => !isWithheld);
  if (exhibits.length === 0) throw new UserError('There are no admitted exhibits to put in the jury set.');
  assertNoExhibits(
    exhibits.filter(({ file }) => file === null),
    'These admitted exhibits have no file',
  );

  const { writeJurySet } = await waitCancellably(import('../../readers/pdfChunk'), () =>
    context.reportProgress(0, 1),
  );
  const stampingContext = await loadStampingContext(courtCase.caseId, context);
  const jurySet = { caption: courtCase.caption, exhibits, addsStickers: settings.addsStickers };
  await writeAndShareFile(context.device, {
    fileName: `${formatExportName({ ...jurySet, title: 'Jury Set' })}.zip`,
    writeContent: (writeChunk) => writeJurySet(jurySet, stampingContext, writeChunk),
  });
}

export function createJurySetFormat(settings: JurySetSettings): ExportFormat {
  return {
    key: settings.addsStickers ? 'stampedJurySet.zip' : 'jurySet.zip',
    audience: 'court',
    exportFiles: (courtCase, context) => exportJurySet(courtCase, settings, context),
  };
}
