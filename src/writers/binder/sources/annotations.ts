import '../../../utils/polyfills';
import { Matrix, PdfArray, PdfDict, PdfName, PdfStream, type PDFPage, type PdfRef } from '@libpdf/core';
import { listAnnotations } from '../../../readers/pdfAnnotations';
import {
  createNumberArray,
  createRectangleArray,
  readNumbers,
  resolveItems,
  transformCoordinates,
  transformRectangle,
  type ResolveReference,
} from '../pdfObjects';
import { importKeys, type ObjectImporter } from './objectImporter';

const FLAGS = { hidden: 2, print: 4, noView: 32 };

/** A viewer draws these itself when they have no appearance stream. One can be a box that covers text. */
const VIEWER_DRAWN_SUBTYPES = new Set(
  'FreeText Line Square Circle Polygon PolyLine Highlight Underline Squiggly StrikeOut Stamp Ink'.split(' '),
);

const COORDINATE_KEYS = ['QuadPoints', 'Vertices', 'L', 'CL'];
/** Authors, comments, actions and attached files are not copied. */
const DRAWING_KEYS = [
  ...COORDINATE_KEYS,
  ...'Type Subtype Rect InkList F C IC CA BS BE Border LE DA DS Q Rotate Name OC'.split(' '),
];
const APPEARANCE_KEYS = ['BBox', 'Matrix', 'Resources', 'Group', 'Filter', 'DecodeParms', 'OC'];

export interface PlacedAppearance {
  form: PdfRef;
  placement: Matrix;
}

interface ImportedAnnotations {
  appearances: PlacedAppearance[];
  viewerDrawnAnnotations: PdfDict[];
}

function isVisible(annotation: PdfDict, resolve: ResolveReference): boolean {
  const flags = annotation.getNumber('F', resolve)?.value ?? 0;
  const hasFlag = (flag: number) => (flags & flag) !== 0;
  return !hasFlag(FLAGS.hidden) && (hasFlag(FLAGS.print) || !hasFlag(FLAGS.noView));
}

/** A checkbox has one appearance for each state, and `AS` names the current one. */
function findAppearance(annotation: PdfDict, resolve: ResolveReference): PdfStream | null {
  const normal = annotation.getDict('AP', resolve)?.get('N', resolve);
  const state = annotation.getName('AS', resolve) ?? annotation.getName('V', resolve);
  const appearance = normal?.type === 'dict' && state ? normal.get(state, resolve) : normal;
  return appearance instanceof PdfStream ? appearance : null;
}

/** Maps the appearance's transformed box onto the annotation's rectangle (ISO 32000-1, 12.5.5). */
function getPlacement(annotation: PdfDict, appearance: PdfStream, resolve: ResolveReference): Matrix | null {
  const matrixValues = readNumbers(appearance.getArray('Matrix', resolve), resolve);
  const matrix = matrixValues.length === 6 ? Matrix.fromArray(matrixValues) : Matrix.identity();
  const box = transformRectangle(readNumbers(appearance.getArray('BBox', resolve), resolve), matrix);
  const area = transformRectangle(
    readNumbers(annotation.getArray('Rect', resolve), resolve),
    Matrix.identity(),
  );
  if (box.width * box.height * area.width * area.height === 0) return null;
  return Matrix.translate(-box.x, -box.y)
    .multiply(Matrix.scale(area.width / box.width, area.height / box.height))
    .multiply(Matrix.translate(area.x, area.y));
}

function importAppearance(importer: ObjectImporter, annotation: PdfDict, appearance: PdfStream): PdfRef {
  const form = new PdfStream(importKeys(importer, appearance, APPEARANCE_KEYS), appearance.data);
  form.set('Subtype', PdfName.of('Form'));
  const layer = annotation.get('OC');
  if (layer) form.set('OC', importer.importObject(layer));

  // A field's appearance can rely on the default resources of the document's form.
  const defaultResources = importer.source.getCatalog().getDict('AcroForm', importer.resolve)?.get('DR');
  if (defaultResources && !form.has('Resources'))
    form.set('Resources', importer.importObject(defaultResources));
  return importer.target.register(form);
}

/** Imports what a reader sees of a page's stamps, signatures, mark-up and form fields. */
export function importAnnotations(importer: ObjectImporter, page: PDFPage): ImportedAnnotations {
  const { resolve } = importer;
  const imported: ImportedAnnotations = { appearances: [], viewerDrawnAnnotations: [] };
  for (const annotation of listAnnotations(importer.source, page)) {
    if (!isVisible(annotation, resolve)) continue;
    const subtype = annotation.getName('Subtype', resolve)?.value ?? '';
    const appearance = subtype === 'Popup' ? null : findAppearance(annotation, resolve);
    const placement = appearance && getPlacement(annotation, appearance, resolve);
    if (appearance && placement) {
      imported.appearances.push({ form: importAppearance(importer, annotation, appearance), placement });
    } else if (VIEWER_DRAWN_SUBTYPES.has(subtype)) {
      const keys = subtype === 'FreeText' ? [...DRAWING_KEYS, 'Contents'] : DRAWING_KEYS;
      imported.viewerDrawnAnnotations.push(importKeys(importer, annotation, keys));
    }
  }
  return imported;
}

/** Moves an imported annotation along with its page's content. */
export function transformAnnotation(annotation: PdfDict, matrix: Matrix, resolve: ResolveReference): void {
  const transformArray = (array: PdfArray) =>
    createNumberArray(transformCoordinates(readNumbers(array, resolve), matrix));
  const rectangle = readNumbers(annotation.getArray('Rect', resolve), resolve);
  annotation.set('Rect', createRectangleArray(transformRectangle(rectangle, matrix)));
  for (const key of COORDINATE_KEYS) {
    const coordinates = annotation.getArray(key, resolve);
    if (coordinates) annotation.set(key, transformArray(coordinates));
  }
  const strokes = resolveItems(annotation.getArray('InkList', resolve), resolve).filter(
    (stroke) => stroke instanceof PdfArray,
  );
  if (strokes.length > 0) annotation.set('InkList', new PdfArray(strokes.map(transformArray)));
}
