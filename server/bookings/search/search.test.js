import { expect, test } from 'vitest';
import { groupedCode } from '#domain/codes.js';
import { signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { renewSearchTexts } from './jobs.js';

const { url, sql, deps } = await testServer();

test('search ignores case, accents, word order and how a phone or code is typed', async () => {
  const company = await signUp(url);
  const trip = await company.addTrip({ boats: [50] });
  const { ticketCode } = await company.book(trip, 1, {
    guestName: 'Ana Díaz',
    guestPhone: '+44 (7700) 900-123',
    guestEmail: 'sailor@example.com',
  });
  for (const guestName of ['Søren Holm', 'Łukasz O’Neil', '王小明', "100% x'); --"])
    await company.book(trip, 1, { guestName });
  const find = async (q) =>
    (await company.call(`GET /bookings?q=${encodeURIComponent(q)}`)).map(
      ({ guestName }) => guestName,
    );

  for (const q of [
    'DIAZ ana',
    '07700 900123',
    'Sailor@Example.com',
    groupedCode(ticketCode).toLowerCase(),
  ])
    expect(await find(q)).toEqual(['Ana Díaz']);
  expect(await find('soren')).toEqual(['Søren Holm']);
  expect(await find("o'neil lukasz")).toEqual(['Łukasz O’Neil']);
  expect(await find('小明')).toEqual(['王小明']);
  for (const q of ['example', 'sailor@example.org', 'ia']) expect(await find(q)).toEqual([]);
  expect(await find('%')).toEqual(["100% x'); --"]);
});

test('every detail is found, also in text that an earlier release stored', async () => {
  const company = await signUp(url);
  const trip = await company.addTrip();
  const { id } = await company.book(trip, 2, {
    guestName: 'مُحَمَّد',
    guestPhone: '+44 (0)7700 900456',
    guestNames: ['Zoë Park'],
    source: 'Hotel Azul',
    reference: '8841-207',
    pickup: 'North gate',
    notes: 'Wheelchair',
  });
  await sql(`update bookings set search_text = '', search_is_stale = true where id = $1`, [id]);
  expect([await renewSearchTexts(deps), await renewSearchTexts(deps)]).toEqual([true, false]);
  await company.call(`POST /departures/${trip.id}/cancel`);

  for (const q of ['محمد', '+447700900456', 'zoe', 'azul', '8841-207', 'gate north', 'wheel']) {
    expect(await company.call(`GET /bookings?q=${encodeURIComponent(q)}`), q).toMatchObject([
      { id, boatName: 'Boat A', departure: { status: 'cancelled' } },
    ]);
  }
  expect(await company.call('GET /booking-suggestions')).toEqual({
    source: ['Hotel Azul'],
    pickup: ['North gate'],
  });
});
