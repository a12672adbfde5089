import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

const CLI = path.join(import.meta.dirname, '../server/cli.js');

/** Optimising the embedded database's code costs a short-lived process more than it saves. */
export const QUICK_START = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];

const TEST_FLAGS = [
  ...QUICK_START,
  '--import',
  new URL('cheap-passwords.js', import.meta.url).href,
];

const children = new Set();
process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')));

// Nothing else of the environment, so that a developer's own DATABASE_URL is never touched.
const environment = (settings) => ({
  PATH: process.env.PATH,
  PORT: 0,
  LOG_LEVEL: 'error',
  ...settings,
});

export const runCli = (settings, ...args) =>
  promisify(execFile)(process.execPath, [...QUICK_START, CLI, ...args], {
    env: environment(settings),
  });

/** A server in a process of its own; by default `boat-tours serve`. */
export async function spawnServer(settings, args = [CLI, 'serve'], nodeFlags = TEST_FLAGS) {
  const child = spawn(process.execPath, [...nodeFlags, ...args], { env: environment(settings) });
  children.add(child);
  const ended = once(child, 'close').finally(() => children.delete(child));
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output += chunk;
      const address = /running at (\S+)/.exec(chunk)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    ended.then(() => reject(new Error(output)));
  });
  const end = (signal) => async () => {
    child.kill(signal);
    return (await ended)[0];
  };
  return { url, pid: child.pid, output: () => output, stop: end('SIGTERM'), kill: end('SIGKILL') };
}
