import { reportError } from '@/platform/report-error';

/** The same storage, with a prefix on every key. */
function withPrefix(storage, prefix) {
  const name = (key) => key.slice(prefix.length);
  return {
    getItem: async (key) => storage.getItem(prefix + key),
    setItem: async (key, value) => storage.setItem(prefix + key, value),
    removeItem: async (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(name),
    async multiGet(keys) {
      const rows = await storage.multiGet(keys.map((key) => prefix + key));
      return rows.map(([key, value]) => [name(key), value]);
    },
  };
}

/**
 * Gives a server's own part of the device's storage and keychain, so that no sign-in, cache or
 * queued write can reach another. With no `address`, that of the server which was used last.
 */
export async function placeFor(address, { storage, tokenStore }) {
  const stored = await storage.getItem('servers').then(JSON.parse).catch(reportError);
  const serverUrl = address ?? stored?.last ?? null;
  const known = [...new Set([...(stored?.known ?? []), serverUrl])];
  if (serverUrl && serverUrl !== stored?.last)
    await storage.setItem('servers', JSON.stringify({ known, last: serverUrl })).catch(reportError);

  // The first server has the plain keys, which is also where release 0.1.0 stored its work.
  const number = known.indexOf(serverUrl);
  const prefix = number ? `server${number}.` : '';
  return {
    serverUrl,
    storage: withPrefix(storage, prefix),
    tokenStore: withPrefix(tokenStore, prefix),
  };
}
