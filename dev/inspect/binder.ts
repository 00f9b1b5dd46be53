import { createHash, randomUUID } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { BATES_SEQUENCE_ERROR, parseBatesSequence } from '../../src/rules/binder/batesSequence';
import { createBinder } from '../../src/rules/binder/binderContents';
import { createEmptyCase } from '../../src/rules/case/emptyCase';
import { createExhibitNumber } from '../../src/rules/numbering/exhibitNumbers';
import { toCourtCase } from '../../src/rules/withholding/courtCase';
import { filterCase } from '../../src/rules/withholding/filterCase';
import { storeAttachment } from '../../src/services/attachments/attachments';
import { DEFAULT_BINDER_SETTINGS } from '../../src/types/binder';
import type { CaseData } from '../../src/types/caseData';
import type { Device } from '../../src/types/device';
import { EXHIBIT_DEFAULTS } from '../../src/types/exhibit';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/types/exportFormat';
import type { PickedFile } from '../../src/types/files';
import { UserError } from '../../src/utils/errors';
import { createBinderWriter } from '../../src/writers/binder/binderWriter';
import type { StampingContext } from '../../src/writers/binder/exhibitStamper';
import { ignoreProgress } from '../../src/utils/progress';

const USAGE = 'Usage: binder OUT.pdf [--bates ABC000001] FILE…';

/** The part of a device that `storeAttachment` uses. It copies nothing, and Node has no image converter. */
const ATTACHMENT_DEVICE = {
  createId: randomUUID,
  computeSha256: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex'),
  files: {
    writeFile: async () => undefined,
    openFileUri: async () => ({ uri: '', release: () => undefined }),
  },
  media: { convertToJpeg: () => Promise.reject(new Error('Node cannot convert images.')) },
} as unknown as Device;

function openFile(filePath: string): PickedFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UserError(`${filePath} is not a file.`);
  return {
    name: path.basename(filePath),
    byteSize: stats.size,
    readBytes: async () => readFileSync(filePath),
  };
}

/** Returns a case with one exhibit for each file, and each file's path by its stored name. */
async function createCase(filePaths: string[]): Promise<{ caseData: CaseData; paths: Map<string, string> }> {
  const now = new Date().toISOString();
  const caseData = createEmptyCase('inspect', now);
  caseData.details.name = 'Exhibit binder';
  const paths = new Map<string, string>();
  for (const [index, filePath] of filePaths.entries()) {
    const attachment = await storeAttachment(ATTACHMENT_DEVICE, caseData.details.id, openFile(filePath));
    paths.set(attachment.storedName, filePath);
    caseData.exhibits.push({
      ...EXHIBIT_DEFAULTS,
      ...createExhibitNumber({ prefix: caseData.details.defaultPrefix, number: index + 1, suffix: '' }, []),
      id: randomUUID(),
      title: path.parse(filePath).name,
      attachment,
      updatedAt: now,
    });
  }
  return { caseData, paths };
}

/** Writes the first volume to OUT.pdf, and any others to OUT-2.pdf, OUT-3.pdf and so on. */
export async function runCommand(commandArguments: string[]) {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    options: { bates: { type: 'string' } },
    allowPositionals: true,
  });
  const [outputPath, ...filePaths] = positionals;
  if (!outputPath || filePaths.length === 0) throw new UserError(USAGE);
  if (filePaths.some((filePath) => path.resolve(filePath) === path.resolve(outputPath))) {
    throw new UserError(`${outputPath} is both the output and an input.`);
  }
  const batesSequence = parseBatesSequence(values.bates ?? '');
  if (values.bates !== undefined && !batesSequence) throw new UserError(BATES_SEQUENCE_ERROR);

  const { caseData, paths } = await createCase(filePaths);
  const courtCase = toCourtCase(
    await filterCase(caseData, DEFAULT_EXPORT_OPTIONS, ignoreProgress),
    DEFAULT_EXPORT_OPTIONS,
  );
  const binder = createBinder(courtCase, { ...DEFAULT_BINDER_SETTINGS, batesSequence });
  const context: StampingContext = {
    fontFiles: {
      regular: readFileSync(require.resolve('@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf')),
      bold: readFileSync(require.resolve('@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf')),
    },
    readFile: async ({ storedName }) => readFileSync(paths.get(storedName) ?? ''),
    reportProgress: ignoreProgress,
  };

  const { dir, name, ext } = path.parse(outputPath);
  const volumes: string[] = [];
  const writer = createBinderWriter(binder, DEFAULT_BINDER_SETTINGS.output, context);
  await writer.writeFiles(async (_fileName, parts) => {
    const volumePath =
      volumes.length === 0 ? outputPath : path.join(dir, `${name}-${volumes.length + 1}${ext}`);
    volumes.push(volumePath);
    writeFileSync(volumePath, Buffer.concat(parts));
  });
  const { pageCount, unreadableLabels } = writer.result;
  return { volumes, exhibitCount: binder.exhibits.length, pageCount, unreadableLabels };
}
