import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { callsIn, isWrite, never, noSignal, requestOf, until } from '#testing/device.js';
import { testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';
import { STORAGE_FULL } from './stored-writes';

const { url, sql } = await testServer({ LOG_LEVEL: 'silent' });

async function jetty(boats = [10]) {
  const owner = await signUp(url);
  const trip = await owner.addTrip({ boats });
  return { owner, trip, phone: await testDevice(owner) };
}

const fromOurServer = (status) => async () =>
  Response.json({ code: 'any', message: 'No' }, { status, headers: { 'Server-Time': Date.now() } });

test.each([
  ['no signal', noSignal],
  ['a Wi-Fi sign-in page', async () => new Response('<html>Welcome</html>')],
  ['a portal that answers JSON', async () => Response.json({ ok: true })],
  ['a proxy’s 404', async () => Response.json({}, { status: 404 })],
  ['a proxy’s 401', async () => Response.json({}, { status: 401 })],
  ['a 500', fromOurServer(500)],
  ['a 429', fromOurServer(429)],
])('a write outlasts %s, and the cache stays whole', async (_name, trouble) => {
  const { owner, trip, phone } = await jetty();
  let tries = 0;
  phone.fetch = (...request) => ((tries += isWrite(...request)), trouble());
  await phone.book(trip, 3);
  await phone.workspace().catchUp();
  await until(() => tries > 3, 'it has been retried');
  expect(phone.manifest(trip)).toMatchObject({
    departure: { seatsBooked: 3 },
    bookings: [{ pending: true }],
  });

  phone.fetch = fetch;
  await expect.poll(async () => (await owner.reload(trip)).seatsBooked).toBe(3);
});

test('a refusal stays through a restart, holds no seats and holds up nothing', async () => {
  const { trip, phone } = await jetty();
  for (const partySize of [8, 3, 2]) await phone.book(trip, partySize, `Party of ${partySize}`);
  await phone.settle();
  await phone.restart();
  expect(phone.writes()).toMatchObject([
    { refusal: { code: 'boat_full' }, args: { guest: { guestName: 'Party of 3' } } },
  ]);
  expect(phone.manifest(trip).departure.seatsBooked).toBe(10);
});

test('a late copy of a refused write is refused too, but a person’s second try is not', async () => {
  const { owner, trip, phone } = await jetty();
  const [small, large] = [await owner.book(trip, 1), await owner.book(trip, 9)];
  await phone.book(trip, 2);
  await phone.edit(small, { partySize: 3 });
  await phone.settle();
  await owner.call(`PATCH /bookings/${large.id}`, { status: 'cancelled' });

  for (const write of phone.writes()) {
    const { call, body } = requestOf(write);
    const copy = await owner.request(call, body, { 'Idempotency-Key': write.key });
    expect(copy).toMatchObject({ status: 409, body: { code: 'boat_full' } });
    await phone.enqueue(write, write.id);
  }
  await phone.settle();
  expect((await owner.reload(trip)).seatsBooked).toBe(5);
});

test('a refusal is withdrawn if its booking turns out to be saved', async () => {
  const { owner, trip, phone } = await jetty();
  const id = await phone.book(trip, 11);
  await phone.settle();
  expect(phone.writes()).toHaveLength(1);
  await owner.book(trip, 10, { id });
  await expect.poll(phone.writes).toEqual([]);
});

test('an accepted write stays in view until the cache holds it', async () => {
  const { trip, phone } = await jetty();
  phone.fetch = (to, request) => (isWrite(to, request) ? fetch(to, request) : noSignal());
  await phone.book(trip, 2);
  await until(() => phone.writes()[0].state === 'accepted', 'it is accepted');
  await phone.restart();
  expect(phone.manifest(trip).bookings).toMatchObject([
    { pending: false, ticketCode: expect.any(String) },
  ]);
});

test('a backlog goes in one request, in order, and each write gets its own answer', async () => {
  const { owner, trip, phone } = await jetty();
  phone.fetch = noSignal;
  for (const partySize of [4, 4, 4, 2]) await phone.book(trip, partySize);
  await phone.workspace().queue.flush();

  const requests = [];
  phone.fetch = (to, request) => {
    if (isWrite(to, request)) requests.push(callsIn(to, request));
    return fetch(to, request);
  };
  const third = phone.writes()[2].id;
  await phone.settle();
  expect(requests).toEqual([Array(4).fill('POST /bookings')]);
  expect(phone.writes()).toMatchObject([{ id: third, refusal: { code: 'boat_full' } }]);
  expect((await owner.reload(trip)).seatsBooked).toBe(10);
});

test('a write that keeps drawing a 500 is shown, and holds up only its own booking', async () => {
  const { owner, trip, phone } = await jetty();
  await sql(`alter table bookings add constraint a_bug check (guest_name <> 'Unlucky')`);
  phone.fetch = noSignal;
  const id = await phone.book(trip, 1, 'Unlucky');
  await phone.edit({ id, departureId: trip.id }, { notes: 'Edited' });
  await phone.book(trip, 2, 'Lucky');
  phone.fetch = fetch;

  await expect.poll(() => phone.writes().length).toBe(2);
  expect(phone.writes()).toMatchObject([{ state: 'waiting' }, { state: 'waiting' }]);
  expect(phone.workspace().queue.state.getState().failing).toEqual([phone.writes()[0].id]);
  expect(phone.device.connection.state.getState().reachable).toBe(true);
  expect((await owner.manifest(trip)).bookings).toMatchObject([{ guestName: 'Lucky' }]);

  await sql('alter table bookings drop constraint a_bug');
  const { queue, catchUp: syncNow } = phone.workspace();
  await queue.whenSent();
  syncNow();
  await queue.whenSent();
  expect(await owner.call(`GET /bookings/${id}`)).toMatchObject({ notes: 'Edited' });
});

test('a retried change is made once after a lost reply, and afresh after any answer', async () => {
  const { owner, phone } = await jetty();
  const body = await owner.tripRequest({ time: '15:00' });
  const addTrip = () =>
    phone.workspace().sendChange({ call: 'POST /departures', body, changes: [{ topic: 'trip' }] });

  phone.fetch = (...request) => fetch(...request).then(noSignal);
  await expect(addTrip()).rejects.toMatchObject({ code: 'offline' });
  phone.fetch = fetch;
  expect(await addTrip()).toMatchObject({ time: '15:00' });
  await expect(addTrip()).rejects.toMatchObject({ code: 'boat_busy' });
});

test('a write that cannot be stored fails aloud and is not sent', async () => {
  const { owner, trip, phone } = await jetty();
  phone.quota = 0;
  await expect(phone.book(trip, 2)).rejects.toThrow(STORAGE_FULL);
  await phone.settle();
  expect(phone.workspace().cache.state.getState().unstored).toContain('/departures');
  expect((await owner.reload(trip)).seatsBooked).toBe(0);
});

test('under lost requests, lost replies and crashes, every write applies once and in order', async () => {
  const { owner, trip, phone } = await jetty([300]);
  const crash = () => phone.restart().then(never);
  const FATES = {
    answered: (send) => send(),
    lostRequest: noSignal,
    lostReply: (send) => send().then(noSignal),
    sentTwice: (send) => send().then(send),
    crashBefore: crash,
    crashAfter: (send) => send().then(crash),
    clockPutBack: () => ((phone.skew -= 60_000), crash()),
  };

  async function check(fates, edits) {
    let open = false;
    const left = [...fates];
    phone.fetch = async (to, request) => {
      if (!open) return noSignal();
      await sleep(1);
      return FATES[(isWrite(to, request) && left.shift()) || 'answered'](() => fetch(to, request));
    };
    const id = await phone.book(trip, 1);
    const notes = Array.from({ length: edits }, (_, index) => `Edit ${index}`);
    for (const note of notes) await phone.edit({ id, departureId: trip.id }, { notes: note });
    open = true;
    await until(
      () => ![...phone.rows.keys()].some((key) => key.startsWith('queue:')),
      'all is sent',
    );

    const [, ...history] = await owner.call(`GET /bookings/${id}/history`);
    expect(history.map(({ changes }) => changes.notes.to)).toEqual(notes);
  }
  const anyFates = fc.array(fc.constantFrom(...Object.keys(FATES)));
  await fc.assert(fc.asyncProperty(anyFates, fc.integer({ min: 1, max: 6 }), check), {
    seed: 1,
    numRuns: 15,
  });
  expect((await owner.reload(trip)).seatsBooked).toBe(15);
});
