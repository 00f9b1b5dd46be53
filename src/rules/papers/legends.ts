import { CONFIDENTIALITY_LABELS } from '../../constants/labels';
import type { CaseData } from '../../types/caseData';
import type { Confidentiality } from '../../types/fields';
import { toSafeFileName } from '../../utils/fileNames';
import { getHighestConfidentiality } from '../confidentiality';

/** Keeps the longest name, in a script of 3 bytes a character, within the usual limit of 255 bytes. */
const FILE_NAME_PART_LENGTH = 38;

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

/** "Smith v. Acme - Chronology - Attorney Work Product.pdf" */
export function formatExportFileName(
  caseName: string,
  title: string,
  legends: readonly string[],
  extension: string,
): string {
  const parts = [caseName, title, ...legends].map((part) => toSafeFileName(part, FILE_NAME_PART_LENGTH));
  return `${parts.join(' - ')}.${extension}`;
}
