import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const MOBILE = path.join(ROOT, 'mobile');

/** Keeps Expo's tools from calling Expo's servers. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

// Windows starts npm and npx only through a shell.
export const SPAWN_OPTIONS = { cwd: ROOT, stdio: 'inherit', shell: process.platform === 'win32' };

// Progress goes to stderr, since programs read the name of a package from `npm pack`.
export const QUIET = { stdio: ['ignore', 2, 2] };

/** Runs a command to its end, and ends this process too if it fails. */
export function run(command, args, options) {
  const { status, error } = spawnSync(command, args, { ...SPAWN_OPTIONS, ...options });
  if (status === 0) return;
  console.error(`"${command} ${args.join(' ')}" failed. ${error?.message ?? ''}`);
  process.exit(status ?? 1);
}
