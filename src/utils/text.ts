export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** `formatCount(2, 'witness', 'witnesses')` returns "2 witnesses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts into one line of facts. */
export function joinFacts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Compares by code unit, so the order is the same in every locale. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
