import '../../src/utils/polyfills';
import { PDF } from '@libpdf/core';
import type { Device } from '../../src/types/device';
import type { PickedFile } from '../../src/types/files';
import type { SampleExhibit } from './exhibits';

const MARGIN = 72;
const TEXT_WIDTH = 468;

function writePdf({ title, batesStart = '' }: SampleExhibit, pages: string[][]): Promise<Uint8Array> {
  const pdf = PDF.create();
  pages.forEach((paragraphs, pageIndex) => {
    const page = pdf.addPage({ size: 'letter' });
    page.drawText(title, { x: MARGIN, y: 700, size: 18, font: 'Times-Bold' });
    page.drawLine({ start: { x: MARGIN, y: 688 }, end: { x: MARGIN + TEXT_WIDTH, y: 688 } });
    paragraphs.forEach((paragraph, index) =>
      page.drawText(paragraph, {
        x: MARGIN,
        y: 655 - 56 * index,
        size: 14,
        font: 'Times-Roman',
        maxWidth: TEXT_WIDTH,
      }),
    );
    const batesNumber = batesStart.replace(/\d+/, (digits) =>
      String(Number(digits) + pageIndex).padStart(digits.length, '0'),
    );
    page.drawText(batesNumber, { x: 490, y: 36, size: 10 });
  });
  return pdf.save();
}

function toPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return { name, byteSize: bytes.length, readBytes: async (start, end) => bytes.slice(start, end) };
}

export async function createExhibitFile(device: Device, exhibit: SampleExhibit): Promise<PickedFile | null> {
  if (exhibit.pages) return toPickedFile(`${exhibit.label}.pdf`, await writePdf(exhibit, exhibit.pages));
  if (exhibit.pictureAsset)
    return toPickedFile(`${exhibit.label}.jpg`, await device.readAsset(exhibit.pictureAsset));
  return null;
}
