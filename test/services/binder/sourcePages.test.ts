import { PDF } from '@libpdf/core';
import { zlibSync } from 'fflate';
import { parseBatesSequence } from '../../../src/rules/binder/batesSequence';
import { importImagePage } from '../../../src/writers/binder/sources/imageSource';
import { JPEG_BYTES } from '../../builders/attachmentFiles';
import {
  buildExhibitPdf,
  buildPdfStream,
  buildTextOperators,
  HELVETICA_RESOURCE,
} from '../../builders/exhibitPdfs';
import { buildCaseWithFiles } from '../../builders/storedAttachments';
import { exportBinder, readPdf } from './binderTestSupport';

const APPEARANCE = buildPdfStream(
  buildTextOperators('Received', 0, 0),
  `/BBox[0 0 100 20]/Resources<<${HELVETICA_RESOURCE}>>`,
);

async function stampFile(content) {
  const { bytes } = await exportBinder(buildCaseWithFiles([{ content }]), {
    batesSequence: parseBatesSequence('NEW001'),
  });
  const { document, pages } = await readPdf(bytes);
  return { document, ...pages[2] };
}

function stampPage(pdfOptions) {
  return stampFile(buildExhibitPdf(pdfOptions));
}

describe.each([
  ['a plain page', {}, 0],
  ['a page rotated by 90', { pageEntries: '/Rotate 90' }, 270],
  ['a page rotated by 180', { pageEntries: '/Rotate 180' }, 180],
  ['an inherited rotation', { pageTreeEntries: '/Rotate 270' }, 90],
  ['a crop box off the origin', { pageEntries: '/MediaBox[-200 -200 900 1000]/CropBox[-10 -10 612 792]' }, 0],
  ['a user unit of 4', { pageEntries: '/UserUnit 4' }, 0],
])('%s', (_description, pdfOptions, expectedDegrees) => {
  const contents = [buildTextOperators('Top', 1, 780) + buildTextOperators('OLD001', 560, 1)];
  let findItem;

  beforeAll(async () => {
    ({ findItem } = await stampPage({ ...pdfOptions, contents }));
  });

  test('is shown as a viewer shows the original', () => {
    expect(findItem('Top').degrees).toBe(expectedDegrees);
  });

  test('has upright stamps', () => {
    expect([findItem('PX-1').degrees, findItem('NEW001').degrees]).toEqual([0, 0]);
  });

  test.each(['Top', 'OLD001'])('keeps the corner text %s between the stamps', (text) => {
    expect(findItem(text).y).toBeGreaterThan(findItem('NEW001').y + findItem('NEW001').height);
    expect(findItem(text).y).toBeLessThan(findItem('PX-1').y - 12);
  });
});

test.each([
  ['restores a state that it never saved', `Q Q ${buildTextOperators('Original')}`],
  ['leaves a state unrestored', `${buildTextOperators('Original')} q 2 0 0 -2 0 792 cm`],
])('content that %s is laid out like balanced content', async (_description, content) => {
  const [expected, actual] = [await stampPage(), await stampPage({ contents: [content] })];
  expect(['Original', 'NEW001'].map(actual.findItem)).toEqual(['Original', 'NEW001'].map(expected.findItem));
});

test('a file with only an owner password is printed', async () => {
  const pdf = await PDF.load(buildExhibitPdf());
  pdf.setProtection({ ownerPassword: 'owner' });
  expect((await stampFile(await pdf.save())).text).toContain('Original');
});

test('an annotation is printed at its position, whatever state the content leaves', async () => {
  const { findItem } = await stampPage({
    contents: [`${buildTextOperators('Original')} q 0.1 0 0 0.1 0 0 cm`],
    objects: [APPEARANCE],
    pageEntries: '/Annots[<</Subtype/Stamp/F 4/Rect[300 700 400 720]/AP<</N 3 0 R>>>>]',
  });
  expect(findItem('Received').y).toBeCloseTo(findItem('Original').y);
});

test('a hidden annotation is not printed', async () => {
  const pageEntries = '/Annots[<</Subtype/Stamp/F 2/Rect[300 700 400 720]/AP<</N 3 0 R>>>>]';
  expect((await stampPage({ objects: [APPEARANCE], pageEntries })).text).not.toContain('Received');
});

test('a box with no appearance stream stays over the text that it covers', async () => {
  const { page, findItem } = await stampPage({
    pageEntries: '/Annots[<</Subtype/Square/IC[0]/Rect[72 700 200 720]>>]',
  });
  const [{ rect }] = await page.getAnnotations();
  expect(rect.slice(0, 2)).toEqual([
    expect.closeTo(findItem('Original').x),
    expect.closeTo(findItem('Original').y),
  ]);
});

test.each([
  ['a field', '/V(Dana Lee)', 'Dana Lee'],
  ['a read-only field', '/Ff 1/V(Dana Lee)', 'Dana Lee'],
  ['a field with non-ASCII text', '/V<FEFF014100E9>', 'Łé'],
])('the value of %s with no appearance stream is printed', async (_description, entries, expectedText) => {
  const { text } = await stampPage({
    objects: [`<</Subtype/Widget/FT/Tx/T(name)/DA(/Helv 12 Tf 0 g)/Rect[72 600 300 620]${entries}>>`],
    pageEntries: '/Annots[3 0 R]',
    catalogEntries: '/AcroForm<</Fields[3 0 R]>>',
  });
  expect(text).toContain(expectedText);
});

test('a hidden layer stays hidden', async () => {
  const { document } = await stampPage({
    objects: ['<</Type/OCG/Name(Draft)>>'],
    resourceEntries: '/Properties<</Layer 3 0 R>>',
    catalogEntries: '/OCProperties<</OCGs[3 0 R]/D<</OFF[3 0 R]>>>>',
  });
  const layers = [...(await document.getOptionalContentConfig())];
  expect(layers.map(([, { name, visible }]) => [name, visible])).toEqual([['Draft', false]]);
});

test.each([
  [1, 'right', 'down'],
  [2, 'left', 'down'],
  [3, 'left', 'up'],
  [4, 'right', 'up'],
  [5, 'down', 'right'],
  [6, 'down', 'left'],
  [7, 'up', 'left'],
  [8, 'up', 'right'],
])(
  'with EXIF orientation %i, a stored row runs %s and a stored column runs %s',
  async (exifOrientation, row, column) => {
    const exifSegment = Buffer.from(
      `ffe100224578696600004d4d002a0000000800010112000300000001000${exifOrientation}000000000000`,
      'hex',
    );
    const jpegBytes = Buffer.concat([JPEG_BYTES.subarray(0, 2), exifSegment, JPEG_BYTES.subarray(2)]);
    const { orientation } = await importImagePage(PDF.create(), jpegBytes);
    const getDirection = ({ dx, dy }) =>
      ({ '1,0': 'right', '-1,0': 'left', '0,1': 'up', '0,-1': 'down' })[`${dx},${dy}`];
    expect(
      [orientation.transformDistance(1, 0), orientation.transformDistance(0, -1)].map(getDirection),
    ).toEqual([row, column]);
  },
);

test.each([0xe1, 0xed, 0xfe])('a photo is embedded without its metadata segment %i', async (marker) => {
  const segment = Buffer.concat([Buffer.of(0xff, marker, 0, 10), Buffer.from('Location')]);
  const embedBytes = async (bytes) => {
    const pdf = PDF.create();
    return [
      ...pdf.getObject((await importImagePage(pdf, bytes)).resources.getDict('XObject').get('Image')).data,
    ];
  };
  const photoBytes = Buffer.concat([JPEG_BYTES.subarray(0, 2), segment, JPEG_BYTES.subarray(2)]);
  expect(await embedBytes(photoBytes)).toEqual([...JPEG_BYTES]);
});

test('a one-bit PNG keeps its pixels', async () => {
  const buildChunk = (type, data) =>
    Buffer.concat([Buffer.of(0, 0, 0, data.length), Buffer.from(type), data, Buffer.alloc(4)]);
  const pngBytes = Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    buildChunk('IHDR', Buffer.from('00000008000000010100000000', 'hex')),
    buildChunk('IDAT', zlibSync(Uint8Array.of(0, 0b10110001))),
  ]);
  const pdf = PDF.create();
  const image = pdf.getObject(
    (await importImagePage(pdf, pngBytes)).resources.getDict('XObject').get('Image'),
  );
  expect([...image.getDecodedData()]).toEqual([0b10110001]);
});
