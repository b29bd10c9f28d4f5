/** Reads what the preview's stand-ins keep in IndexedDB. A blob comes back as base64. */
function readEntries(page, database, table) {
  return page.evaluate(
    async ([database, table]) => {
      const settled = (request) =>
        new Promise((resolve, reject) => {
          request.onsuccess = request.onload = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const asText = async (value) => {
        if (!(value instanceof Blob)) return value;
        const reader = new FileReader();
        reader.readAsDataURL(value);
        return (await settled(reader)).split(',')[1];
      };
      // Opening a database that the app has not made yet would make it, without its table.
      if (!(await indexedDB.databases()).some(({ name }) => name === database)) return [];
      const connection = await settled(indexedDB.open(database));
      const store = connection.transaction(table).objectStore(table);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(settled));
      connection.close();
      return Promise.all(keys.map(async (key, index) => [key, await asText(values[index])]));
    },
    [database, table],
  );
}

/** The stored records of one kind: settings, specimens, sessions or draft. */
export async function storedRecords(page, kind) {
  const entries = await readEntries(page, 'loupebook-records', 'values');
  return entries
    .filter(([key]) => key.includes(kind))
    .flatMap(([, text]) => JSON.parse(text).records)
    .sort((a, b) => a.id.localeCompare(b.id));
}

/** The bytes of each stored file under a folder, as base64, by path. */
export async function storedFiles(page, folder = '') {
  const entries = await readEntries(page, 'loupebook-files', 'files');
  return Object.fromEntries(entries.filter(([path]) => path.startsWith(folder)));
}

/** The paths of the photos and their thumbnails. */
export async function storedPaths(page) {
  return Object.keys(await storedFiles(page)).filter((path) => !path.startsWith('safety/'));
}
