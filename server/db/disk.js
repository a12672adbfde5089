import fs from 'node:fs';
import { Refusal } from '#server/http/refusals.js';

// The embedded database cannot survive a disk that fills under it, so it stops writing while the
// largest single write would still fit.
const RESERVE_BYTES = 64 * 2 ** 20;

/** How much can be written to a folder's disk before the reserve is touched. */
export function spareBytes(folder) {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize - RESERVE_BYTES;
}

export const diskFull = () =>
  new Refusal(503, 'unavailable', 'The server’s disk is full, so nothing can be saved for now.');

/** Makes a file, or the names in a folder, outlast a power cut. */
export function syncPath(file) {
  const isFolder = fs.statSync(file).isDirectory();
  // Windows cannot sync a folder, nor a file that is open only for reading.
  if (isFolder && process.platform === 'win32') return;
  const fd = fs.openSync(file, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(fd);
  } finally {
    fs.closeSync(fd);
  }
}
