import fs from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

export const VERSIONS = fs.readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

/** What record.js kept of a release. */
export function recordedRelease(version) {
  const file = (name) => path.join(import.meta.dirname, version, name);
  const unpacked = (name) => brotliDecompressSync(fs.readFileSync(file(`${name}.br`)));
  const device = JSON.parse(unpacked('device.json'));
  const { fetchedAt } = JSON.parse(new Map(device.storage).get('cache:/departures'));
  return {
    file,
    database: () => unpacked('database.tar'),
    rows: JSON.parse(unpacked('rows.json')),
    device,
    recordedAt: Date.parse(fetchedAt),
  };
}
