/** Returns a function that runs operations one at a time, in call order. */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}
