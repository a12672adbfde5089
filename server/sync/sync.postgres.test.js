import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { bookingFor, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { listen } from '#testing/sockets.js';

const { url } = await testServer();

const write = (call, body) => ({
  call,
  body,
  key: randomUUID(),
  description: 'As the device says',
});

describe('a batch of writes', () => {
  test('gives each its own answer and events, and a repeat changes nothing', async () => {
    const owner = await signUp(url);
    const [trip, deckhand] = [await owner.addTrip(), await owner.addStaff('deckhand')];
    const foreign = await (await signUp(url)).addTrip();
    const socket = await listen(owner);
    const writes = [
      write('POST /bookings', bookingFor(trip, 6)),
      write('POST /bookings', bookingFor(trip, 6)),
      write('POST /bookings', bookingFor(trip, 0)),
      write(`PATCH /bookings/${trip.id}`, { notes: 'For Owners' }),
      write('POST /bookings', bookingFor(foreign)),
      ...['POST /auth/logout', 'POST /write-batches', 'nonsense', ''].map((call) => write(call)),
      write('POST /bookings', bookingFor(trip, 1)),
    ];
    const { answers } = await deckhand.call('POST /write-batches', { writes });
    expect(answers.map(({ status }) => status)).toEqual([
      201, 409, 400, 403, 404, 404, 404, 404, 404, 201,
    ]);
    await expect
      .poll(() => socket.heard.filter(([name]) => name === 'booking:changed'))
      .toHaveLength(2);

    const again = await deckhand.call('POST /write-batches', { writes });
    const outcomes = (batch) => batch.map(({ body }) => body.id ?? body.code);
    expect(outcomes(again.answers)).toEqual(outcomes(answers));
    const [{ call, body, key }] = writes;
    const alone = await deckhand.call(call, body, { 'Idempotency-Key': key });
    expect(alone.id).toBe(answers[0].body.id);
    expect((await owner.reload(trip)).seatsBooked).toBe(7);
  });

  test('that is repeated after a lost reply does not undo what came between', async () => {
    const owner = await signUp(url);
    const path = `/bookings/${(await owner.book(await owner.addTrip())).id}`;
    const writes = ['First', 'Second'].map((notes) => write(`PATCH ${path}`, { notes }));
    const first = await owner.call('POST /write-batches', { writes });
    await owner.call(`PATCH ${path}`, { notes: 'Third' });
    expect(await owner.call('POST /write-batches', { writes })).toEqual(first);
    expect((await owner.call(`GET ${path}`)).notes).toBe('Third');
  });

  test('counts each against the rate limit, and stops there so that none overtakes', async () => {
    const owner = await signUp((await testServer({ RATE_LIMIT_PER_MINUTE: 4 })).url);
    const writes = [0, 1, 2, 3, 4].map((day) =>
      write(`PUT /members/${owner.member.id}/weekly-days-off`, { weekdays: [day] }),
    );
    const { answers } = await owner.call('POST /write-batches', { writes });
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await owner.request('POST /write-batches', { writes })).status).toBe(429);
  });
});

test('a batch of reads gives what each would alone, or says that it has not changed', async () => {
  const owner = await signUp(url);
  const [trip, deckhand] = [await owner.addTrip(), await owner.addStaff('deckhand')];
  const foreign = await (await signUp(url)).addTrip();
  await owner.call('POST /checkins', { bookingId: (await owner.book(trip)).id });
  const path = `/departures/${trip.id}/manifest`;
  const [{ version }] = await deckhand.call('GET /manifest-versions');
  const reads = [
    { path },
    { path, version },
    { path: `/departures?from=${owner.day(5)}&to=${owner.day(6)}` },
    { path: `/departures/${foreign.id}/manifest` },
    { path: '/handovers' },
  ];
  expect((await deckhand.call('POST /read-batches', { reads })).answers).toMatchObject([
    { status: 200, version, body: await deckhand.call(`GET ${path}`) },
    { status: 304 },
    { status: 200, body: [] },
    refused(404, 'not_found'),
    refused(403, 'forbidden'),
  ]);
});

describe('a handover', () => {
  const handOver = (client, writes, { member } = client) =>
    client.request('POST /handovers', { companyId: member.companyId, memberId: member.id, writes });

  async function removal(role) {
    const owner = await signUp(url);
    const [trip, leaver] = [await owner.addTrip(), await owner.addStaff('deckhand', 'Dee')];
    if (role) await owner.call(`PATCH /members/${leaver.member.id}`, { role });
    await owner.call(`DELETE /members/${leaver.member.id}`);
    return { owner, trip, leaver };
  }

  test('tells the Owner once, stays after a refusal, and cannot return once decided', async () => {
    const { owner, trip, leaver } = await removal();
    const inTheWay = await owner.book(trip, 10);
    const writes = [3, 4].map((size) => write('POST /bookings', bookingFor(trip, size)));
    await handOver(leaver, writes);
    await handOver(leaver, writes);
    expect(await owner.call('GET /notices')).toMatchObject([
      { title: 'Dee left 2 unsent changes' },
    ]);
    expect((await leaver.request('GET /departures')).status).toBe(401);

    const [first, second] = await owner.call('GET /handovers');
    const accept = () => owner.request(`POST /handovers/${first.id}/accept`);
    expect(await accept()).toMatchObject(refused(409, 'boat_full'));
    expect(await owner.call('GET /handovers')).toMatchObject([{ refusal: 'Boat full' }, {}]);
    await owner.call(`PATCH /bookings/${inTheWay.id}`, { status: 'cancelled' });
    expect((await accept()).status).toBe(200);
    await owner.call(`DELETE /handovers/${second.id}`);

    await handOver(leaver, writes);
    expect(await owner.call('GET /handovers')).toEqual([]);
    expect((await owner.reload(trip)).seatsBooked).toBe(3);
  });

  test('takes only the member’s own token, and only writes that devices queue', async () => {
    const { owner, trip, leaver } = await removal('owner');
    const booking = [write('POST /bookings', bookingFor(trip))];
    for (const stranger of [owner, (await removal()).leaver])
      expect((await handOver(stranger, booking, leaver)).body.outcome).toBe('too_late');
    for (const call of [`DELETE /members/${owner.member.id}`, 'DELETE /account', 'GET /bookings'])
      expect(await handOver(leaver, [write(call)])).toMatchObject(refused(400, 'invalid'));
    expect(await owner.call('GET /handovers')).toEqual([]);
  });
});
