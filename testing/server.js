import fs from 'node:fs';
import { expect, inject } from 'vitest';
import { startServer } from '#server/app.js';
import { readSettings } from '#server/settings.js';
import { createDatabase } from './postgres.js';
import { checkReplies } from './reply-checks.js';
import { removeScratchFolders, scratchFolder } from './scratch.js';

const mismatches = checkReplies();
const running = [];

export async function stopTestServers() {
  await Promise.all(running.splice(0).map((server) => server.stop()));
  removeScratchFolders();
  const found = [...mismatches];
  mismatches.clear();
  expect(found, 'replies that differ from their schemas').toEqual([]);
}

/** The settings of an empty database, of the kind that this test project runs on. */
export async function emptyDatabase() {
  const cluster = inject('clusterUrl');
  if (cluster) return { DATABASE_URL: await createDatabase(cluster) };
  const DATA_DIR = scratchFolder();
  fs.cpSync(inject('blankDataDir'), DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

/** A server in this process, which stops when the test file ends. */
export async function testServer(settings = {}, replacements = {}) {
  const database = settings.DATABASE_URL || settings.DATA_DIR ? {} : await emptyDatabase();
  const server = await startServer(
    readSettings({ PORT: 0, LOG_LEVEL: 'error', SIGNUP: 'open', ...database, ...settings }),
    replacements,
  );
  running.push(server);
  return { ...server, sql: server.deps.db.rows };
}
