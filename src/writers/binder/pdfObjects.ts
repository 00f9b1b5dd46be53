import '../../utils/polyfills';
import { PdfArray, PdfNumber, type Matrix, type PDF, type PdfObject, type PdfRef } from '@libpdf/core';
import { memoizeByReference } from '../../utils/memoize';

export type ResolveReference = (reference: PdfRef) => PdfObject | null;

/** In PDF coordinates, whose origin is at the bottom left. */
export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

const DECIMAL_PLACES = 6;
const textEncoder = new TextEncoder();
const getContentStreamCache = memoizeByReference((_pdf: PDF) => new Map<string, PdfRef>());

export function createNumberArray(values: readonly number[]): PdfArray {
  return new PdfArray(values.map((value) => PdfNumber.of(value)));
}

export function resolveItems(array: PdfArray | undefined, resolve: ResolveReference): (PdfObject | null)[] {
  return array?.toArray().map((item) => (item.type === 'ref' ? resolve(item) : item)) ?? [];
}

export function readNumbers(array: PdfArray | undefined, resolve: ResolveReference): number[] {
  return resolveItems(array, resolve).flatMap((item) => (item?.type === 'number' ? item.value : []));
}

/** `coordinates` alternate between x and y. */
export function transformCoordinates(coordinates: readonly number[], matrix: Matrix): number[] {
  return coordinates.flatMap((x, index) => {
    if (index % 2 === 1) return [];
    const point = matrix.transformPoint(x, coordinates[index + 1] ?? 0);
    return [point.x, point.y];
  });
}

/** Returns the upright box around `rectangle`, a PDF array of two corners, after `matrix` is applied. */
export function transformRectangle(rectangle: readonly number[], matrix: Matrix): Bounds {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = rectangle;
  const corners = [
    matrix.transformPoint(x1, y1),
    matrix.transformPoint(x2, y1),
    matrix.transformPoint(x2, y2),
    matrix.transformPoint(x1, y2),
  ];
  const xValues = corners.map((corner) => corner.x);
  const yValues = corners.map((corner) => corner.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function createRectangleArray({ x, y, width, height }: Bounds): PdfArray {
  return createNumberArray([x, y, x + width, y + height]);
}

/** PDF syntax has no exponent notation, which `String` uses for small numbers. */
export function formatOperands(values: readonly number[]): string {
  return values.map((value) => value.toFixed(DECIMAL_PLACES)).join(' ');
}

/** Most pages of a binder use the same few operators, so equal streams are stored once. */
export function getContentStream(pdf: PDF, operators: string): PdfRef {
  const streams = getContentStreamCache(pdf);
  const stream = streams.get(operators) ?? pdf.createStream({}, textEncoder.encode(operators));
  streams.set(operators, stream);
  return stream;
}
