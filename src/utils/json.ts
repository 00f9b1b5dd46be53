/** Returns undefined for a missing value or invalid JSON. */
export function parseJson(jsonText: string | null): unknown {
  try {
    return jsonText === null ? undefined : JSON.parse(jsonText);
  } catch {
    return undefined;
  }
}

/** Returns every string in a JSON value, at any depth. */
export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listStrings) : [];
}
