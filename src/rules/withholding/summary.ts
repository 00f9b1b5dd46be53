import type { WithheldItem, WithheldRecordKind } from '../../types/filteredCase';
import { formatCount } from '../../utils/text';

const RECORD_NOUNS: Record<WithheldRecordKind, string> & Partial<Record<WithheldItem['kind'], string>> = {
  exhibit: 'Exhibit',
  file: 'File',
  clip: 'Clip',
  transcript: 'Transcript',
  event: 'Event',
  step: 'Step',
  outline: 'Edited outline',
};
const NOTE_NOUN = 'Note';

export function getWithheldNoun({ kind }: WithheldItem): string {
  return RECORD_NOUNS[kind] ?? NOTE_NOUN;
}

/** "2 exhibits, 1 event, 3 notes" */
export function formatWithheldCounts(items: readonly WithheldItem[]): string {
  return [...Object.values(RECORD_NOUNS), NOTE_NOUN]
    .flatMap((noun) => {
      const count = items.filter((item) => getWithheldNoun(item) === noun).length;
      return count === 0 ? [] : formatCount(count, noun.toLowerCase());
    })
    .join(', ');
}
