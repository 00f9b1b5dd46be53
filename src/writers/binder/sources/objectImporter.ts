import '../../../utils/polyfills';
import { PdfArray, PdfDict, PdfNull, PdfStream, type PDF, type PdfObject, type PdfRef } from '@libpdf/core';
import { detectFileFormat } from '../../../readers/attachments/fileFormat';
import { removeJpegMetadata } from '../../imageMetadata';
import type { ResolveReference } from '../pdfObjects';

/** Editing history and authoring data, which a printed page does not show. */
const OMITTED_STREAM_KEYS = new Set(['Metadata', 'PieceInfo']);
/** A reference to one of these would pull in the whole source document. */
const OMITTED_TYPES = new Set(['Catalog', 'Pages', 'Page']);

export interface ObjectImporter {
  source: PDF;
  target: PDF;
  /** Resolves a reference of the source document. */
  resolve: ResolveReference;
  /** Copies a source object, and once each all that it refers to, into `target`. */
  importObject: (object: PdfObject) => PdfObject;
}

/** A photo that was saved as a PDF still holds its EXIF data. */
function getStreamData(stream: PdfStream): Uint8Array {
  // The data of an image with no filter is its pixels, which can start with any signature.
  const isEncodedImage = stream.getName('Subtype')?.value === 'Image' && stream.has('Filter');
  const isJpeg = isEncodedImage && detectFileFormat(stream.data, '') === 'jpg';
  return isJpeg ? removeJpegMetadata(stream.data) : stream.data;
}

/**
 * Stream data is copied without being decoded. The library's `copyPagesFrom` decodes and re-encodes every stream
 * of a file that has an owner password, and drops the filter of an image that it cannot decode.
 */
export function createObjectImporter(source: PDF, target: PDF): ObjectImporter {
  const targetReferences = new Map<number, PdfRef>();
  const resolve: ResolveReference = (reference) => source.getObject(reference);

  function importEntries(dictionary: PdfDict, copy: PdfDict): PdfDict {
    const isStream = dictionary.type === 'stream';
    for (const key of dictionary.keys()) {
      const value = dictionary.get(key);
      if (value && !(isStream && OMITTED_STREAM_KEYS.has(key.value))) copy.set(key, importObject(value));
    }
    return copy;
  }

  function importItems(array: PdfArray, copy: PdfArray): PdfArray {
    for (const item of array.toArray()) copy.push(importObject(item));
    return copy;
  }

  // A copy is registered before it is filled, so that a cycle of references ends.
  function registerCopy<Copy extends PdfObject>({ objectNumber }: PdfRef, copy: Copy): Copy {
    targetReferences.set(objectNumber, target.register(copy));
    return copy;
  }

  function importReference(reference: PdfRef): PdfObject {
    if (!targetReferences.has(reference.objectNumber)) {
      const object = resolve(reference) ?? PdfNull.instance;
      if (object instanceof PdfStream)
        importEntries(object, registerCopy(reference, new PdfStream([], getStreamData(object))));
      else if (object instanceof PdfArray) importItems(object, registerCopy(reference, new PdfArray()));
      else if (!(object instanceof PdfDict))
        return object.type === 'ref' ? PdfNull.instance : importObject(object);
      else if (!OMITTED_TYPES.has(object.getName('Type')?.value ?? '')) {
        importEntries(object, registerCopy(reference, new PdfDict()));
      }
    }
    return targetReferences.get(reference.objectNumber) ?? PdfNull.instance;
  }

  function importObject(object: PdfObject): PdfObject {
    switch (object.type) {
      case 'ref':
        return importReference(object);
      case 'dict':
        return importEntries(object, new PdfDict());
      case 'array':
        return importItems(object, new PdfArray());
      default:
        return object;
    }
  }

  return { source, target, resolve, importObject };
}

/** Returns a new dictionary with the imported values of those of `keys` that `dictionary` has. */
export function importKeys(
  { importObject }: ObjectImporter,
  dictionary: PdfDict,
  keys: readonly string[],
): PdfDict {
  const copy = new PdfDict();
  for (const key of keys) {
    const value = dictionary.get(key);
    if (value) copy.set(key, importObject(value));
  }
  return copy;
}
