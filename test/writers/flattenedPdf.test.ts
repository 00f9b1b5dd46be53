import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { readFileSync } from 'node:fs';
import { flattenPdf } from '../../src/writers/flattenedPdf';
import {
  buildExhibitPdf,
  buildPdfStream,
  buildTextOperators,
  HELVETICA_RESOURCE,
} from '../builders/exhibitPdfs';
import { readPdf } from '../services/binder/binderTestSupport';

const BOX_OPERATORS = /0\.0+ g 72\.0+ 700\.0+ 128\.0+ 20\.0+ re f/;

function flattenPage(pdfOptions) {
  return flattenPdf(buildExhibitPdf(pdfOptions), new Uint8Array(readFileSync(Tinos_400Regular)));
}

async function readFirstPage(bytes) {
  return (await readPdf(bytes)).pages[0];
}

test('a sticker becomes page content at its position', async () => {
  const bytes = await flattenPage({
    objects: [
      buildPdfStream(
        buildTextOperators('Exhibit 4', 0, 0),
        `/BBox[0 0 100 20]/Resources<<${HELVETICA_RESOURCE}>>`,
      ),
    ],
    pageEntries: '/Annots[<</Subtype/Stamp/F 4/Rect[300 650 400 670]/AP<</N 3 0 R>>>>]',
  });
  expect((await readFirstPage(bytes)).findItem('Exhibit 4')).toMatchObject({ x: 300, y: 650 });
});

test('a rotated and cropped page keeps its upright size', async () => {
  const { page } = await readFirstPage(
    await flattenPage({ pageEntries: '/Rotate 90/CropBox[50 100 550 750]' }),
  );
  expect(page.view).toEqual([0, 0, 650, 500]);
});

test('a rotated and cropped page keeps its text in position', async () => {
  const { findItem } = await readFirstPage(
    await flattenPage({ pageEntries: '/Rotate 90/CropBox[50 100 550 750]' }),
  );
  expect(findItem('Original')).toMatchObject({ x: 600, y: 478 });
});

test.each([
  ['an opaque box', '/IC[0]', true],
  ['a translucent box', '/IC[0]/CA 0.3', false],
  ['an outline', '', false],
])('%s with no appearance stream and entries "%s" is filled: %s', async (_description, entries, isFilled) => {
  const bytes = await flattenPage({
    pageEntries: `/Annots[<</Subtype/Square/Rect[72 700 200 720]${entries}>>]`,
  });
  expect(BOX_OPERATORS.test(Buffer.from(bytes).toString('latin1'))).toBe(isFilled);
});

test('an uncompressed image whose first pixel reads as the JPEG signature keeps its pixels', async () => {
  const pixels = '\xff\xd8\xff'.repeat(3);
  const bytes = await flattenPage({
    objects: [
      buildPdfStream(pixels, '/Subtype/Image/Width 3/Height 1/ColorSpace/DeviceRGB/BitsPerComponent 8'),
    ],
    resourceEntries: '/XObject<</Im1 3 0 R>>',
    contents: ['/Im1 Do'],
  });
  expect(Buffer.from(bytes).toString('latin1')).toContain(pixels);
});
