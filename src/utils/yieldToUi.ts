/** Resolves in a new task, after pending input and rendering have had their turn. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
