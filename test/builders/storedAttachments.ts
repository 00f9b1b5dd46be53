import { hashBytes } from '../standIns/sha256';
import { buildCase, buildExhibit, createTestId } from './caseRecords';

/** Builds a case from exhibit overrides. An override's `content` becomes its attached file, returned in `files`. */
export function buildCaseWithFiles(exhibitOverrides, caseOverrides = {}) {
  const files = {};
  const exhibits = exhibitOverrides.map(({ content, extension = 'pdf', attachment, ...overrides }, index) => {
    if (content === undefined) return buildExhibit({ number: index + 1, ...overrides });
    const storedName = `${createTestId()}.${extension}`;
    files[storedName] = new Uint8Array(Buffer.from(content));
    return buildExhibit({
      number: index + 1,
      ...overrides,
      attachment: {
        storedName,
        byteSize: files[storedName].length,
        sha256: hashBytes(files[storedName]),
        originalName: `scan.${extension}`,
        mimeType: 'application/pdf',
        kind: 'pdf',
        pageCount: 1,
        rendition: null,
        ...attachment,
      },
    });
  });
  return { caseData: buildCase({ exhibits, ...caseOverrides }), files };
}

export async function writeCaseFiles(device, { caseData, files }) {
  for (const [storedName, bytes] of Object.entries(files)) {
    await device.files.writeFile(caseData.details.id, storedName, bytes);
  }
}
