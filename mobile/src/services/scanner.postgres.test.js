import fc from 'fast-check';
import pick from 'lodash/pick.js';
import { expect, inject, test } from 'vitest';
import { tally } from '#domain/boarding/aboard.js';
import { DAY } from '#domain/time.js';
import { signUp } from '#testing/company.js';
import { hang, noSignal, requestOf } from '#testing/device.js';
import { scanCases } from '#testing/scan-cases.js';
import { testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';
import * as departures from './departures';

const { url } = await testServer();

test.each([
  ['online', fetch],
  ['offline', noSignal],
])('%s, a device gives the server’s verdicts', async (_name, network) => {
  const owner = await signUp(url);
  const cases = await scanCases(owner);
  const phone = await testDevice(owner);
  phone.fetch = network;
  await phone.restart();
  for (const { code, target, verdict } of cases)
    expect(pick(await phone.scanner.scan(code, target), 'result', 'reason')).toEqual(verdict);

  phone.fetch = fetch;
  await phone.settle();
  expect(await owner.call('GET /flags'), 'the server agrees with every green').toEqual([]);
});

test('a cached ticket is green before any timer fires, while requests hang', async () => {
  const owner = await signUp(url);
  const { ticketCode } = await owner.book(await owner.addTrip());
  const phone = await testDevice(owner);
  phone.fetch = hang;
  expect(
    await Promise.race([phone.scanner.scan(ticketCode), new Promise(setImmediate)]),
  ).toMatchObject({ result: 'green' });
});

test('only a code that is not cached asks the server', async () => {
  const owner = await signUp(url);
  const { ticketCode } = await owner.book(await owner.addTrip({ date: owner.day(9) }));
  const phone = await testDevice(owner);
  expect(await phone.scanner.scan(ticketCode)).toMatchObject({ reason: 'other_date' });
  phone.fetch = noSignal;
  expect(await phone.scanner.scan(ticketCode)).toMatchObject({ result: 'red', unanswered: true });
});

test('the scanner knows every guest on any manifest that the device can show', async () => {
  const owner = await signUp(url);
  const trip = await owner.addTrip({ date: owner.day(2) });
  const { ticketCode } = await owner.book(trip);
  const phone = await testDevice(owner);
  const { client, optionsFor } = phone.workspace().cache;
  await client.query(optionsFor(departures.manifest(trip.id)));
  await phone.settle();
  phone.fetch = noSignal;
  phone.skew = 2 * DAY;
  await phone.restart();
  expect(phone.manifest(trip).bookings).toMatchObject([{ ticketCode }]);
  expect(await phone.scanner.scan(ticketCode)).toMatchObject({ result: 'green' });
});

test('a voucher linked with no signal scans at once, and then on every phone until it is unlinked', async () => {
  const owner = await signUp(url);
  const booking = await owner.book(await owner.addTrip());
  const [phone, other] = await Promise.all([testDevice(owner), testDevice(owner)]);
  const syncThenScan = async () => {
    for (const each of [phone, other]) {
      each.fetch = fetch;
      await each.settle();
      each.fetch = noSignal;
    }
    return (await other.scanner.scan('order:77')).reason;
  };
  phone.fetch = noSignal;
  const { reason, code } = await phone.scanner.scan('order:77');
  expect(reason).toBe('unknown');
  await phone.scanner.linkVoucher(booking, code);
  const linked = await phone.scanner.scan('order:77');
  expect(linked).toMatchObject({ result: 'green', booking: { id: booking.id } });
  await linked.stored;
  expect(await syncThenScan()).toBe('already_aboard');
  await phone.scanner.unlinkVoucher(booking, code);
  expect(await syncThenScan()).toBe('unknown');
});

test('a clock that is days wrong is corrected, after an offline restart too', async () => {
  const owner = await signUp(url);
  const { ticketCode } = await owner.book(await owner.addTrip());
  const phone = await testDevice(owner);
  phone.skew = -3 * DAY;
  await phone.settle();
  phone.fetch = noSignal;
  await phone.restart();
  expect(await phone.scanner.scan(ticketCode)).toMatchObject({ result: 'green' });
});

test('two offline devices end with the same counts, in any order of replay', async () => {
  const owner = await signUp(url);
  const people = [owner, await owner.addStaff('deckhand')];
  const phones = await Promise.all(people.map(testDevice));
  const SIZES = [1, 2, 4, 8];

  async function check(boarded, undone, cancelled, order) {
    const trip = await owner.addTrip({ boats: [20] });
    const parties = await Promise.all(SIZES.map((size) => owner.book(trip, size)));
    for (const [index, phone] of phones.entries()) {
      await phone.settle();
      phone.fetch = noSignal;
      for (const party of boarded[index])
        await (
          await phone.scanner.scan(parties[party].ticketCode)
        ).stored;
    }
    await phones[0].scanner.setAboard(
      phones[0].manifest(trip).bookings.find(({ id }) => id === parties[undone].id),
      0,
    );

    // Each step lets one stored write through, or the cancellation. The devices then send all again.
    const senders = [
      ...phones.map((phone, index) =>
        phone.writes().map((write) => () => {
          const { call, body } = requestOf(write);
          return people[index].call(call, body, { 'Idempotency-Key': write.key });
        }),
      ),
      [() => owner.request(`PATCH /bookings/${parties[cancelled].id}`, { status: 'cancelled' })],
    ];
    for (const sender of [...order, 2]) await senders[sender].shift()?.();
    for (const phone of phones) phone.fetch = fetch;
    for (const phone of [...phones, phones[0]]) await phone.settle();

    const aboard = new Set([...boarded[0].filter((party) => party !== undone), ...boarded[1]]);
    const onServer = await owner.manifest(trip);
    expect(tally(onServer).aboard).toBe([...aboard].reduce((sum, party) => sum + SIZES[party], 0));
    for (const phone of phones) expect(phone.manifest(trip)).toEqual(onServer);
  }
  const some = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 2 });
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(some, some),
      fc.nat(3),
      fc.nat(3),
      fc.array(fc.nat(2), { minLength: 6 }),
      check,
    ),
    { seed: 1, numRuns: inject('soak') ? 12 : 4 },
  );
});
