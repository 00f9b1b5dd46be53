import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { DISCLAIMER } from '../../constants/labels';
import { formatOptionalDate } from '../../rules/papers/cells';
import { formatLegends, listTeamLegends, WITHHELD_NOTE } from '../../rules/papers/legends';
import { formatScore } from '../../rules/readiness/readiness';
import type { WriteChunk } from '../../types/files';
import type { FilteredCase } from '../../types/filteredCase';
import type { ReportProgress } from '../../types/progress';
import { createExhibitDetails, createExhibitTable, type ReadStoredFile } from './exhibitSections';
import { renderFacts, renderHtml, type Markup } from './html';
import { renderStyles } from './packetStyles';
import type { PacketSection } from './section';
import {
  createClipSection,
  createOutlineSection,
  createTimelineSection,
  createTrialRunSection,
} from './trialSections';

/** Small pieces are joined up to this many characters, because each chunk is a native file write. */
const MIN_CHUNK_LENGTH = 64_000;

interface PacketContext {
  /** The local calendar date, `yyyy-MM-dd`. */
  today: string;
  readStoredFile: ReadStoredFile;
  writeChunk: WriteChunk;
  reportProgress: ReportProgress;
}

function renderOpening(
  { caseData, score, hasWithheldItems }: FilteredCase,
  sections: readonly PacketSection[],
  today: string,
): Markup {
  const { name, court, docketNumber, judge, matterNo, trialDate } = caseData.details;
  const legend = formatLegends(listTeamLegends(caseData));
  const facts = {
    Court: court,
    'Docket number': docketNumber,
    Judge: judge,
    'Matter number': matterNo,
    'Trial date': formatOptionalDate(trialDate),
    'Packet made': formatOptionalDate(today),
  };
  const contents = sections.map(({ id, title }) => renderHtml`<li><a href="#${id}">${title}</a></li>`);
  return renderHtml`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${name}: Trial Packet (Attorney Work Product)</title>
${renderStyles(legend)}
</head>
<body>
<header>
<p class="notice"><b>${legend}</b>\nFor the trial team. Not for filing or service. ${hasWithheldItems && WITHHELD_NOTE}</p>
<h1>${name}</h1>
${renderFacts(facts)}
<p>Readiness score <b class="score">${formatScore(score)}</b>${score !== null && ' of 100'}</p>
</header>
<nav aria-labelledby="contents"><h2 id="contents">Contents</h2><ol>${contents}</ol></nav>
<main>
`;
}

/** Streams the self-contained HTML packet to `writeChunk`. */
export async function writePacket(
  filteredCase: FilteredCase,
  { today, readStoredFile, writeChunk, reportProgress }: PacketContext,
): Promise<void> {
  const { caseData } = filteredCase;
  const sections = [
    createExhibitTable(caseData),
    createOutlineSection(filteredCase),
    createClipSection(caseData),
    createTimelineSection(caseData),
    createTrialRunSection(caseData),
    createExhibitDetails(caseData, readStoredFile),
  ];
  const pieces = [
    () => renderOpening(filteredCase, sections, today),
    ...sections.flatMap((section) => [
      () => renderHtml`<h2 id="${section.id}">${section.title}</h2>\n`,
      ...(section.pieces.length > 0 ? section.pieces : [() => renderHtml`<p class="muted">None.</p>\n`]),
    ]),
    () =>
      renderHtml`</main>\n<footer class="muted">Made with Casebound. ${DISCLAIMER}</footer>\n</body>\n</html>\n`,
  ];

  let pendingText = '';
  for (const [index, renderPiece] of pieces.entries()) {
    await reportProgress(index, pieces.length);
    pendingText += (await renderPiece()).markup;
    if (pendingText.length >= MIN_CHUNK_LENGTH || index === pieces.length - 1) {
      await writeChunk(utf8fromStringLoose(pendingText));
      pendingText = '';
    }
  }
}
