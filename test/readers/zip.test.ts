import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readWholeFile } from '../../src/readers/pickedFile';
import { readZipEntries } from '../../src/readers/zip';
import { CancelledError } from '../../src/utils/errors';
import { writeZip } from '../../src/writers/zip';
import { cancelAfter } from '../standIns/cancellation';
import { createPickedFile } from '../standIns/memoryFiles';

const CONTENT = strToU8('Supply agreement. '.repeat(20_000));

function readEntries(zipBytes) {
  return readZipEntries(createPickedFile('exhibits.zip', zipBytes));
}

async function writeEntries(bytesByPath) {
  const chunks = [];
  await writeZip(
    async (chunk) => void chunks.push(chunk),
    async (addEntry) => {
      for (const [path, bytes] of Object.entries(bytesByPath)) await addEntry(path, [bytes]);
    },
  );
  return Buffer.concat(chunks);
}

test('reads a compressed entry', async () => {
  const [entry] = await readEntries(zipSync({ 'Trial/PX-1.txt': CONTENT }));
  expect(entry).toMatchObject({ path: 'Trial/PX-1.txt', name: 'PX-1.txt', byteSize: CONTENT.length });
  expect(Buffer.compare(await entry.readBytes(), CONTENT)).toBe(0);
});

describe.each([
  ['compressed', { level: 1 }, {}],
  ['stored', { level: 0 }, { skipsCrcCheck: true }],
])('a large %s entry', (_description, zipOptions, readOptions) => {
  const largeContent = strToU8('Supply agreement. '.repeat(300_000));
  const zipFile = createPickedFile('exhibits.zip', zipSync({ 'PX-1.txt': largeContent }, zipOptions));

  test('is read whole', async () => {
    const [entry] = await readZipEntries(zipFile, readOptions);
    expect(Buffer.compare(await entry.readBytes(), largeContent)).toBe(0);
  });

  test('can be cancelled after its first chunk', async () => {
    const [entry] = await readZipEntries(zipFile, readOptions);
    await expect(readWholeFile(entry, cancelAfter(1))).rejects.toThrow(CancelledError);
  });
});

test('skips directories and operating system metadata', async () => {
  const paths = ['Trial/', 'Trial/.DS_Store', '__MACOSX/Trial/._PX-1.pdf', 'Trial\\PX-1.pdf'];
  const entries = await readEntries(
    zipSync(Object.fromEntries(paths.map((path) => [path, new Uint8Array()]))),
  );
  expect(entries.map(({ name }) => name)).toEqual(['PX-1.pdf']);
});

test('refuses a truncated zip by name', async () => {
  const zipBytes = zipSync({ 'PX-1.txt': CONTENT }).slice(0, -30);
  await expect(readEntries(zipBytes)).rejects.toThrow('“exhibits.zip” isn’t a zip file');
});

test('refuses an entry whose checksum does not match', async () => {
  const zipBytes = zipSync({ 'PX-1.txt': CONTENT }, { level: 0 });
  zipBytes[100] ^= 1;
  const [entry] = await readEntries(zipBytes);
  await expect(entry.readBytes()).rejects.toThrow('“PX-1.txt” in “exhibits.zip” is damaged.');
});

test('refuses a zip with a password', async () => {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), {
    password: 'secret',
    level: 0,
    useWebWorkers: false,
  });
  await zipWriter.add('PX-1.txt', new Uint8ArrayReader(strToU8('text')));
  await expect(readEntries(await zipWriter.close())).rejects.toThrow('protected by a password');
});

test('another library reads a written zip, with its non-ASCII names', async () => {
  const files = unzipSync(await writeEntries({ 'Nguyễn/Łukasz.txt': CONTENT }));
  expect(Buffer.compare(files['Nguyễn/Łukasz.txt'], CONTENT)).toBe(0);
});

test('a stored entry that is itself a zip survives a round trip', async () => {
  const innerZip = zipSync({ 'word/document.xml': CONTENT });
  const [entry] = await readEntries(await writeEntries({ 'letter.docx': innerZip }));
  expect(Buffer.compare(await entry.readBytes(), innerZip)).toBe(0);
});

test('an error from writeChunk rejects the write unchanged', async () => {
  let chunkCount = 0;
  const writeChunk = async () => {
    chunkCount += 1;
    if (chunkCount === 3) throw new CancelledError();
  };
  await expect(writeZip(writeChunk, (addEntry) => addEntry('PX-1.txt', [CONTENT]))).rejects.toThrow(
    CancelledError,
  );
});
