/** The secrets that the app keeps in this browser, by name. */
export const secretsOf = (page) =>
  page.evaluate(async () => {
    const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await settled(indexedDB.open('secrets'))).transaction('secrets').objectStore('secrets');
    const [names, values] = await Promise.all([settled(store.getAllKeys()), settled(store.getAll())]);
    const open = async ({ key, iv, bytes }) =>
      new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, bytes));
    return Object.fromEntries(await Promise.all(names.map(async (name, index) => [name, await open(values[index])])));
  });
