import { execFile } from 'node:child_process';
import dns from 'node:dns/promises';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/**
 * All that `setup` reads from or does to the world, so that it can be tried within a folder.
 * @typedef {object} Machine
 * @property {(file: string) => string} path Where a file with that absolute name is.
 * @property {boolean} isRoot
 * @property {string[]} program The Node binary and this product's command line.
 * @property {(...command: string[]) => Promise<{ok: boolean, output: string}>} run
 * @property {() => string[]} addresses Its own IP addresses.
 * @property {(domain: string) => Promise<string[]>} resolve
 * @property {(url: string) => Promise<boolean>} answers Whether this product answers there.
 * @property {number} patienceMs How long to wait for that.
 */

const run = (command, ...args) =>
  new Promise((resolve) => {
    const env = { ...process.env, DEBIAN_FRONTEND: 'noninteractive', LC_ALL: 'C' };
    execFile(command, args, { env, cwd: '/', maxBuffer: Infinity }, (error, stdout, stderr) =>
      resolve({ ok: !error, output: (error ? stderr || stdout || error.message : stdout).trim() }),
    );
  });

/** Asks DNS itself, since /etc/hosts often gives a server's own name a loopback address. */
async function resolve(domain) {
  const lists = await Promise.allSettled([dns.resolve4(domain), dns.resolve6(domain)]);
  return lists.flatMap(({ value = [] }) => value);
}

const answers = (url) =>
  fetch(`${url}/health`, { signal: AbortSignal.timeout(5000) }).then(
    (reply) => reply.ok && reply.headers.has('Server-Time'),
    () => false,
  );

/** @returns {Machine} */
export const thisMachine = () => ({
  path: (file) => file,
  isRoot: process.getuid?.() === 0,
  program: [process.execPath, path.join(import.meta.dirname, '../cli.js')],
  run,
  addresses: () =>
    Object.values(os.networkInterfaces())
      .flat()
      .map(({ address }) => address),
  resolve,
  answers,
  patienceMs: 120_000,
});

/** A file's text, or undefined if there is none. */
export const readFile = (machine, file) =>
  fs.existsSync(machine.path(file)) ? fs.readFileSync(machine.path(file), 'utf8') : undefined;

/** With no `text`, removes the file. `mode` applies to a new one. */
export function writeFile(machine, file, text, mode = 0o644) {
  const target = machine.path(file);
  if (text === undefined) return fs.rmSync(target, { force: true });
  const isNew = !fs.existsSync(target);
  fs.writeFileSync(target, text, { mode, flush: true });
  // A strict umask would hide Caddy's files from Caddy.
  if (isNew) fs.chmodSync(target, mode);
}
