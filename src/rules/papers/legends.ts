import { CONFIDENTIALITY_LABELS } from '../../constants/labels';
import type { CaseData } from '../../types/caseData';
import type { Confidentiality } from '../../types/fields';
import { getHighestConfidentiality } from '../confidentiality';

export const WITHHELD_NOTE = 'Any confidential items are withheld from this copy.';
export const REPLACED_OUTLINE_NOTE =
  'Generated outline. The edited outline is withheld because it draws on a confidential item.';

/** Returns the highest level among `items` as a list of one legend, or an empty list for None. */
export function listConfidentialityLegends(items: readonly { confidentiality: Confidentiality }[]): string[] {
  const level = getHighestConfidentiality(items);
  return level === 'none' ? [] : [CONFIDENTIALITY_LABELS[level]];
}

export function listTeamLegends({ exhibits, clips }: Pick<CaseData, 'exhibits' | 'clips'>): string[] {
  return ['Attorney Work Product', ...listConfidentialityLegends([...exhibits, ...clips])];
}

export function formatLegends(legends: readonly string[]): string {
  return legends.join(' — ').toUpperCase();
}
