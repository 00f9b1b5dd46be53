import '../../utils/polyfills';
import {
  PdfDict,
  PdfName,
  PdfNull,
  PdfStream,
  PdfString,
  type PDF,
  type PdfObject,
  type PdfRef,
} from '@libpdf/core';
import { deflate } from 'pako';
import type { ReportProgress } from '../../types/progress';
import { memoizeByReference } from '../../utils/memoize';

/** The non-ASCII comment marks the file as binary. */
const HEADER = '%PDF-1.7\n%éé\n';
const OBJECTS_PER_BATCH = 20;
/** Compressing a shorter stream saves almost nothing. */
const MIN_COMPRESSED_BYTE_COUNT = 1024;
/** Enough for a font matrix entry such as 0.00048828125. PDF syntax has no exponent notation. */
const DECIMAL_PLACES = 11;

interface SerializeOptions {
  title: string;
  /** Off for exhibits, whose streams can be too large to compress between two progress reports. */
  compressesStreams: boolean;
  reportProgress: ReportProgress;
}

type NumberReference = (reference: PdfRef) => number;

const textEncoder = new TextEncoder();

const formatName = memoizeByReference(({ value }: PdfName) => {
  const escapedName = encodeURIComponent(value).replaceAll('(', '%28').replaceAll(')', '%29');
  return `/${escapedName.replaceAll('%', '#')}`;
});

function formatStringByte(byte: number): string {
  const character = String.fromCharCode(byte);
  return /[^ -~]|[()\\]/.test(character) ? `\\${byte.toString(8).padStart(3, '0')}` : character;
}

function formatEntries(dictionary: PdfDict, numberReference: NumberReference): string {
  let text = '';
  for (const key of dictionary.keys()) {
    const value = dictionary.get(key);
    const isStreamLength = dictionary.type === 'stream' && key.value === 'Length';
    if (value && !isStreamLength) text += `${formatName(key)} ${formatObject(value, numberReference)}`;
  }
  return text;
}

/** For a stream, returns its dictionary. */
function formatObject(object: PdfObject, numberReference: NumberReference): string {
  switch (object.type) {
    case 'number':
      return Number.isInteger(object.value)
        ? String(object.value)
        : object.value.toFixed(DECIMAL_PLACES).replace(/0+$/, '');
    case 'name':
      return formatName(object);
    case 'ref':
      return `${numberReference(object)} 0 R`;
    case 'array':
      return `[${object
        .toArray()
        .map((item) => formatObject(item, numberReference))
        .join(' ')}]`;
    case 'dict':
    case 'stream':
      return `<<${formatEntries(object, numberReference)}${object instanceof PdfStream ? `/Length ${object.data.length}` : ''}>>`;
    case 'string':
      return `(${Array.from(object.bytes, formatStringByte).join('')})`;
    case 'bool':
      return String(object.value);
    default:
      return 'null';
  }
}

function compressStream(stream: PdfStream) {
  if (stream.has('Filter') || stream.data.length < MIN_COMPRESSED_BYTE_COUNT) return;
  stream.setData(deflate(stream.data, { level: 1 }));
  stream.set('Filter', PdfName.of('FlateDecode'));
}

function formatTrailer(objectOffsets: readonly number[], trailerOffset: number): string {
  const size = objectOffsets.length + 1;
  const rows = objectOffsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`).join('');
  return `xref\n0 ${size}\n0000000000 65535 f \n${rows}trailer\n<</Size ${size}/Root 1 0 R/Info 2 0 R>>\nstartxref\n${trailerOffset}\n%%EOF\n`;
}

/**
 * Writes a document made with `PDF.create`, with its fonts subset. The library's `save` is one
 * synchronous call, which for a long document would freeze the progress bar and Cancel for seconds.
 * Resolves to the parts of the file, which share the memory of the document's streams.
 */
export async function serializePdf(
  pdf: PDF,
  { title, compressesStreams, reportProgress }: SerializeOptions,
): Promise<Uint8Array[]> {
  pdf.fonts.finalize(true);
  const information = PdfDict.of({
    Title: PdfString.fromString(title),
    Creator: PdfString.fromString('Casebound'),
  });
  // The library numbers objects in sequence, so the newest number is their count.
  const objectCount = pdf.register(information).objectNumber;
  const objects: PdfObject[] = [pdf.getCatalog(), information];
  const objectNumbers = new Map<PdfRef, number>();
  const objectOffsets: number[] = [];
  const parts: Uint8Array[] = [];
  let byteCount = 0;

  function appendBytes(bytes: Uint8Array) {
    parts.push(bytes);
    byteCount += bytes.length;
  }

  // The first reference to an object queues it, so only reachable objects are written.
  const numberReference: NumberReference = (reference) => {
    const objectNumber =
      objectNumbers.get(reference) ?? objects.push(pdf.getObject(reference) ?? PdfNull.instance);
    objectNumbers.set(reference, objectNumber);
    return objectNumber;
  };

  appendBytes(textEncoder.encode(HEADER));
  // ASCII only, so its length is its byte count.
  let pendingText = '';
  for (const [index, object] of objects.entries()) {
    if (index % OBJECTS_PER_BATCH === 0) await reportProgress(index, objectCount);
    if (compressesStreams && object instanceof PdfStream) compressStream(object);
    objectOffsets.push(byteCount + pendingText.length);
    pendingText += `${index + 1} 0 obj\n${formatObject(object, numberReference)}\n`;
    if (object instanceof PdfStream) {
      appendBytes(textEncoder.encode(`${pendingText}stream\n`));
      appendBytes(object.data);
      pendingText = '\nendstream\n';
    }
    pendingText += 'endobj\n';
  }
  appendBytes(textEncoder.encode(pendingText + formatTrailer(objectOffsets, byteCount + pendingText.length)));
  return parts;
}
