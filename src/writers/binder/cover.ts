import type { PdfRef } from '@libpdf/core';
import { LETTER_PORTRAIT } from '../../constants/pageSizes';
import { getHighestConfidentiality } from '../../rules/confidentiality';
import type { Binder } from '../../types/binder';
import type { CourtExhibit } from '../../types/courtCase';
import type { Confidentiality } from '../../types/fields';
import { groupItems } from '../../utils/groupItems';
import { formatCount } from '../../utils/text';
import { createPageCanvas } from '../pdf/pageCanvas';
import { drawCaption } from '../pdf/pdfCaption';
import { wrapText } from '../pdf/textLayout';
import type { OutputDocument } from './stampedPages';

const MARGIN = 72;
const TITLE_GAP = 60;
const BLOCK_GAP = 14;

const CONFIDENTIALITY_NOTICES: Record<Confidentiality, string> = {
  none: '',
  confidential: 'CONTAINS CONFIDENTIAL EXHIBITS',
  attorneysEyesOnly: 'CONTAINS EXHIBITS FOR ATTORNEYS’ EYES ONLY',
};

export interface Volume {
  exhibits: CourtExhibit[];
  /** "Volume 2 of 3", or empty when the binder has one volume. */
  name: string;
}

/** "12 exhibits: DX-101; PX-1 to PX-11" */
function describeExhibits(exhibits: readonly CourtExhibit[]): string {
  const ranges = [...groupItems(exhibits, ({ prefix }) => prefix).values()].map((seriesExhibits) => {
    const labels = seriesExhibits.map(({ label }) => label);
    return labels.length === 1 ? labels[0] : `${labels[0]} to ${labels.at(-1)}`;
  });
  return `${formatCount(exhibits.length, 'exhibit')}: ${ranges.join('; ')}`;
}

/** Inserts the cover as the first page. */
export function insertCover({ pdf, fonts }: OutputDocument, binder: Binder, volume: Volume): PdfRef {
  const page = pdf.addPage({ ...LETTER_PORTRAIT, insertAt: 0 });
  const canvas = createPageCanvas(pdf, page);
  const confidentiality = getHighestConfidentiality(volume.exhibits);
  const blocks = [
    { text: binder.title.toUpperCase(), font: fonts.bold, fontSize: 24 },
    { text: volume.name, font: fonts.bold, fontSize: 18 },
    { text: describeExhibits(volume.exhibits), font: fonts.regular, fontSize: 14 },
    { text: CONFIDENTIALITY_NOTICES[confidentiality], font: fonts.bold, fontSize: 12 },
  ];

  const box = { left: MARGIN, top: MARGIN, width: LETTER_PORTRAIT.width - 2 * MARGIN };
  box.top = drawCaption(canvas, fonts, { caption: binder.caption, title: '' }, box) + TITLE_GAP;
  for (const { text, ...style } of blocks.filter((block) => block.text !== '')) {
    box.top = canvas.drawLines(wrapText(text, style, box.width), style, box, 'center') + BLOCK_GAP;
  }
  canvas.finishPage();
  return page.ref;
}
