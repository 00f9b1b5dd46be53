import { countOccurrences } from '../../utils/collections';
import { OTHER_ISSUE } from '../witnesses/linkedItems';

export interface OutlineLine {
  /** Unique within the outline. */
  id: string;
  text: string;
  isHeading: boolean;
  /** A stored tick or position applies to the line when it holds any of these. */
  keys: string[];
}

const BULLET_PATTERN = /^[•*-]\s+/;
const NUMBERING_PATTERN = /^\d+[.)]\s+/;

/** 32-bit FNV-1a. Keys are hashes so that no outline text, which can be confidential, is copied to a step. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return `${text.length}.${(hash >>> 0).toString(36)}`;
}

/**
 * A unique line is known by its text alone. A repeated line is known by the nearest unique line above it and
 * by its ordinal and count there, so an edit among the repeats clears their ticks and never shifts them.
 */
function createLineKeys(hashes: readonly string[]): Pick<OutlineLine, 'id' | 'keys'>[] {
  const hashCounts = countOccurrences(hashes);
  let anchorHash = '';
  const lines = hashes.map((hash) => {
    const line = { hash, context: `${hash}@${anchorHash}`, isUnique: hashCounts.get(hash) === 1 };
    if (line.isUnique) anchorHash = hash;
    return line;
  });

  const contextCounts = countOccurrences(lines.map(({ context }) => context));
  const ordinals = new Map<string, number>();
  return lines.map(({ hash, context, isUnique }) => {
    const ordinal = (ordinals.get(context) ?? 0) + 1;
    ordinals.set(context, ordinal);
    const id = `${context}#${ordinal}/${contextCounts.get(context)}`;
    return { id, keys: isUnique ? [id, hash] : [id] };
  });
}

/** Returns the non-blank lines. A line that is exactly one of `issueCodes`, or "Other", is a heading. */
export function parseOutlineLines(outline: string, issueCodes: readonly string[]): OutlineLine[] {
  const texts = outline
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(BULLET_PATTERN, ''))
    .filter((text) => text !== '');
  // Inserting a question renumbers the later ones, which must keep their ticks.
  const hashes = texts.map((text) => hashText(text.replace(NUMBERING_PATTERN, '')));
  return createLineKeys(hashes).map((identity, index) => {
    const text = texts[index] ?? '';
    return { ...identity, text, isHeading: text === OTHER_ISSUE.code || issueCodes.includes(text) };
  });
}
