import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { readTranscript } from '../../src/readers/transcript/readTranscript';
import type { ParsedTranscript } from '../../src/types/transcript';
import { UserError } from '../../src/utils/errors';

export async function runCommand([filePath]: string[]): Promise<ParsedTranscript> {
  if (!filePath) throw new UserError('Usage: inspect transcript FILE');
  const bytes = await readFile(filePath);
  const readBytes = async (start?: number, end?: number) => bytes.subarray(start, end);
  return readTranscript({ name: basename(filePath), byteSize: bytes.length, readBytes }, async () => {});
}
