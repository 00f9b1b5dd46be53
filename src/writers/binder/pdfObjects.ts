import '../../utils/polyfills';
import { PdfArray, PdfNumber, type Matrix, type PDF, type PdfObject, type PdfRef } from '@libpdf/core';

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
  const corners = transformCoordinates([x1, y1, x2, y1, x2, y2, x1, y2], matrix);
  const xValues = corners.filter((_value, index) => index % 2 === 0);
  const yValues = corners.filter((_value, index) => index % 2 === 1);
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

export function createContentStream(pdf: PDF, operators: string): PdfRef {
  return pdf.createStream({}, textEncoder.encode(operators));
}
