export const CASE_INDEX_KEY = 'case-index';

/** Every other key of a case starts with its head key and a colon. */
export function getHeadKey(caseId: string): string {
  return `case:${caseId}`;
}

export function getPageKey(caseId: string, pageId: string): string {
  return `${getHeadKey(caseId)}:page:${pageId}`;
}

/** `caseId` is null for the form that creates a case. */
export function getDraftKey(caseId: string | null, formKey: string): string {
  return caseId === null ? `draft:${formKey}` : `${getHeadKey(caseId)}:draft:${formKey}`;
}

export function getSetAsideHeadKey(caseId: string, copyId: string): string {
  return `${getHeadKey(caseId)}:set-aside:${copyId}`;
}

/** Present while a case is being created or deleted. At launch, a case that still has it is removed. */
export function getIncompleteMarkerKey(caseId: string): string {
  return `${getHeadKey(caseId)}:incomplete`;
}

export function parseCaseId(key: string): string | null {
  return /^case:([^:]+)/.exec(key)?.[1] ?? null;
}

export function listPageIds(allKeys: readonly string[], caseId: string): string[] {
  const prefix = getPageKey(caseId, '');
  return allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
