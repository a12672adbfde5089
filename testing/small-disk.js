import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { scratchFolder } from './scratch.js';

const inOwnNamespace = (script, ...args) => ['-rm', 'sh', '-c', script, 'sh', ...args];
const MOUNT = 'mount -t tmpfs -o "size=$1m" tmpfs "$2"';

/** Only Linux, with user namespaces allowed, can make one. */
export const canMakeSmallDisk =
  spawnSync('unshare', inOwnNamespace(MOUNT, '1', os.tmpdir())).status === 0;

/**
 * A file system that a test may fill. It is mounted for one helper process alone, is reached through
 * that one's entry in /proc, and goes when this process ends.
 */
export async function smallDisk(megabytes) {
  const mountPoint = scratchFolder();
  const holder = spawn('unshare', inOwnNamespace(`${MOUNT} && echo && cat`, megabytes, mountPoint));
  await once(holder.stdout, 'data');
  const folder = `/proc/${holder.pid}/root${mountPoint}`;
  const filler = path.join(folder, 'filler');

  return {
    folder,
    fill({ leaving = 0 } = {}) {
      const { bavail, bsize } = fs.statfsSync(folder);
      fs.appendFileSync(filler, Buffer.alloc(bavail * bsize - leaving));
    },
    free: () => fs.rmSync(filler),
  };
}
