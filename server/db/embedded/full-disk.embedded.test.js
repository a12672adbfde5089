import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { bookingFor, PASSWORD, refused, signUp } from '#testing/company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli, spawnServer } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { canMakeSmallDisk, smallDisk } from '#testing/small-disk.js';

async function databaseOn(disk) {
  const DATA_DIR = path.join(disk.folder, 'data');
  fs.cpSync((await emptyDatabase()).DATA_DIR, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

describe.runIf(canMakeSmallDisk)('on a full disk', () => {
  const full = refused(503, 'unavailable', { message: expect.stringContaining('disk is full') });

  test('writes and /health are refused, reads go on, and freeing space is all it takes', async () => {
    const disk = await smallDisk(160);
    const settings = await databaseOn(disk);
    const { url, sql } = await testServer(settings);
    const owner = await signUp(url);
    const trip = await owner.addTrip();
    await owner.book(trip, 2);
    await sql(`update sessions set used_at = now() - interval '2 days'`);
    const book = () =>
      owner.request('POST /bookings', bookingFor(trip, 3), { 'Idempotency-Key': 'once' });

    disk.fill();
    const login = { email: owner.member.email, password: PASSWORD };
    expect(await book()).toMatchObject(full);
    expect(await owner.request('PATCH /me', { name: 'Olga' })).toMatchObject(full);
    expect(await owner.request('POST /auth/login', login)).toMatchObject(full);
    expect(await owner.request('GET /health')).toMatchObject(full);
    expect((await owner.manifest(trip)).bookings).toHaveLength(1);
    await runCli(settings, 'backup', path.join(scratchFolder(), 'rescue.backup'));

    disk.free();
    expect((await owner.request('GET /health')).status).toBe(200);
    expect((await book()).status).toBe(201);
    expect((await owner.reload(trip)).seatsBooked).toBe(5);
  });

  test('a start names the disk, and does not call the database damaged', async () => {
    const disk = await smallDisk(160);
    const settings = await databaseOn(disk);
    disk.fill();
    await expect(testServer(settings)).rejects.toThrow(/disk is full/);
    disk.free();
    expect((await fetch(`${(await testServer(settings)).url}/health`)).status).toBe(200);
  });

  test('a single write that outgrows the reserve ends the process, and does not hang it', async () => {
    const settings = await databaseOn(await smallDisk(130));
    const script = `
      const { openDatabase } = await import('${new URL('../database.js', import.meta.url)}');
      const db = await openDatabase(process.env, console);
      await db.run("select pg_logical_emit_message(true, '', repeat('x', 1000000)) from generate_series(1, 200)");`;
    await expect(spawnServer(settings, ['--input-type=module', '-e', script])).rejects.toThrow(
      /^Stopping: .*No space left/,
    );
  });

  test('a failed backup leaves nothing behind, and the Owner sees the last good one', async () => {
    const disk = await smallDisk(1);
    const { url, deps } = await testServer({ BACKUP_DIR: disk.folder });
    const owner = await signUp(url);
    await deps.backups.saveAutomatic(Date.parse('2030-01-01T09:00Z'));
    const good = await owner.call('GET /backups');
    expect(good).toEqual({ automatic: true, lastAt: expect.any(String), problem: null });

    await owner.addBoat();
    disk.fill();
    const later = Date.parse('2030-02-01T09:00Z');
    await expect(deps.backups.saveAutomatic(later)).rejects.toThrow('ENOSPC');
    expect(fs.readdirSync(disk.folder).sort()).toEqual(['auto-2030-01-01T0900Z.backup', 'filler']);
    expect(await owner.call('GET /backups')).toEqual({ ...good, problem: 'The disk is full.' });

    disk.free();
    await deps.backups.saveAutomatic(later);
    expect((await owner.call('GET /backups')).problem).toBeNull();
  });
});
