import { load } from 'exifreader';
import { removeImageMetadata } from '../../src/writers/imageMetadata';
import { buildJpegWithSegment, buildPng, JPEG_BYTES } from '../builders/attachmentFiles';

/** Make is "Cam" and Orientation is 6. */
const EXIF_CONTENT = Buffer.from(
  '4578696600004d4d002a000000080002010f00020000000443616d0001120003000000010006000000000000',
  'hex',
);

async function cleanImage(bytes) {
  return Buffer.from(await removeImageMetadata(bytes));
}

test.each([
  ['an XMP segment', buildJpegWithSegment(0xe1, 'Location')],
  ['an IPTC segment', buildJpegWithSegment(0xed, 'Location')],
  ['truncated EXIF data', buildJpegWithSegment(0xe1, EXIF_CONTENT.subarray(0, 7))],
  ['a comment', buildJpegWithSegment(0xfe, 'Location')],
  ['a thumbnail', buildJpegWithSegment(0xe2, JPEG_BYTES)],
  ['an image after its end marker', Buffer.concat([JPEG_BYTES, JPEG_BYTES])],
])('a JPEG loses %s', async (_, bytes) => {
  expect(await cleanImage(bytes)).toEqual(Buffer.from(JPEG_BYTES));
});

test('a JPEG keeps only the orientation of its EXIF data', async () => {
  const { exif } = load(await cleanImage(buildJpegWithSegment(0xe1, EXIF_CONTENT)), { expanded: true });
  expect(exif).toEqual({ Orientation: expect.objectContaining({ value: 6 }) });
});

test('a JPEG keeps its colour profile', async () => {
  const bytes = buildJpegWithSegment(0xe2, 'ICC_PROFILE\0');
  expect(await cleanImage(bytes)).toEqual(bytes);
});

test('a JPEG keeps the escaped bytes and restart markers of its scan', async () => {
  const bytes = Buffer.concat([JPEG_BYTES.subarray(0, -2), Buffer.from('ff0001ffd002ffd9', 'hex')]);
  expect(await cleanImage(bytes)).toEqual(bytes);
});

test.each(['eXIf', 'tEXt', 'iTXt', 'tIME'])('a PNG loses its %s chunk', async (type) => {
  expect(await cleanImage(buildPng({ extraChunks: { [type]: 'Location' } }))).toEqual(buildPng());
});
