import { isBlank } from '../../utils/text';
import type { WitnessLinks } from './linkedItems';

/** One form value, so that a draft never holds an outline's text without its sources. */
export interface OutlineDraft {
  text: string;
  /** The generator's output that `text` was last brought in line with. Empty if it was never generated. */
  generatedText: string;
  sourceIds: string[];
  hasDeletedConfidentialSource: boolean;
}

export const EMPTY_OUTLINE: OutlineDraft = {
  text: '',
  generatedText: '',
  sourceIds: [],
  hasDeletedConfidentialSource: false,
};

export function isOutlineEdited({ text, generatedText }: OutlineDraft): boolean {
  return !isBlank(text) && text !== generatedText;
}

export function haveOutlineSourcesChanged(outline: OutlineDraft, generatedText: string): boolean {
  return !isBlank(outline.text) && outline.generatedText !== generatedText;
}

export function addOutlineSources(outline: OutlineDraft, links: WitnessLinks): OutlineDraft {
  return {
    ...outline,
    sourceIds: [...new Set([...outline.sourceIds, ...links.exhibitIds, ...links.clipIds])],
  };
}

/** The result replaces all earlier text, so it has none of the earlier sources. */
export function createOutlineDraft(generatedText: string, links: WitnessLinks): OutlineDraft {
  return addOutlineSources({ ...EMPTY_OUTLINE, text: generatedText, generatedText }, links);
}

/** Returns the sections of `generatedText`, reduced to the lines that `outline` has never held. */
export function listNewOutlineSections(outline: OutlineDraft, generatedText: string): string[] {
  const knownLines = new Set([...outline.generatedText.split('\n'), ...outline.text.split('\n')]);
  return generatedText.split('\n\n').flatMap((section) => {
    const [heading, ...lines] = section.split('\n');
    const newLines = lines.filter((line) => !knownLines.has(line));
    return newLines.length > 0 ? [heading, ...newLines].join('\n') : [];
  });
}

/** Keeps the edited text, appends the new lines, and marks the changes to the sources as seen. */
export function appendNewOutlineLines(
  outline: OutlineDraft,
  generatedText: string,
  links: WitnessLinks,
): OutlineDraft {
  const text = [outline.text.trimEnd(), ...listNewOutlineSections(outline, generatedText)].join('\n\n');
  return addOutlineSources({ ...outline, text, generatedText }, links);
}
