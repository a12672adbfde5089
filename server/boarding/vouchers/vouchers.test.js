import { expect, test } from 'vitest';
import { refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';

const { url } = await testServer();
const owner = await signUp(url);
const deckhand = await owner.addStaff('deckhand');
const scan = (code) => deckhand.call('POST /checkins', { code });

test('a linked code is that booking’s until it is unlinked, and for this company alone', async () => {
  const { id } = await owner.book(await owner.addTrip());
  const code = 'https://seller.example/v?o=48213&k=añb%20c';
  const relink = (action, text) => deckhand.call(`POST /bookings/${id}/${action}`, { code: text });
  expect((await scan(code)).reason).toBe('unknown');
  await relink('link-voucher', code);
  expect((await relink('link-voucher', ` ${code}\n`)).vouchers).toEqual([code]);
  expect(await scan(code)).toMatchObject({ result: 'green', booking: { id, vouchers: [code] } });

  const stranger = await signUp(url);
  expect(await stranger.call('POST /checkins', { code })).toMatchObject({ reason: 'unknown' });
  await relink('unlink-voucher', code);
  expect((await scan(code)).reason).toBe('unknown');
});

test('a code that is empty, too long or unreadable is not linked', async () => {
  const { id } = await owner.book(await owner.addTrip());
  for (const code of [' - ', 'x'.repeat(1001), 'a\0b']) {
    expect(await owner.request(`POST /bookings/${id}/link-voucher`, { code })).toMatchObject(
      refused(400, 'invalid'),
    );
  }
});

test('where several of today’s bookings share a reference, nothing is recorded and all are given', async () => {
  const trip = await owner.addTrip();
  for (const size of [1, 2]) await owner.book(trip, size, { reference: 'HOTEL-7' });
  const reply = await scan('HOTEL-7');
  expect(reply).toMatchObject({ id: null, reason: 'several_matches', booking: null });
  expect(reply.matches).toHaveLength(2);
  expect(await deckhand.call('GET /tickets?code=hotel%207')).toEqual(reply.matches);
});

test('a reference does not open the guest’s ticket page', async () => {
  const reference = 'ABCDEFGH23456789';
  const { ticketCode } = await owner.book(await owner.addTrip(), 2, { reference });
  const statusOf = async (code) => (await fetch(`${url}/t/${code}`)).status;
  expect([await statusOf(ticketCode), await statusOf(reference)]).toEqual([200, 404]);
});
