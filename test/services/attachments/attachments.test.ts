import { PDF } from '@libpdf/core';
import { createHash } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '../../../src/constants/attachments';
import { shareAttachment, storeAttachment } from '../../../src/services/attachments/attachments';
import { buildBlankPdf, buildPng, JPEG_BYTES } from '../../builders/attachmentFiles';
import { buildExhibitPdf } from '../../builders/exhibitPdfs';
import { createTestMedia } from '../../standIns/exhibitMedia';
import { createPickedFile } from '../../standIns/memoryFiles';
import { createTestDevice } from '../../standIns/testDevice';

const CASE_ID = 'case-1';
const PORTFOLIO_BYTES = buildExhibitPdf({ catalogEntries: '/Collection<<>>' });
const DYNAMIC_FORM_BYTES = buildExhibitPdf({ catalogEntries: '/NeedsRendering true' });
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const OPAQUE_WEBP_BYTES = Buffer.from('RIFF\x0a\0\0\0WEBPVP8 \0\0\0\0', 'latin1');
const TRANSPARENT_WEBP_BYTES = Buffer.from('RIFF\x0a\0\0\0WEBPVP8X\x0a\0\0\0\x10', 'latin1');
const TRANSPARENT_GIF_BYTES = Buffer.from('GIF89a\x01\0\x01\0\0\0\0\x21\xf9\x04\x01', 'latin1');

function attachFile(name, content, device = createTestDevice()) {
  return storeAttachment(device, CASE_ID, createPickedFile(name, content));
}

async function buildProtectedPdf(passwords) {
  const pdf = await PDF.load(new Uint8Array(buildBlankPdf(2)));
  pdf.setProtection(passwords);
  return pdf.save();
}

describe('storeAttachment', () => {
  test.each([
    ['<</Subtype/Stamp>>', true],
    ['<</Subtype/Link>>', false],
    ['>> damaged', false],
  ])('a PDF with the annotation %s has hasAnnotations %s', async (annotation, hasAnnotations) => {
    const bytes = buildExhibitPdf({ objects: [annotation], pageEntries: '/Annots[3 0 R]' });
    expect(await attachFile('a.pdf', bytes)).toMatchObject({ hasAnnotations });
  });

  test.each([
    ['a PDF', 'a.pdf', buildBlankPdf(3), 'pdf', 'application/pdf', 3],
    ['a PDF with no extension', 'scan', buildBlankPdf(1), 'pdf', 'application/pdf', 1],
    ['a PDF after leading junk', 'a.PDF', `\r\n\r\n${buildBlankPdf(2)}`, 'pdf', 'application/pdf', 2],
    ['a JPEG named .pdf', 'a.pdf', JPEG_BYTES, 'image', 'image/jpeg', 1],
    ['a JPEG with appended data', 'a.jpg', [...JPEG_BYTES, 1, 2, 3], 'image', 'image/jpeg', 1],
    ['a PNG', 'a.png', buildPng(), 'image', 'image/png', 1],
    ['a portfolio', 'a.pdf', PORTFOLIO_BYTES, 'other', 'application/pdf', null],
    ['a dynamic form', 'a.pdf', DYNAMIC_FORM_BYTES, 'other', 'application/pdf', null],
    ['a TIFF', 'a.TIF', 'II*\0', 'other', 'image/tiff', null],
    ['a zip that holds a PDF', 'a.zip', `PK\x03\x04${buildBlankPdf(1)}`, 'other', 'application/zip', null],
    ['an unknown kind', 'a.dwg', 'AC1032', 'other', 'application/octet-stream', null],
  ])('identifies %s by its content', async (_description, name, content, kind, mimeType, pageCount) => {
    expect(await attachFile(name, content)).toMatchObject({ originalName: name, kind, mimeType, pageCount });
  });

  test('stores the original bytes with their size and hash', async () => {
    const device = createTestDevice();
    const { storedName, byteSize, sha256 } = await attachFile('a.heic', HEIC_BYTES, device);
    expect(Buffer.from(await device.files.readFile(CASE_ID, storedName))).toEqual(HEIC_BYTES);
    expect([byteSize, sha256]).toEqual([
      HEIC_BYTES.length,
      createHash('sha256').update(HEIC_BYTES).digest('hex'),
    ]);
  });

  test.each([
    ['a web page named .pdf', 'a.pdf', '<html>Sign in</html>'],
    ['a PDF header alone', 'a.pdf', '%PDF-1.7\n'],
    ['a truncated PDF', 'a.pdf', buildBlankPdf(3).subarray(0, -120)],
    [
      'a PDF with an unreadable page',
      'a.pdf',
      String(buildBlankPdf(3)).replace('/Page /Parent', '/Junk /Parent'),
    ],
    ['a truncated JPEG', 'a.jpg', JPEG_BYTES.subarray(0, -2)],
    ['a PNG signature alone', 'a.png', buildPng().subarray(0, 8)],
    ['a truncated PNG', 'a.png', buildPng().subarray(0, -14)],
  ])('refuses %s by name and stores nothing', async (_description, name, content) => {
    const device = createTestDevice();
    await expect(attachFile(name, content, device)).rejects.toThrow(`${name} is damaged`);
    expect(device.files.entries.size).toBe(0);
  });

  test('refuses an empty file', async () => {
    await expect(attachFile('a.txt', '')).rejects.toThrow('a.txt is empty.');
  });

  test('refuses an oversized file without reading it', async () => {
    const file = { name: 'a.mp4', byteSize: MAX_ATTACHMENT_BYTES + 1, readBytes: jest.fn() };
    await expect(storeAttachment(createTestDevice(), CASE_ID, file)).rejects.toThrow(
      'a.mp4 is over the limit of 200 MB',
    );
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses a PDF that needs a password', async () => {
    const bytes = await buildProtectedPdf({ userPassword: 'user', ownerPassword: 'owner' });
    await expect(attachFile('a.pdf', bytes)).rejects.toThrow('a.pdf needs a password.');
  });

  test('accepts a PDF with only an owner password', async () => {
    const bytes = await buildProtectedPdf({ ownerPassword: 'owner' });
    expect(await attachFile('a.pdf', bytes)).toMatchObject({ kind: 'pdf', pageCount: 2 });
  });
});

describe('renditions', () => {
  test.each([
    ['HEIC', HEIC_BYTES, true],
    ['WebP', OPAQUE_WEBP_BYTES, true],
    ['GIF', TRANSPARENT_GIF_BYTES, true],
    ['a large PNG', buildPng({ size: 1300, hasAlpha: true }), true],
    ['an interlaced PNG', buildPng({ size: 1, isInterlaced: true }), true],
    ['a small PNG', buildPng(), false],
    ['JPEG', JPEG_BYTES, false],
  ])('converts %s only if it cannot be used directly', async (_description, content, hasRendition) => {
    const { kind, rendition } = await attachFile('photo', content);
    expect([kind, rendition !== null]).toEqual(['image', hasRendition]);
  });

  test('an image that the device cannot decode is kept as another kind', async () => {
    const media = createTestMedia({ convertToJpeg: () => Promise.reject(new Error('Unsupported codec.')) });
    const attachment = await attachFile('a.heic', HEIC_BYTES, createTestDevice({ media }));
    expect(attachment).toMatchObject({ kind: 'other', pageCount: null, rendition: null });
  });

  test.each([
    ['an opaque PNG', buildPng({ size: 1300 }), 'image', true],
    ['an opaque WebP', OPAQUE_WEBP_BYTES, 'image', true],
    ['a transparent PNG', buildPng({ size: 1300, hasAlpha: true }), 'image', false],
    ['a transparent WebP', TRANSPARENT_WEBP_BYTES, 'other', false],
    ['a transparent GIF', TRANSPARENT_GIF_BYTES, 'other', false],
  ])(
    'never blackens %s on a device that cannot flatten it',
    async (_description, content, expectedKind, hasRendition) => {
      const device = createTestDevice({ media: createTestMedia({ canFlattenTransparency: false }) });
      const { kind, rendition } = await attachFile('chart', content, device);
      expect([kind, rendition !== null]).toEqual([expectedKind, hasRendition]);
    },
  );
});

describe('shareAttachment', () => {
  test('shares the original, not the rendition, under a safe name', async () => {
    const device = createTestDevice();
    await shareAttachment(device, CASE_ID, await attachFile('../Dock: 4.HEIC', HEIC_BYTES, device));
    expect(device.sharedFiles).toEqual([
      { fileName: 'Dock 4.heic', mimeType: 'image/heic', bytes: HEIC_BYTES },
    ]);
  });

  test('reports a missing file', async () => {
    const attachment = await attachFile('a.jpg', JPEG_BYTES);
    await expect(shareAttachment(createTestDevice(), CASE_ID, attachment)).rejects.toThrow(
      'missing from the device',
    );
  });
});
