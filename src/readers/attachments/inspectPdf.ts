import '../../utils/polyfills';
import { PDF, type PdfRef } from '@libpdf/core';
import { toBinaryString } from '../../utils/bytes';
import { listAnnotations } from '../pdfAnnotations';

/** PDF readers look for the end-of-file marker in this many trailing bytes. */
const TRAILER_LENGTH = 1024;

const INVISIBLE_ANNOTATION_SUBTYPES = ['Link', 'Popup'];

type PdfInspection =
  | { status: 'readable'; pageCount: number; hasAnnotations: boolean }
  | { status: 'damaged' | 'needsPassword' | 'unpaged' };

/** The parser rebuilds a truncated file from the objects that remain, and reports no error. */
function isTruncated(pdf: PDF, bytes: Uint8Array): boolean {
  return pdf.recoveredViaBruteForce && !toBinaryString(bytes.subarray(-TRAILER_LENGTH)).includes('%%EOF');
}

/** The parser skips a page object that it cannot read. */
function hasMissingPages(pdf: PDF): boolean {
  const pageTree = pdf.getCatalog().getDict('Pages', (reference) => pdf.getObject(reference));
  return pdf.getPageCount() < Math.max(1, pageTree?.getNumber('Count')?.value ?? 0);
}

/** The pages of a portfolio or a dynamic (XFA) form are only a notice. Its content lies outside them. */
function isUnpaged(pdf: PDF): boolean {
  const catalog = pdf.getCatalog();
  return catalog.has('Collection') || catalog.getBool('NeedsRendering')?.value === true;
}

function hasAnnotations(pdf: PDF): boolean {
  const resolve = (reference: PdfRef) => pdf.getObject(reference);
  return pdf
    .getPages()
    .flatMap((page) => listAnnotations(pdf, page))
    .map((annotation) => annotation.getName('Subtype', resolve)?.value ?? '')
    .some((subtype) => !INVISIBLE_ANNOTATION_SUBTYPES.includes(subtype));
}

/** Reads the page tree and no page content. A file with only an owner password is readable. */
export async function inspectPdf(bytes: Uint8Array): Promise<PdfInspection> {
  try {
    const pdf = await PDF.load(bytes);
    if (pdf.isEncrypted && !pdf.isAuthenticated) return { status: 'needsPassword' };
    if (isTruncated(pdf, bytes) || hasMissingPages(pdf)) return { status: 'damaged' };
    if (isUnpaged(pdf)) return { status: 'unpaged' };
    return { status: 'readable', pageCount: pdf.getPageCount(), hasAnnotations: hasAnnotations(pdf) };
  } catch {
    return { status: 'damaged' };
  }
}
