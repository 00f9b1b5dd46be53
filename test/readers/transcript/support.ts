import { readTranscript } from '../../../src/readers/transcript/readTranscript';
import { createPickedFile } from '../../standIns/memoryFiles';
import { ignoreProgress } from '../../standIns/testDevice';

export function readContent(content, fileName = 'transcript.txt') {
  return readTranscript(createPickedFile(fileName, content), ignoreProgress);
}

export async function readPageNumbers(content) {
  return (await readContent(content)).pages.map(({ page }) => page);
}

/** Numbered rows whose text states their cite, so that a test can see which page a line came from. */
export function printLines(page, lineCount = 12) {
  return Array.from(
    { length: lineCount },
    (_, index) => `${String(index + 1).padStart(2)}   Text of p${page}l${index + 1}.`,
  ).join('\n');
}

export function printPage(page, lineCount) {
  return `${String(page).padStart(60)}\n${printLines(page, lineCount)}\n`;
}

export function getLineText({ pages }, pageNumber, lineNumber) {
  return pages.find(({ page }) => page === pageNumber)?.lines.find(({ line }) => line === lineNumber)?.text;
}
