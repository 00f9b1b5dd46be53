import '../../utils/polyfills';
import { PDF } from '@libpdf/core';
import { formatLegends } from '../../rules/papers/legends';
import type { Paper, PaperText } from '../../types/paper';
import type { ReportProgress } from '../../types/progress';
import { concatenateBytes } from '../../utils/bytes';
import { UserError } from '../../utils/errors';
import { scaleProgress } from '../../utils/progress';
import { drawCaption } from '../pdf/pdfCaption';
import { embedPdfFonts, type PdfFontFiles, type PdfFonts } from '../pdf/pdfFonts';
import { serializePdf } from '../pdf/serializePdf';
import { wrapText } from '../pdf/textLayout';
import {
  BODY_FONT_SIZE,
  computePageLayout,
  MARGIN_FONT_SIZE,
  PAGE_MARGIN,
  type PageLayout,
} from './pageLayout';
import { PdfPageFlow } from './pdfPageFlow';
import { drawTable } from './pdfTable';

const NOTE_FONT_SIZE = 10;
const PARAGRAPH_GAP = 6;
const BULLET_INDENT = 18;
const PAGE_NUMBER_WIDTH = 90;
/** A heading starts a new page unless this many lines fit. */
const HEADING_LINE_COUNT = 4;
/** The fraction of the progress bar at which each stage ends. Saving takes the rest. */
const STAGE_ENDS = { body: 0.6, margins: 0.7 };

interface PaperResources {
  fonts: PdfFonts;
  layout: PageLayout;
}

function drawNotes(flow: PdfPageFlow, notes: readonly string[], { fonts, layout }: PaperResources) {
  if (notes.length === 0) return;
  const style = { font: fonts.regular, fontSize: NOTE_FONT_SIZE };
  const box = { left: PAGE_MARGIN, top: flow.top - PARAGRAPH_GAP, width: layout.contentWidth };
  flow.top =
    flow.canvas.drawLines(wrapText(notes.join('\n'), style, box.width), style, box, 'center') +
    2 * PARAGRAPH_GAP;
}

async function drawParagraphs(
  flow: PdfPageFlow,
  { paragraphs }: PaperText,
  { fonts, layout }: PaperResources,
  reportProgress: ReportProgress,
) {
  for (const [paragraphIndex, paragraph] of paragraphs.entries()) {
    const isHeading = paragraph.style === 'heading';
    const style = { font: isHeading ? fonts.bold : fonts.regular, fontSize: BODY_FONT_SIZE };
    const indent = paragraph.style === 'bullet' ? BULLET_INDENT : 0;
    const width = layout.contentWidth - indent;
    if (isHeading) flow.top += PARAGRAPH_GAP;
    wrapText(paragraph.text, style, width).forEach((line, lineIndex) => {
      if (flow.countFittingLines(BODY_FONT_SIZE) < (isHeading ? HEADING_LINE_COUNT : 1)) flow.startPage();
      const { canvas, top } = flow;
      if (indent > 0 && lineIndex === 0)
        canvas.drawLines(['•'], style, { left: PAGE_MARGIN, top, width: indent }, 'center');
      flow.top = canvas.drawLines([line], style, { left: PAGE_MARGIN + indent, top, width });
    });
    flow.top += PARAGRAPH_GAP;
    await reportProgress(paragraphIndex + 1, paragraphs.length);
  }
}

async function drawMargins(
  { canvases }: PdfPageFlow,
  { title, legends }: Paper,
  { fonts, layout }: PaperResources,
  reportProgress: ReportProgress,
) {
  const width = layout.contentWidth;
  const legendStyle = { font: fonts.bold, fontSize: MARGIN_FONT_SIZE };
  const footerStyle = { font: fonts.regular, fontSize: MARGIN_FONT_SIZE };
  const legendLines = wrapText(formatLegends(legends), legendStyle, width);
  const titleLines = wrapText(title, footerStyle, width - PAGE_NUMBER_WIDTH);
  const footerBox = { left: PAGE_MARGIN, top: layout.pageHeight - PAGE_MARGIN * 0.7, width };
  for (const [index, canvas] of canvases.entries()) {
    canvas.drawLines(legendLines, legendStyle, { left: PAGE_MARGIN, top: PAGE_MARGIN / 2, width }, 'center');
    canvas.drawLines(titleLines, footerStyle, footerBox);
    canvas.drawLines([`Page ${index + 1} of ${canvases.length}`], footerStyle, footerBox, 'right');
    canvas.finishPage();
    await reportProgress(index, canvases.length);
  }
}

/** `missingCharacters` are those that the font lacks, which are printed as their codes. */
export async function encodePdfPaper(
  paper: Paper,
  fontFiles: PdfFontFiles,
  reportProgress: ReportProgress,
): Promise<{ bytes: Uint8Array; missingCharacters: ReadonlySet<string> }> {
  const pdf = PDF.create();
  const resources = { fonts: embedPdfFonts(pdf, fontFiles), layout: computePageLayout(paper) };
  const flow = new PdfPageFlow(pdf, resources.layout);

  flow.top = drawCaption(flow.canvas, resources.fonts, paper, {
    left: PAGE_MARGIN,
    top: flow.top,
    width: resources.layout.contentWidth,
  });
  drawNotes(flow, paper.notes, resources);
  if (flow.getRemainingHeight() < 0) {
    throw new UserError(
      'The caption doesn’t fit on one page. Shorten the parties in Edit case, or share the paper as Word.',
    );
  }
  const reportBodyProgress = scaleProgress(reportProgress, 0, STAGE_ENDS.body);
  if (paper.body.kind === 'table') await drawTable(flow, paper.body, resources, reportBodyProgress);
  else await drawParagraphs(flow, paper.body, resources, reportBodyProgress);
  await drawMargins(
    flow,
    paper,
    resources,
    scaleProgress(reportProgress, STAGE_ENDS.body, STAGE_ENDS.margins),
  );

  const parts = await serializePdf(pdf, {
    title: paper.title,
    compressesStreams: true,
    reportProgress: scaleProgress(reportProgress, STAGE_ENDS.margins, 1),
  });
  return { bytes: concatenateBytes(parts), missingCharacters: resources.fonts.missingCharacters };
}
