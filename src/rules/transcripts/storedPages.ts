import type { StoredPage, TranscriptLine, TranscriptPage } from '../../types/transcript';

export function toStoredPage({ page, lines }: TranscriptPage): StoredPage {
  const firstLine = lines[0]?.line ?? 1;
  const lastLine = lines.at(-1)?.line ?? 0;
  const texts = new Array<string | null>(lastLine - firstLine + 1).fill(null);
  for (const { line, text } of lines) texts[line - firstLine] = text;
  return { page, firstLine, texts };
}

export function toTranscriptPage({ page, firstLine, texts }: StoredPage): TranscriptPage {
  const lines: TranscriptLine[] = [];
  texts.forEach((text, index) => {
    if (text !== null) lines.push({ line: firstLine + index, text });
  });
  return { page, lines };
}
