import { CONFIDENTIALITY_LABELS } from '../constants/labels';
import { confidentialitySchema, type Confidentiality } from '../types/fields';

/** "Confidential" in a filter or an export means every level above None. */
export function isConfidential(item: { confidentiality: Confidentiality }): boolean {
  return item.confidentiality !== 'none';
}

export function getHigherConfidentiality(first: Confidentiality, second: Confidentiality): Confidentiality {
  const levels = confidentialitySchema.options;
  return levels.indexOf(first) >= levels.indexOf(second) ? first : second;
}

export function getHighestConfidentiality(
  items: readonly { confidentiality: Confidentiality }[],
): Confidentiality {
  return items.map(({ confidentiality }) => confidentiality).reduce(getHigherConfidentiality, 'none');
}

export function isLowerConfidentiality(level: Confidentiality, otherLevel: Confidentiality): boolean {
  return getHigherConfidentiality(level, otherLevel) !== level;
}

/** Returns null for None, which a line of facts leaves out. */
export function getConfidentialityLabel(item: { confidentiality: Confidentiality }): string | null {
  return isConfidential(item) ? CONFIDENTIALITY_LABELS[item.confidentiality] : null;
}
