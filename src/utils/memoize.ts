/** Caches `compute` for each immutable input, for as long as that input is reachable. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, { output: Output }>();
  return (input) => {
    let entry = cache.get(input);
    if (!entry) {
      entry = { output: compute(input) };
      cache.set(input, entry);
    }
    return entry.output;
  };
}
