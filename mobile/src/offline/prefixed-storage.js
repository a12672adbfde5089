/** JSON values under one prefix of the device's storage, each in a row of its own. */
export function prefixedStorage(storage, prefix) {
  const keys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const readAlone = async (key) => [key, await storage.getItem(key).catch(() => '')];

  return {
    holds: (key) => key.startsWith(prefix),
    put: (name, json) => storage.setItem(prefix + name, json),
    remove: (name) => storage.removeItem(prefix + name),
    clear: async () => Promise.all((await keys()).map((key) => storage.removeItem(key))),

    /** Gives `[name, json]` for each row. One that cannot be read is empty, and spoils no other. */
    async readAll() {
      const all = await keys();
      const rows = await storage.multiGet(all).catch(() => Promise.all(all.map(readAlone)));
      return rows.flatMap(([key, json]) =>
        json == null ? [] : [[key.slice(prefix.length), json]],
      );
    },
  };
}

export const cacheStorage = (storage) => prefixedStorage(storage, 'cache:');
export const queueStorage = (storage, member) => prefixedStorage(storage, `queue:${member.id}:`);
