import Papa from 'papaparse';
import { CancelledError } from '../../../src/utils/errors';
import {
  buildCase,
  buildClip,
  buildEvent,
  buildExhibit,
  buildIssue,
  buildStep,
  buildWitness,
} from '../../builders/caseRecords';
import { buildJpegWithSegment, buildPng, JPEG_BYTES } from '../../builders/attachmentFiles';
import { buildCaseWithFiles, writeCaseFiles } from '../../builders/storedAttachments';
import { createTestDevice } from '../../standIns/testDevice';
import { exportCase } from './exportTestSupport';

const HEADER = 'Number,Title,Status,Confidentiality,BatesStart,BatesEnd,Source,Custodian,Issues';
const TWO_MEGABYTES = 2 * 1024 * 1024;

async function exportText(formatKey, caseData, options) {
  return (await exportCase(formatKey, caseData, options)).file.bytes.toString();
}

function buildImageExhibit(byteSize) {
  const profileSize = byteSize - buildPng({ extraChunks: { iCCP: '' } }).length;
  return {
    content: buildPng({ extraChunks: { iCCP: Buffer.alloc(profileSize) } }),
    extension: 'png',
    attachment: { kind: 'image', mimeType: 'image/png' },
  };
}

async function storeExhibits(exhibitOverrides, device = createTestDevice()) {
  const storedCase = buildCaseWithFiles(exhibitOverrides);
  await writeCaseFiles(device, storedCase);
  return { caseData: storedCase.caseData, device };
}

test.each([
  ['manifest.csv', false, 'Smith v. Acme - Manifest - Attorney Work Product.csv'],
  ['packet.html', false, 'Smith v. Acme - Trial Packet - Attorney Work Product.html'],
  ['packet.html', true, 'Smith v. Acme - Trial Packet - Attorney Work Product - Confidential.html'],
])(
  'the name of %s when includesConfidential is %s',
  async (formatKey, includesConfidential, expectedName) => {
    const caseData = buildCase({ exhibits: [buildExhibit({ confidentiality: 'confidential' })] });
    expect((await exportCase(formatKey, caseData, { includesConfidential })).file.fileName).toBe(
      expectedName,
    );
  },
);

describe('manifest', () => {
  test('is RFC 4180 with a byte order mark, in number order', async () => {
    const issues = [buildIssue(), buildIssue({ code: 'Damages' })];
    const exhibits = [
      buildExhibit({ number: 10, title: 'Memo, "final"\nv2', status: 'needsFoundation' }),
      buildExhibit({ number: 2, custodian: 'Nguyễn', issueIds: [issues[1].id, issues[0].id] }),
    ];
    expect((await exportText('manifest.csv', buildCase({ issues, exhibits }))).split('\r\n')).toEqual([
      `\ufeff${HEADER}`,
      'PX-2,Contract,Draft,None,,,,Nguyễn,Breach; Damages',
      'PX-10,"Memo, ""final""\nv2",Needs Foundation,None,,,,,',
      '',
    ]);
  });

  test.each([
    ['000120', '="000120"'],
    ['123456789012', '="123456789012"'],
    ['000120.010', '="000120.010"'],
    ['120', '120'],
  ])(
    'writes the Bates number %s as %s, which a spreadsheet shows unchanged',
    async (batesStart, expectedCell) => {
      const csvText = await exportText(
        'manifest.csv',
        buildCase({ exhibits: [buildExhibit({ batesStart })] }),
      );
      expect(Papa.parse(csvText).data[1][4]).toBe(expectedCell);
    },
  );

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
    'keeps the title %j as text',
    async (title) => {
      const csvText = await exportText('manifest.csv', buildCase({ exhibits: [buildExhibit({ title })] }));
      expect(Papa.parse(csvText).data[1][1]).toBe(`'${title}`);
    },
  );
});

describe('packet', () => {
  test('every link in the contents has a target', async () => {
    const html = await exportText('packet.html', buildCase());
    const listMatches = (pattern) => [...html.matchAll(pattern)].map(([, id]) => id);
    expect(['contents', ...listMatches(/href="#(.*?)"/g)]).toEqual(listMatches(/<h2 id="(.*?)"/g));
  });

  test('escapes all user text', async () => {
    const text = '"><script>alert(1)</script>';
    const issue = buildIssue({ code: text });
    const caseData = buildCase({
      details: { name: text, court: text },
      issues: [issue],
      exhibits: [buildExhibit({ title: text, description: text, batesStart: text })],
      witnesses: [buildWitness({ name: text, outline: text, outlineEdited: true })],
      clips: [buildClip({ source: text, text, note: text, issueIds: [issue.id] })],
      events: [buildEvent({ title: text, description: text })],
      steps: [buildStep({ title: text, hotCue: text })],
    });
    const html = await exportText('packet.html', caseData);
    expect(html).toContain('&quot;&gt;&lt;script&gt;');
    expect(html).not.toContain('<script');
  });

  test.each([
    ['src="data:image/png;base64,iVBOR', buildImageExhibit(TWO_MEGABYTES)],
    ['Image omitted, larger than 2 MB: scan.png', buildImageExhibit(TWO_MEGABYTES + 1)],
    ['PDF, not embedded: scan.pdf (12 pages)', { content: '%PDF', attachment: { pageCount: 12 } }],
    ['File, not embedded: scan.mp4', { content: 'video', extension: 'mp4', attachment: { kind: 'other' } }],
  ])('writes an attachment as %s', async (expectedText, exhibitOverrides) => {
    const { caseData, device } = await storeExhibits([exhibitOverrides]);
    expect(await exportText('packet.html', caseData, { device })).toContain(expectedText);
  });

  test('embeds a photo without its metadata', async () => {
    const content = buildJpegWithSegment(0xfe, 'Taken at home');
    const { caseData, device } = await storeExhibits([
      { content, extension: 'jpg', attachment: { kind: 'image' } },
    ]);
    expect(await exportText('packet.html', caseData, { device })).toContain(
      `base64,${Buffer.from(JPEG_BYTES).toString('base64')}"`,
    );
  });

  test('notes an image whose file is missing', async () => {
    const { caseData } = buildCaseWithFiles([buildImageExhibit(100)]);
    expect(await exportText('packet.html', caseData)).toContain('Image omitted, its file is missing');
  });

  test('no chunk holds more than one large image', async () => {
    const imageCounts = [];
    const writeChunk = async (chunk) =>
      imageCounts.push(Buffer.from(chunk).toString().split('<img').length - 1);
    const device = createTestDevice({
      createExportFile: async () => ({ writeChunk, share: async () => {} }),
    });
    const { caseData } = await storeExhibits(Array(3).fill(buildImageExhibit(100_000)), device);
    await exportCase('packet.html', caseData, { device });
    expect(imageCounts).toEqual([1, 1, 1, 0]);
  });

  test('a cancelled export shares nothing', async () => {
    const device = createTestDevice();
    async function reportProgress(completedCount, totalCount) {
      if (completedCount / totalCount > 0.5) throw new CancelledError();
    }
    await expect(exportCase('packet.html', buildCase(), { device, reportProgress })).rejects.toThrow(
      CancelledError,
    );
    expect(device.sharedFiles).toEqual([]);
  });
});
