import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '#server/settings.js';
import { boatPath, bookingFor, newEmail, PASSWORD, signUp } from '#testing/company.js';
import { createFullCompany, rowsOf } from '#testing/full-company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { createClient } from '../../demo/client.js';
import { restore } from './restore.js';
import { tasks } from './tasks.js';

const folder = scratchFolder();

async function backUp({ deps }) {
  const file = path.join(folder, `${randomUUID()}.backup`);
  await deps.backups.write(file);
  return file;
}

/** A running server with one company, and a way to restore over it that gives what is said. */
async function residentServer() {
  const settings = { ...(await emptyDatabase()), BACKUP_DIR: scratchFolder() };
  const server = await testServer(settings);
  const replaceWith = async (file) =>
    (await restore(readSettings(settings), file, { replace: true })).join('\n');
  return { settings, server, replaceWith, owner: await signUp(server.url) };
}

const savedFileIn = (report) => /Saved what was there as (.+)/.exec(report)[1];
const statusOf = async (person, ...request) => (await person.request(...request)).status;
const signInStatus = (person, password = PASSWORD) =>
  statusOf(person, 'POST /auth/login', { email: person.member.email, password });

test('a backup goes whole from PostgreSQL into the embedded database, and back again', async () => {
  async function move(server, settings) {
    await restore(readSettings(settings), await backUp(server), {});
    return testServer(settings);
  }
  const first = await testServer();
  const { owner, rows } = await createFullCompany(first);
  const embedded = await move(first, { DATA_DIR: scratchFolder() });
  const postgres = await move(embedded, await emptyDatabase());

  const companies = [{ ...rows.companies[0], restoredAt: expect.any(String) }];
  for (const { url, deps } of [embedded, postgres]) {
    expect(await rowsOf(deps.db, owner.company.id)).toEqual({ ...rows, companies });
    const { call, request } = createClient(url, owner.token);
    const trip = (await call('GET /departures')).findLast(
      ({ status, boats }) => status === 'scheduled' && boats[0].seatsFree > 0,
    );
    const tooMany = bookingFor(trip, trip.boats[0].seatsFree + 1);
    expect((await request('POST /bookings', tooMany)).body.code).toBe('boat_full');
  }
});

test('nothing is overwritten unasked, or by a damaged file', async () => {
  const { settings, server, owner, replaceWith } = await residentServer();
  const other = await residentServer();
  const file = await backUp(other.server);
  const cut = path.join(folder, 'cut.backup');
  fs.writeFileSync(cut, fs.readFileSync(file).subarray(0, -50));

  await expect(runCli(settings, 'backup', file)).rejects.toThrow(/already exists/);
  await expect(restore(readSettings(settings), file, {})).rejects.toThrow(/already holds data/);
  await expect(replaceWith(cut)).rejects.toThrow(/not a whole boat-tours backup/);
  await expect(replaceWith(`${cut}s`)).rejects.toThrow(/There is no file/);
  expect(await server.sql('select id from companies')).toEqual([{ id: owner.company.id }]);
  expect(fs.readdirSync(settings.BACKUP_DIR)).toEqual([]);

  expect((await runCli(settings, 'restore', file, '--replace')).stdout).toContain('1 company');
  const moved = await createClient(server.url, other.owner.token).call('GET /company');
  expect(await server.sql('select id from companies')).toEqual([{ id: moved.id }]);
});

test('replacing says what it drops, and first saves that, so that it can be undone', async () => {
  const { settings, server, owner, replaceWith } = await residentServer();
  const trip = await owner.addTrip();
  const early = await owner.book(trip, 2);
  const older = await backUp(server);
  await owner.book(trip, 4, { guestName: 'Bo Lind' });
  await owner.call(`PATCH /bookings/${early.id}`, { partySize: 3 });
  await owner.call('POST /checkins', { bookingId: early.id });
  const restoredAt = async () => (await server.sql('select * from companies'))[0].restoredAt;

  const report = await replaceWith(older);
  expect(report).toContain('1 booking, 1 check-in, changes to 1 booking.');
  expect(report).toContain(`Gone: Bo Lind, party of 4, confirmed, Reef snorkel ${trip.date} 09:00`);
  expect(report).toContain('No longer: Ana Díaz, party of 3');
  expect(path.dirname(savedFileIn(report))).toBe(settings.BACKUP_DIR);
  expect((await owner.reload(trip)).seatsBooked).toBe(2);
  const first = await restoredAt();

  await replaceWith(savedFileIn(report));
  expect((await owner.reload(trip)).seatsBooked).toBe(7);
  expect((await restoredAt()) > first).toBe(true);
});

test('access that was taken away since the backup stays away', async () => {
  const { server, owner, replaceWith } = await residentServer();
  const [removed, demoted] = [await owner.addStaff('captain'), await owner.addStaff('captain')];
  const trip = await owner.addTrip();
  await owner.call(`PUT ${boatPath(trip)}/crew`, { captainId: removed.member.id, deckhandIds: [] });
  await owner.call(`PATCH /members/${demoted.member.id}`, { role: 'owner' });
  const stolen = await owner.enter('login', { email: owner.member.email, password: PASSWORD });
  const invite = await owner.call('POST /invite-codes', { role: 'deckhand' });
  const reset = await owner.call(`POST /members/${demoted.member.id}/reset-code`);
  const oldLink = await owner.call('PUT /public-link', { enabled: true });
  const older = await backUp(server);

  await owner.call(`DELETE /members/${removed.member.id}`);
  await owner.call(`PATCH /members/${demoted.member.id}`, { role: 'deckhand' });
  await owner.call(`DELETE /invite-codes/${invite.id}`);
  await owner.call('PUT /me/password', { currentPassword: PASSWORD, password: 'following seas' });
  const deckhand = await owner.enter('reset', { ...reset, password: PASSWORD });
  const newLink = await owner.call('POST /public-link/regenerate');
  const newcomer = await owner.addStaff('deckhand');
  await replaceWith(older);

  const joining = { code: invite.code, name: 'Sam', email: newEmail(), password: PASSWORD };
  expect({
    removed: [await statusOf(removed, 'GET /boats'), await signInStatus(removed)],
    stolen: [await statusOf(stolen, 'GET /boats'), await signInStatus(stolen)],
    owner: [await statusOf(owner, 'GET /boats'), await signInStatus(owner, 'following seas')],
    newcomer: await statusOf(newcomer, 'GET /boats'),
    demoted: await statusOf(deckhand, 'GET /invite-codes'),
    invite: await statusOf(owner, 'POST /auth/join', joining),
    reset: await statusOf(owner, 'POST /auth/reset', { ...reset, password: PASSWORD }),
    oldLink: await statusOf(owner, `GET /public/${oldLink.publicSlug}`),
    newLink: await statusOf(owner, `GET /public/${newLink.publicSlug}`),
    captainId: (await owner.reload(trip)).boats[0].captainId,
  }).toEqual({
    removed: [401, 401],
    stolen: [401, 401],
    owner: [200, 200],
    newcomer: 200,
    demoted: 403,
    invite: 400,
    reset: 400,
    oldLink: 404,
    newLink: 200,
    captainId: null,
  });
});

test('so does access that was taken away in a backup newer than the database', async () => {
  const [home, trial] = [await residentServer(), await residentServer()];
  const staff = await home.owner.addStaff('deckhand');
  const { publicSlug } = await home.owner.call('PUT /public-link', { enabled: true });
  await trial.replaceWith(await backUp(home.server));
  await home.owner.call(`DELETE /members/${staff.member.id}`);
  await home.owner.call('PUT /public-link', { enabled: false });
  await trial.replaceWith(await backUp(home.server));

  const moved = (person) => ({ ...person, ...createClient(trial.server.url, person.token) });
  expect(await statusOf(moved(staff), 'GET /boats')).toBe(401);
  expect(await signInStatus(moved(staff))).toBe(401);
  expect(await statusOf(moved(home.owner), 'GET /boats')).toBe(200);
  expect(await statusOf(moved(home.owner), `GET /public/${publicSlug}`)).toBe(404);
});

test('a company that was deleted since comes back locked, until its host reopens it', async () => {
  const { server, owner, replaceWith } = await residentServer();
  const { publicSlug } = await owner.call('PUT /public-link', { enabled: true });
  await owner.addBoat();
  const older = await backUp(server);
  await owner.call('DELETE /account', { companyName: owner.company.name });

  expect(await replaceWith(older)).toContain('Reef Runners had been deleted');
  expect([await statusOf(owner, 'GET /boats'), await signInStatus(owner)]).toEqual([401, 401]);
  expect(await statusOf(owner, `GET /public/${publicSlug}`)).toBe(404);
  const { email } = owner.member;
  const code = await tasks.issueResetCode(server.deps.db, email);
  const back = await owner.enter('reset', { email, code, password: PASSWORD });
  expect(await back.call('GET /boats')).toHaveLength(1);
});
