/** Returns undefined for a missing value or invalid JSON. */
export function parseJson(jsonText: string | null): unknown {
  try {
    return jsonText === null ? undefined : JSON.parse(jsonText);
  } catch {
    return undefined;
  }
}
