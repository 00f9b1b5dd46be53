/** Returns every stored `[key, value]` pair of the app's record database. */
export function readStoredEntries(page) {
  return page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('casebound-records'));
    const store = database.transaction('values').objectStore('values');
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(awaitRequest));
    return keys.map((key, index) => [key, values[index]]);
  });
}

export function writeStoredValue(page, key, value) {
  return page.evaluate(
    (entry) =>
      new Promise((resolve) => {
        indexedDB.open('casebound-records').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put(entry.value, entry.key);
          transaction.oncomplete = () => resolve();
        };
      }),
    { key, value },
  );
}
