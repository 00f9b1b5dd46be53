import { filterCase } from '../../rules/withholding/filterCase';
import type { CaseData } from '../../types/caseData';
import type { Withholding } from '../../types/filteredCase';

/** A case is immutable, so its result stays valid. */
const withholdingCache = new WeakMap<CaseData, Withholding>();

/** Caches `filterCase`, so that an export reuses the result of its preview. */
export const loadWithholding: typeof filterCase = async (caseData, options, reportProgress) => {
  if (options.includesConfidential) return filterCase(caseData, options, reportProgress);
  const withholding = withholdingCache.get(caseData) ?? (await filterCase(caseData, options, reportProgress));
  withholdingCache.set(caseData, withholding);
  return withholding;
};
