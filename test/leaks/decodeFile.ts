import { inflateSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { readPdfPageTexts } from '../services/exports/exportTestSupport';

const ZLIB_HEADER_BYTE = 0x78;

/** Includes streams that no page uses, which text extraction never visits. */
function listInflatedStreams(pdfText) {
  return [...pdfText.matchAll(/(?<!end)stream\r?\n([^]*?)endstream/g)]
    .map(([, content]) => Buffer.from(content, 'latin1'))
    .filter((bytes) => bytes[0] === ZLIB_HEADER_BYTE)
    .map((bytes) => inflateSync(bytes).toString('latin1'));
}

function decodePdfStrings(pdfText) {
  return pdfText
    .replace(/<([\da-f]+)>/gi, (_, hex) => Buffer.from(hex, 'hex').toString('latin1'))
    .replace(/\\([0-7]{3})/g, (_, octal) => String.fromCharCode(parseInt(octal, 8)));
}

function listEmbeddedFiles(buffer, text) {
  if (text.startsWith('PK\x03\x04')) {
    return Object.entries(unzipSync(new Uint8Array(buffer))).map(([fileName, bytes]) => ({
      fileName,
      bytes,
    }));
  }
  return [...text.matchAll(/base64,([\w+/=]+)/g)].map(([, base64]) => ({
    fileName: '',
    bytes: Buffer.from(base64, 'base64'),
  }));
}

async function listDecodedTexts({ fileName, bytes }) {
  const buffer = Buffer.from(bytes);
  const text = buffer.toString('latin1');
  if (text.startsWith('%PDF')) {
    return [
      fileName,
      ...(await readPdfPageTexts(buffer)),
      ...[text, ...listInflatedStreams(text)].map(decodePdfStrings),
    ];
  }
  const embeddedTexts = await Promise.all(listEmbeddedFiles(buffer, text).map(listDecodedTexts));
  return [fileName, text, ...embeddedTexts.flat()];
}

/**
 * Returns every text that can be recovered from `files`: names, bytes, zip entries, base64 data, and PDF text,
 * streams and strings. Case, white space and NUL are removed, so that wrapping and UTF-16 hide nothing.
 */
export async function decodeFiles(files) {
  const texts = await Promise.all(files.map(listDecodedTexts));
  return texts
    .flat()
    .join('|')
    .replace(/[\s\0]/g, '')
    .toLowerCase();
}
