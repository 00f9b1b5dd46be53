import { unzipSync } from 'fflate';
import { createJurySetFormat } from '../../../src/services/binder/jurySetFormat';
import { buildJpegWithSegment, JPEG_BYTES } from '../../builders/attachmentFiles';
import { buildExhibitPdf, buildPdfStream, buildTextOperators } from '../../builders/exhibitPdfs';
import { buildCaseWithFiles } from '../../builders/storedAttachments';
import { exportFormat, readPdf } from './binderTestSupport';

const ADMITTED = { status: 'admitted', content: buildExhibitPdf() };
const CONFIDENTIAL = {
  ...ADMITTED,
  content: buildExhibitPdf({ contents: [buildTextOperators('Secret')] }),
  confidentiality: 'confidential',
  title: 'Secret pricing',
};

async function exportJurySet(caseWithFiles, settings = {}, options = {}) {
  const format = createJurySetFormat({ omitsWithheld: false, addsStickers: false, ...settings });
  return unzipSync((await exportFormat(format, caseWithFiles, options)).bytes);
}

async function listPaths(exhibits, settings, options) {
  return Object.keys(await exportJurySet(buildCaseWithFiles(exhibits), settings, options));
}

test.each([
  [{ number: 12, suffix: 'A' }, 'Plaintiff/12-a_Contract.pdf'],
  [{ number: 12, suffix: '.3' }, 'Plaintiff/12-3_Contract.pdf'],
  [{ number: 7, label: 'PX-007' }, 'Plaintiff/7_Contract.pdf'],
  [{ prefix: 'DX', title: 'Q3_plan_v2 / draft' }, 'Defendant/1_Q3 plan v2 draft.pdf'],
  [{ prefix: 'DX', number: 2, label: 'DX-B' }, 'Defendant/2_DX-B Contract.pdf'],
  [{ prefix: 'JX', neutralDescription: 'Agreement' }, 'Joint/1_Agreement.pdf'],
  [{ plannedUse: 'impeachmentOnly' }, 'Plaintiff/1_Contract.pdf'],
  [{ extension: 'mp4', attachment: { kind: 'other' } }, 'Plaintiff/1_Contract.mp4'],
])('names %j as %s', async (overrides, expectedPath) => {
  expect(await listPaths([{ ...ADMITTED, ...overrides }])).toEqual([expectedPath]);
});

test('holds admitted exhibits only', async () => {
  const exhibits = ['ready', 'admitted', 'excluded', 'withdrawn'].map((status) => ({ ...ADMITTED, status }));
  expect(await listPaths(exhibits)).toEqual(['Plaintiff/2_Contract.pdf']);
});

test('keeps two prefixes of one party apart', async () => {
  expect(
    await listPaths([ADMITTED, { ...ADMITTED, prefix: 'DX', number: 1, offeringParty: 'plaintiff' }]),
  ).toEqual(['Plaintiff (PX)/1_Contract.pdf', 'Plaintiff (DX)/1_Contract.pdf']);
});

describe('without stickers', () => {
  const photoBytes = buildJpegWithSegment(0xfe, 'Secret');

  async function exportFile(overrides) {
    const files = await exportJurySet(buildCaseWithFiles([{ ...ADMITTED, ...overrides }]));
    return Buffer.from(Object.values(files)[0]);
  }

  test('a PDF keeps its text at its position', async () => {
    const [{ findItem }] = (await readPdf(await exportFile({}))).pages;
    expect(findItem('Original')).toMatchObject({ x: 72, y: 700 });
  });

  test.each([
    ['document metadata', { catalogEntries: '/Metadata 3 0 R', objects: [buildPdfStream('Secret')] }],
    ['a comment', { pageEntries: '/Annots[<</Subtype/Text/Rect[0 0 9 9]/Contents(Secret)>>]' }],
    [
      'the metadata of a photo inside it',
      {
        resourceEntries: '/XObject<</Photo 3 0 R>>',
        objects: [buildPdfStream(photoBytes.toString('latin1'), '/Subtype/Image/Filter/DCTDecode')],
      },
    ],
  ])('a PDF loses %s', async (_, pdfOptions) => {
    expect((await exportFile({ content: buildExhibitPdf(pdfOptions) })).includes('Secret')).toBe(false);
  });

  test('a photo loses its metadata', async () => {
    const photo = { content: photoBytes, extension: 'jpg', attachment: { kind: 'image' } };
    expect(await exportFile(photo)).toEqual(Buffer.from(JPEG_BYTES));
  });

  test('a video is copied unchanged', async () => {
    const video = { content: 'video', extension: 'mp4', attachment: { kind: 'other' } };
    expect((await exportFile(video)).toString()).toBe('video');
  });

  test.each(['pdf', 'image'])('a damaged %s stops it by name', async (kind) => {
    await expect(exportFile({ content: 'noise', attachment: { kind } })).rejects.toThrow('damaged: PX-1.');
  });
});

test('with stickers, a photo becomes a stamped PDF', async () => {
  const photo = { ...ADMITTED, content: JPEG_BYTES, extension: 'jpg', attachment: { kind: 'image' } };
  const files = await exportJurySet(buildCaseWithFiles([photo]), { addsStickers: true });
  expect((await readPdf(files['Plaintiff/1_Contract.pdf'])).pages[0].text).toContain('EXHIBIT\nPX-1');
});

test('an exhibit with no file stops it by name', async () => {
  await expect(listPaths([ADMITTED, { status: 'admitted' }])).rejects.toThrow('have no file: PX-2.');
});

test.each([false, true])('missing files stop it by name when addsStickers is %s', async (addsStickers) => {
  const caseWithoutFiles = { ...buildCaseWithFiles([ADMITTED, ADMITTED]), files: {} };
  await expect(exportJurySet(caseWithoutFiles, { addsStickers })).rejects.toThrow(
    'missing or damaged: PX-1, PX-2.',
  );
});

test('a confidential exhibit stops it until the user decides', async () => {
  await expect(listPaths([ADMITTED, CONFIDENTIAL])).rejects.toThrow('confidential exhibits: PX-2.');
});

test('an exhibit with the file of a confidential one stops it until the user decides', async () => {
  const exhibits = [
    { ...ADMITTED, content: CONFIDENTIAL.content },
    { ...CONFIDENTIAL, status: 'ready' },
  ];
  await expect(listPaths(exhibits)).rejects.toThrow('confidential exhibits: PX-1.');
});

test('a confidential exhibit can be left out', async () => {
  expect(await listPaths([ADMITTED, CONFIDENTIAL], { omitsWithheld: true })).toEqual([
    'Plaintiff/1_Contract.pdf',
  ]);
});

test('an included confidential exhibit is not named by its title', async () => {
  expect(await listPaths([CONFIDENTIAL], {}, { includesConfidential: true })).toEqual([
    'Plaintiff/1_Confidential document.pdf',
  ]);
});
