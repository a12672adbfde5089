import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import omit from 'lodash/omit.js';
import { describe, expect, onTestFinished, test } from 'vitest';
import { tally } from '#domain/boarding/aboard.js';
import { noSignal, openDevice } from '#testing/device.js';
import { rowsOf } from '#testing/full-company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';
import { testServer } from '#testing/server.js';
import { VERSION } from '@/writes/upgrade';

const EXPIRING = ['applied_writes', 'invite_codes', 'password_resets'];

describe.each(fs.readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name)))(
  'what %s stored',
  (version) => {
    const file = (name) => path.join(import.meta.dirname, version, name);
    const kept = (name) => brotliDecompressSync(fs.readFileSync(file(`${name}.br`)));
    const rows = omit(JSON.parse(kept('rows.json')), EXPIRING);

    async function serveWhole(DATA_DIR) {
      const server = await testServer({ DATA_DIR });
      expect(await rowsOf(server.deps.db, rows.companies[0].id)).toMatchObject(rows);
      return server;
    }

    test('its database opens, and its device shows its cache and sends its queue', async () => {
      const cwd = scratchFolder();
      execFileSync('tar', ['-xf', '-'], { cwd, input: kept('database.tar') });
      const { url, sql } = await serveWhole(cwd);
      await sql('update sessions set used_at = now()');

      const { storage, manifest } = JSON.parse(kept('device.json'));
      const phone = await openDevice({ url }, { rows: new Map(storage), fetch: noSignal });
      onTestFinished(phone.stop);
      expect(phone.manifest(manifest.departure)).toMatchObject(manifest);
      const queued = (rows) =>
        [...rows].filter(([name]) => name.startsWith('queue:')).map(([, json]) => JSON.parse(json));
      expect(queued(phone.rows)).toMatchObject(
        queued(storage).map(({ key }) => ({ key, version: VERSION })),
      );
      phone.fetch = fetch;
      await phone.settle();
      expect(phone.writes()).toMatchObject([{ args: { guest: { guestName: 'Too Many' } } }]);
      expect(tally(phone.manifest(manifest.departure))).toEqual(tally(manifest));
    });

    test('its backup restores', async () => {
      const DATA_DIR = scratchFolder();
      await runCli({ DATA_DIR }, 'restore', file('company.backup'));
      await serveWhole(DATA_DIR);
    });
  },
);
