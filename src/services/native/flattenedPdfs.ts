import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { File, Paths } from 'expo-file-system';
import { readAsset } from './assets';
import { FLATTENED_DIRECTORY_NAME } from './cache';
import { appendFileBytes, readFileBytes } from './fileBytes';

/**
 * The PDF renderers of iOS and Android draw no annotations: no sticker, signature, form value or box over
 * text. Returns the URI of a cached copy that has them in its page content. A stored file never changes.
 */
export async function getFlattenedPdfUri(uri: string): Promise<string> {
  const originalFile = new File(uri);
  const flattenedFile = new File(
    Paths.cache,
    FLATTENED_DIRECTORY_NAME,
    originalFile.parentDirectory.name,
    originalFile.name,
  );
  if (flattenedFile.exists) return flattenedFile.uri;

  const { flattenPdf } = await import('../../writers/flattenedPdf');
  const bytes = await flattenPdf(readFileBytes(originalFile), await readAsset(Tinos_400Regular));
  flattenedFile.create({ intermediates: true, overwrite: true });
  try {
    appendFileBytes(flattenedFile, bytes);
  } catch (error) {
    flattenedFile.delete();
    throw error;
  }
  return flattenedFile.uri;
}
