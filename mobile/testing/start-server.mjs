import { scratchFolder } from '../../testing/scratch.js';
import { spawnServer } from '../../testing/server-process.js';

export default async function startServer() {
  globalThis.server = await spawnServer({ DATA_DIR: scratchFolder() });
  process.env.EXPO_PUBLIC_API_URL = globalThis.server.url;
  // Leaves Node's fetch in place of Expo's, which needs a phone.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
}
