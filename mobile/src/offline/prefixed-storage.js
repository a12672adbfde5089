/** JSON values under one prefix of the device's storage, each in a row of its own. */
export function prefixedStorage(storage, prefix) {
  const keys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    holds: (key) => key.startsWith(prefix),
    put: (name, json) => storage.setItem(prefix + name, json),
    remove: (name) => storage.removeItem(prefix + name),
    clear: async () => Promise.all((await keys()).map((key) => storage.removeItem(key))),
    async readAll() {
      const rows = await storage.multiGet(await keys());
      return rows.map(([, json]) => json).filter(Boolean);
    },
  };
}
