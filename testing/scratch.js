import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

const folders = [];

export function removeScratchFolders() {
  for (const folder of folders.splice(0)) fs.rmSync(folder, { recursive: true, force: true });
}
process.on('exit', removeScratchFolders);

export function scratchFolder() {
  folders.push(fs.mkdtempSync(path.join(os.tmpdir(), 'boat-tours-')));
  return folders.at(-1);
}

export async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
