import { boatPath, newEmail, signUp } from '#testing/company.js';
import { expect, manifestOf, test, typeBooking } from './support/fixtures.js';

test('free seats change under an open form, and a big party is split, moved and cancelled whole', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [10, 6] });
  const phone = await open(owner, manifestOf(trip));
  await typeBooking(phone, 'School class', 9);
  await phone.tap('Raise Party size');
  await expect(phone.text('10 seats free')).toBeVisible();
  await owner.book(trip, 3);
  await expect(phone.text('7 on Boat A, 3 on Boat B')).toBeVisible();
  await phone.tap('Split and save');
  await expect(phone.id('party', 'School class')).toContainText(['7 guests', '3 guests']);
  expect((await owner.reload(trip)).seatsBooked).toBe(13);

  const later = await owner.addTrip({ date: owner.day(9), boats: [4, 8] });
  await phone.tap(/^School class\s*7 guests/);
  await expect(phone.id('other-part')).toContainText('3 guests on Boat B');
  await phone.tap('Move');
  await phone.tap('Next day');
  await expect(phone.button('Move here'), 'that day has no trip').toBeDisabled();
  await phone.fill({ Date: later.date });
  await expect(phone.text('7 on Boat B, 3 on Boat A')).toBeVisible();
  await phone.tap('Move here');
  await expect.poll(async () => (await owner.reload(later)).seatsBooked).toBe(10);
  await phone.tap('Cancel booking');
  await phone.agree('Cancel the whole party');
  await expect.poll(async () => (await owner.reload(later)).seatsBooked).toBe(0);
});

test('a booking is found, edited, moved, cancelled and restored on one ticket', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  const noon = await owner.addTrip({ time: '12:00', boats: [2, 6] });
  const later = await owner.addTrip({ time: '14:00' });
  const { id, ticketCode } = await owner.book(trip, 2, { guestName: 'Łukasz Nowak' });
  const phone = await open(owner);
  await phone.tap('Find a guest');
  await phone.fill({ 'Name, phone, email or code': 'nowak lukasz' });
  await phone.id('guest-hit').click();

  await phone.tap('Edit');
  await phone.tap('Raise Party size');
  await owner.call(`PATCH /bookings/${id}`, { notes: 'From the office', departureId: noon.id });
  await expect(phone.text('6 seats free'), 'the open form follows the booking').toBeVisible();
  await phone.tap('Save');
  await expect(phone.text('Boat full — choose another boat')).toBeVisible();
  await phone.choose(/Boat B/);
  await expect(phone.text('Boat full')).toBeHidden();
  await phone.tap('Save');

  await phone.tap('Move');
  await owner.call('POST /checkins', { bookingId: id });
  await phone.choose(/14:00/);
  await phone.tap('Move here');
  await phone.agree('They have stepped off');
  await phone.tap('Cancel booking');
  await phone.agree('Cancel booking');
  await phone.tap('Restore');
  await phone.tap('Restore here');

  await expect(phone.id('history')).toContainText(
    /Restored.*Cancelled.*Departure: .*Party size: 2 → 3.*BookedOlive Owner/s,
  );
  expect(await owner.call(`GET /bookings/${id}`)).toMatchObject({
    ticketCode,
    departureId: later.id,
    partySize: 3,
    notes: 'From the office',
    status: 'confirmed',
  });

  await owner.call(`POST /departures/${later.id}/cancel`);
  await expect(phone.text('This trip is cancelled')).toBeVisible();
  await expect(phone.text('valid ticket')).toBeHidden();
  await phone.tap('Back');
  await expect(phone.id('guest-hit')).toContainText('Trip cancelled');
});

test('the form asks about a boat that has left, a guest booked twice and a private trip', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [6, 10], private: true });
  const first = await owner.book(trip, 2, { guestPhone: '07700 900456', source: 'Hotel Azul' });
  await owner.call(`POST ${boatPath(trip)}/head-counts`, { leg: 'out', guests: 5, crew: 1 });
  const phone = await open(owner, manifestOf(trip));
  await typeBooking(phone, 'ana diaz', 3, { 'Phone (optional)': '+44 7700 900456' });
  await expect(phone.page.getByRole('radio', { checked: true })).toContainText('Boat B');
  await phone.choose(/Boat A\s*Left at/);
  await phone.agree('They are aboard');
  await phone.tap('More details');
  await phone.tap('Raise Children');
  await phone.fill({ 'Other guests': 'Bo Díaz\n\nCy Díaz' });
  await phone.choose('Hotel Azul');
  await phone.tap('Save');
  await phone.agree('Book again');
  await phone.agree('Add them');

  await expect(phone.button(/^Text/), 'no email goes, so the ticket is offered').toBeVisible();
  await expect
    .poll(async () => (await owner.manifest(trip)).bookings.find(({ children }) => children))
    .toMatchObject({
      boatId: trip.boats[0].boatId,
      guestsAboard: 3,
      guestNames: ['Bo Díaz', 'Cy Díaz'],
      source: 'Hotel Azul',
    });

  await phone.visit(`departures/${trip.id}/bookings/${first.id}/move`);
  await phone.choose(/Boat B/);
  const boatB = `/departures/${trip.id}/boats/${trip.boats[1].boatId}`;
  await owner.call(`POST ${boatB}/head-counts`, { leg: 'out', guests: 2, crew: 1 });
  await expect(phone.page.getByRole('radio', { name: /Boat B\s*Left at/ })).toBeVisible();
  await phone.tap('Move here');
  await phone.agree('They are aboard');
  await expect.poll(async () => (await owner.reload(trip)).boats[1].guestsAboard).toBe(2);
});

test('the 21st free booking opens the paywall, and is saved after subscribing', async ({
  open,
  server,
}) => {
  const owner = await signUp(server.url, { subscribed: false });
  const trip = await owner.addTrip({ boats: [30] });
  for (let made = 0; made < 20; made++) await owner.book(trip, 1);
  const phone = await open(owner, manifestOf(trip));
  await typeBooking(phone, 'Bo Lind', 2);
  await phone.tap('Save');
  await phone.tap(/^Subscribe/);
  await expect(phone.id('toast', 'Booking saved')).toBeVisible();
  expect((await owner.reload(trip)).seatsBooked).toBe(22);
});

test('a ticket is sent again, and shared as a page that follows the trip', async ({
  open,
  owner,
  smtp,
}) => {
  const trip = await owner.addTrip();
  const { id, guestEmail } = await owner.book(trip, 2, { guestEmail: newEmail() });
  const phone = await open(owner, `departures/${trip.id}/bookings/${id}`);
  const deck = await open(owner, 'scan');
  await deck.holdUp(await phone.page.getByRole('img', { name: 'QR code' }).screenshot());
  await expect(deck.id('verdict-green'), 'a photo of the screen is a ticket').toBeVisible();

  await expect.poll(() => smtp.mailTo(guestEmail)).toHaveLength(1);
  await phone.tap('Resend');
  await expect.poll(() => smtp.mailTo(guestEmail)).toHaveLength(2);
  await phone.tap(/^Share/);
  await owner.call(`PATCH /departures/${trip.id}`, { time: '15:45' });
  await phone.page.goto(/http\S+/.exec(await phone.clipboard())[0]);
  await expect(phone.text('at 15:45, local time')).toBeVisible();
});

test('a boat that holds bookings cannot leave its departure', async ({ open, owner }) => {
  const trip = await owner.addTrip({ boats: [10, 6] });
  await owner.book(trip);
  const phone = await open(owner, `departures/${trip.id}?tab=trip`);
  await phone.tap('Edit departure');
  await phone.choose(/Boat A/);
  await phone.tap('Save');
  await expect(phone.text('Boat A still holds bookings')).toBeVisible();
  await phone.choose(/Boat A/);
  await phone.choose(/Boat B/);
  await phone.tap('Save');
  await expect(phone.id('figure-capacity')).toHaveText('10Capacity');
});
