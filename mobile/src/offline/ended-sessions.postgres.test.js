import { expect, test } from 'vitest';
import { refused, signUp } from '#testing/company.js';
import { noSignal } from '#testing/device.js';
import { testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';

const { url, sql } = await testServer();

/** A deckhand whose phone has lost signal, with a booking for two in its queue. */
async function unsentWork() {
  const owner = await signUp(url);
  const [trip, deckhand] = [await owner.addTrip(), await owner.addStaff('deckhand', 'Dee')];
  const phone = await testDevice(deckhand);
  phone.fetch = noSignal;
  await phone.book(trip, 2, 'Ana');
  return { owner, trip, deckhand, phone };
}

const endedOn = (phone) => phone.device.state.getState().endedSessions;
const noticesOn = (phone) => () => endedOn(phone).state.getState().sessions;
const keysOf = (phone) => () => [...phone.rows.keys()];

test('a 401 signs out and wipes the cache, and the write waits for its maker', async () => {
  const { owner, trip, deckhand, phone } = await unsentWork();
  await deckhand.call('POST /auth/logout');
  phone.fetch = fetch;
  await expect.poll(keysOf(phone)).toEqual([expect.stringMatching(/^queue:/)]);
  expect(phone.device.state.getState()).toMatchObject({ identity: null, expired: true });

  await phone.signIn(owner);
  await phone.settle();
  expect(phone.manifest(trip).bookings).toEqual([]);
  await phone.device.signOut();
  await phone.signIn(deckhand);
  await phone.settle();
  expect(phone.manifest(trip).bookings).toMatchObject([{ ticketCode: expect.any(String) }]);
});

test('a sign-out with no signal sends the queue, frees held seats and ends the session later', async () => {
  const { owner, trip, deckhand, phone } = await unsentWork();
  const hold = { departureId: trip.id, boatId: trip.boats[0].boatId, seats: 10, label: 'Dee' };
  const { id: holdId } = await deckhand.call('POST /holds', { ...hold, forDevice: true });
  const [{ id, kind, args }] = phone.writes();
  await phone.enqueue({ kind, args: { ...args, parts: [{ ...args.parts[0], holdId }] } }, id);

  await phone.device.signOut();
  await phone.restart();
  expect(phone.device.state.getState().identity).toBe(null);
  expect(keysOf(phone)().filter((key) => key.startsWith('cache:'))).toEqual([]);

  phone.fetch = fetch;
  await expect.poll(keysOf(phone)).toEqual([]);
  expect(await deckhand.request('GET /session')).toMatchObject(refused(401, 'unauthenticated'));
  expect((await owner.reload(trip)).boats).toMatchObject([{ seatsBooked: 2, seatsHeld: 0 }]);
});

test('work that is refused after a sign-out is mentioned, and kept for its maker', async () => {
  const { owner, trip, deckhand, phone } = await unsentWork();
  await owner.book(trip, 9);
  await phone.device.signOut();
  phone.fetch = fetch;
  await expect.poll(noticesOn(phone)).toMatchObject([{ outcome: 'refused' }]);

  await phone.signIn(deckhand);
  expect(noticesOn(phone)()).toEqual([]);
  expect(phone.writes()).toMatchObject([{ refusal: { code: 'boat_full' } }]);
});

test('a removed member’s work is handed over, and changes nothing until an Owner accepts it', async () => {
  const { owner, trip, deckhand, phone } = await unsentWork();
  await phone.scanner.setAboard(phone.manifest(trip).bookings[0], 2);
  await owner.call(`DELETE /members/${deckhand.member.id}`);
  phone.fetch = fetch;
  const work = [expect.stringMatching(/^Book Ana/), expect.stringMatching(/^Check in Ana/)];
  await expect.poll(noticesOn(phone)).toMatchObject([{ outcome: 'handed_over', work }]);
  expect((await owner.manifest(trip)).bookings).toEqual([]);

  for (const { id } of await owner.call('GET /handovers'))
    await owner.call(`POST /handovers/${id}/accept`);
  expect((await owner.manifest(trip)).bookings).toMatchObject([
    { guestName: 'Ana', guestsAboard: 2, checkedInBy: deckhand.member.id },
  ]);

  await phone.restart();
  await endedOn(phone).dismiss(noticesOn(phone)()[0]);
  expect(keysOf(phone)()).toEqual([]);
});

test('a handed-over booking is its latest draft, and a cancelled one is left out', async () => {
  const { owner, trip, deckhand, phone } = await unsentWork();
  await phone.edit(phone.manifest(trip).bookings[0], { partySize: 5 });
  await phone.edit(
    { id: await phone.book(trip, 1), departureId: trip.id },
    { status: 'cancelled' },
  );
  await owner.call(`DELETE /members/${deckhand.member.id}`);
  phone.fetch = fetch;
  await expect
    .poll(() => owner.call('GET /handovers'))
    .toMatchObject([{ description: expect.stringMatching(/^Book Ana, 5 guests/) }]);
});

test('after a week the work is still listed, but not handed over', async () => {
  const { owner, deckhand, phone } = await unsentWork();
  await owner.call(`DELETE /members/${deckhand.member.id}`);
  await sql(`update removed_sessions set removed_at = now() - interval '7 days 1 minute'`);
  phone.fetch = fetch;
  await expect.poll(noticesOn(phone)).toMatchObject([{ outcome: 'too_late', work: { length: 1 } }]);
  expect(await owner.call('GET /handovers')).toEqual([]);
});

test('a deleted company’s crew are told so, and keep no manifest', async () => {
  const { owner, phone } = await unsentWork();
  await owner.call('DELETE /account', { companyName: owner.company.name });
  phone.fetch = fetch;
  await expect.poll(noticesOn(phone)).toMatchObject([{ outcome: 'company_deleted' }]);
  await expect.poll(keysOf(phone)).not.toContainEqual(expect.stringMatching(/^(cache|token)/));
});
