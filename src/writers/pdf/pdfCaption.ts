import { formatCaption } from '../../rules/papers/caption';
import type { CaseCaption } from '../../types/courtCase';
import type { PageCanvas, TextBox } from './pageCanvas';
import type { PdfFonts } from './pdfFonts';
import { wrapText, type TextStyle } from './textLayout';

const CAPTION_FONT_SIZE = 12;
const BLOCK_GAP = 14;
const LINE_GAP = 4;
const ROLE_INDENT = 72;

/** Draws the case caption and the document's centered `title`, and returns the `top` of the space below them. */
export function drawCaption(
  canvas: PageCanvas,
  fonts: PdfFonts,
  { caption, title }: { caption: CaseCaption; title: string },
  { left, top, width }: TextBox,
): number {
  const { courtLines, partyLines, docketLines } = formatCaption(caption);
  const regularStyle = { font: fonts.regular, fontSize: CAPTION_FONT_SIZE };
  const boldStyle = { font: fonts.bold, fontSize: CAPTION_FONT_SIZE };
  const drawText = (text: string, style: TextStyle, box: TextBox, alignment?: 'center') =>
    canvas.drawLines(wrapText(text, style, box.width), style, box, alignment);

  const blockTop =
    courtLines.length === 0
      ? top
      : drawText(courtLines.join('\n'), boldStyle, { left, top, width }, 'center') + BLOCK_GAP;
  const halfWidth = width / 2;

  let partyBottom = blockTop + LINE_GAP;
  for (const { text, isIndented } of partyLines) {
    const indent = isIndented ? ROLE_INDENT : 0;
    const box = { left: left + indent, top: partyBottom, width: halfWidth - indent - BLOCK_GAP };
    partyBottom = drawText(text, regularStyle, box) + LINE_GAP;
  }

  let docketBottom = blockTop + LINE_GAP;
  for (const text of docketLines) {
    const box = { left: left + halfWidth + BLOCK_GAP, top: docketBottom, width: halfWidth - BLOCK_GAP };
    docketBottom = drawText(text, regularStyle, box) + LINE_GAP;
  }

  const blockBottom = Math.max(partyBottom, docketBottom) + LINE_GAP;
  canvas.strokeBox({ left: left + halfWidth, top: blockTop, width: 0, height: blockBottom - blockTop });
  canvas.strokeBox({ left, top: blockBottom, width: halfWidth, height: 0 });

  const titleBox = { left, top: blockBottom + BLOCK_GAP, width };
  return drawText(title.toUpperCase(), boldStyle, titleBox, 'center') + BLOCK_GAP;
}
