import { ticketCodeFrom } from '#domain/codes.js';
import { bookingFor } from '#testing/company.js';
import { expect, loseSignal, test, typeBooking } from './support/fixtures.js';

const tripTab = (trip) => `departures/${trip.id}?tab=trip`;

test('two phones with no signal sell their own seats while the office sells the rest', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [12] });
  const afternoon = await owner.addTrip({ time: '14:00' });
  const phones = [
    await open(await owner.addStaff('deckhand'), tripTab(trip)),
    await open(await owner.addStaff('captain'), tripTab(trip)),
  ];
  const [deck, helm] = phones;
  await deck.tap('Hold seats');
  await deck.choose('All my trips today');
  await deck.tap('Keep 4 seats');
  expect(await deck.taps()).toBe(3);
  await helm.tap('Hold seats');
  await helm.tap('Keep 3 seats');
  await expect(helm.id('hold', 'Sam deckhand’s phone')).toContainText('4 of 4 left');
  for (const phone of phones) {
    await expect(phone.id('hold')).toHaveCount(2);
    await loseSignal(phone, trip);
  }

  async function sell(phone, guestName, partySize) {
    await typeBooking(phone, guestName, partySize);
    await phone.tap('Save');
    await expect(phone.text(/^Confirmed$/)).toBeVisible();
    const code = await phone.text(/^(\w{4}-){3}\w{4}$/).textContent();
    await phone.tap('Back');
    return code;
  }
  const codes = [await sell(deck, 'Bo Lind', 3), await sell(helm, 'Cy Okafor', 3)];
  await deck.choose('Trip');
  await expect(deck.id('hold', 'This phone')).toContainText('1 of 4 left');
  codes.push(await sell(deck, 'Di Park', 1));
  await owner.book(trip, 5);
  await expect(owner.book(trip, 1)).rejects.toThrow('Boat full');

  for (const phone of phones) await phone.context.setOffline(false);
  await expect.poll(() => owner.reload(trip)).toMatchObject({ seatsBooked: 12, seatsHeld: 0 });
  for (const code of codes)
    expect((await owner.call('POST /checkins', { code })).result).toBe('green');

  expect((await owner.reload(afternoon)).seatsHeld).toBe(4);
  await deck.visit('settings');
  await deck.tap('Sign out');
  await deck.agree('Sign out');
  await expect.poll(async () => (await owner.reload(afternoon)).seatsHeld).toBe(0);
});

test('seats are held for a hotel on later trips too, named in one tap and released when in the way', async ({
  open,
  owner,
}) => {
  const days = { date: owner.day(3), until: owner.day(5), weekdays: [0, 1, 2, 3, 4, 5, 6] };
  const [trip, next] = await owner.call('POST /departure-series', await owner.tripRequest(days));
  const phone = await open(owner, tripTab(trip));
  await phone.resize(320, 568);
  await phone.tap('Hold seats');
  await phone.fill({ 'Held for': 'Hotel Azul', Seats: 6 });
  await phone.choose('1 day before');
  await phone.choose(/Later trips too/);
  await phone.tap('Hold them');

  await typeBooking(phone, 'Bo Lind', 2);
  await phone.choose(/Hotel Azul/);
  await phone.tap('Save');
  await expect(phone.id('party', 'Bo Lind')).toBeVisible();

  await typeBooking(phone, 'Cy Okafor', 7);
  await phone.tap('Save');
  await expect(phone.text(/Boat full.*4 seats are held for Hotel Azul/)).toBeVisible();
  await phone.tap('Release: Hotel Azul');
  await phone.agree('Release');
  await expect(phone.text('Boat full')).toBeHidden();
  await phone.tap('Save');
  await expect
    .poll(async () => (await owner.manifest(trip)).bookings)
    .toMatchObject([{ source: 'Hotel Azul' }, { partySize: 7 }]);
  expect((await owner.reload(next)).seatsHeld).toBe(6);
});

test('a promised sale on a trip that was cancelled meanwhile is rebooked by the Owner', async ({
  open,
  owner,
}) => {
  const [trip, later] = [await owner.addTrip(), await owner.addTrip({ time: '14:00' })];
  const deckhand = await owner.addStaff('deckhand');
  const sale = bookingFor(trip, 3, { guestPhone: '555 0100', ticketCode: ticketCodeFrom(trip.id) });
  const hold = await deckhand.call('POST /holds', {
    ...sale,
    seats: 4,
    label: 'Sam',
    forDevice: true,
  });
  await owner.call(`POST /departures/${trip.id}/cancel`);
  await deckhand.request('POST /bookings', { ...sale, holdId: hold.id });

  const phone = await open(owner);
  await phone.tap(/Sam deckhand promised Ana Díaz 3 seats/);
  await expect(phone.text('10 seats free')).toBeVisible();
  await phone.choose(/Boat A/);
  await phone.tap('Save');
  await expect
    .poll(async () => (await owner.manifest(later)).bookings)
    .toMatchObject([{ guestPhone: '555 0100', partySize: 3, ticketCode: sale.ticketCode }]);
  expect(await owner.call('GET /flags')).toEqual([]);
});
