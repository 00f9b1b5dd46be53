import '../../../utils/polyfills';
import { PdfDict, PdfName, PdfStream, type PdfObject, type PDFPage } from '@libpdf/core';
import { deflate } from 'pako';
import { concatenateBytes } from '../../../utils/bytes';
import { getContentStream, createRectangleArray, formatOperands } from '../pdfObjects';
import type { PlacedAppearance } from './annotations';
import { importKeys, type ObjectImporter } from './objectImporter';
import type { PageContent } from './sourcePage';

const LINE_FEED = Uint8Array.of(0x0a);

interface ContentStream {
  reference: PdfObject;
  stream: PdfStream;
}

/** Throws on a stream that cannot be read, which would otherwise print as a blank page. */
function listContentStreams({ resolve }: ObjectImporter, page: PDFPage): ContentStream[] {
  const contents = page.dict.get('Contents');
  const references = page.dict.getArray('Contents', resolve)?.toArray() ?? [contents];
  return references.flatMap((reference) => {
    if (reference?.type !== 'ref') return [];
    const stream = resolve(reference);
    if (stream instanceof PdfStream) return { reference, stream };
    throw new Error(`Content stream ${reference.toString()} of page index ${page.index} is unreadable.`);
  });
}

function importResources({ resolve, importObject }: ObjectImporter, sourceResources: PdfDict): PdfDict {
  const resources = new PdfDict();
  for (const key of sourceResources.keys()) {
    const value = key === PdfName.Font ? sourceResources.getDict('Font', resolve) : sourceResources.get(key);
    if (value) resources.set(key, importObject(value));
  }
  return resources;
}

/** An operator can span two of a page's streams, so they must be decoded to become one. */
function joinContentStreams(importer: ObjectImporter, streams: readonly PdfStream[]): PdfStream {
  const [firstStream] = streams;
  if (firstStream && streams.length === 1) {
    return new PdfStream(importKeys(importer, firstStream, ['Filter', 'DecodeParms']), firstStream.data);
  }
  const bytes = concatenateBytes(streams.flatMap((stream) => [stream.getDecodedData(), LINE_FEED]));
  return PdfStream.fromDict({ Filter: PdfName.FlateDecode }, deflate(bytes, { level: 1 }));
}

/** Imports a page's content with `appearances` drawn over it. */
export function importPageContent(
  importer: ObjectImporter,
  page: PDFPage,
  appearances: readonly PlacedAppearance[],
): PageContent {
  const { target, resolve, importObject } = importer;
  const contentStreams = listContentStreams(importer, page);
  const sourceResources = page.resolveInheritedResources() ?? new PdfDict();
  const resources = importResources(importer, sourceResources);
  const hasPatterns = (sourceResources.getDict('Pattern', resolve)?.size ?? 0) > 0;
  if (!hasPatterns && appearances.length === 0) {
    return { resources, contents: contentStreams.map(({ reference }) => importObject(reference)) };
  }

  // Only inside a form do patterns scale with the content, and leftover graphics state not reach the appearances.
  const form = joinContentStreams(
    importer,
    contentStreams.map(({ stream }) => stream),
  );
  form.set('Subtype', PdfName.of('Form'));
  form.set('BBox', createRectangleArray(page.getCropBox()));
  form.set('Resources', resources);

  const forms = PdfDict.of({ Content: target.register(form) });
  const operators = ['/Content Do'];
  appearances.forEach((appearance, index) => {
    forms.set(`Annotation${index}`, appearance.form);
    operators.push(`q ${formatOperands(appearance.placement.toArray())} cm /Annotation${index} Do Q`);
  });
  return {
    resources: PdfDict.of({ XObject: forms }),
    contents: [getContentStream(target, operators.join('\n'))],
  };
}
