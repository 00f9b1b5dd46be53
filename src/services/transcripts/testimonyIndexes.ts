import { buildTestimonyIndex, type TestimonyIndex } from '../../rules/find/testimonySearch';
import type { Device } from '../../types/device';
import type { Transcript } from '../../types/transcript';
import { readStoredPages } from './transcriptFiles';

/** The total size of the cached files: about 60 transcripts of 300 pages. */
const MAX_CACHED_BYTES = 24 * 1024 * 1024;

/**
 * Every search visits the transcripts in the same order, so evicting old entries would evict each one just
 * before it is needed. Instead, transcripts past the limit are read again for each search.
 */
export function createTestimonyIndexLoader(device: Device, caseId: string) {
  const cache = new Map<string, TestimonyIndex>();
  let cachedByteCount = 0;

  return async function loadTestimonyIndex(transcript: Transcript): Promise<TestimonyIndex> {
    const { storedName, byteSize } = transcript.textFile;
    const index =
      cache.get(storedName) ?? buildTestimonyIndex(await readStoredPages(device, caseId, transcript));
    if (!cache.has(storedName) && cachedByteCount + byteSize <= MAX_CACHED_BYTES) {
      cache.set(storedName, index);
      cachedByteCount += byteSize;
    }
    return index;
  };
}
