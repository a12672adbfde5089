import { newEmail } from '#testing/company.js';
import { expect, manifestOf, test, typeBooking } from './support/fixtures.js';

test('free seats change under an open form, and a big party is split', async ({ open, owner }) => {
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
});

test('a booking is found, edited, moved, cancelled and restored on one ticket', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  const later = await owner.addTrip({ time: '14:00' });
  const { id, ticketCode } = await owner.book(trip, 2, { guestName: 'Łukasz Nowak' });
  const phone = await open(owner);
  await phone.tap('Find a guest');
  await phone.fill({ 'Name, phone, email or code': 'nowak lukasz' });
  await phone.id('guest-hit').click();

  await phone.tap('Edit');
  await phone.tap('Raise Party size');
  await owner.call(`PATCH /bookings/${id}`, { notes: 'From the office' });
  await phone.page.waitForTimeout(500);
  await phone.tap('Save');
  await phone.tap('Move');
  await phone.choose(/14:00/);
  await phone.tap('Move here');
  await phone.tap('Cancel booking');
  await phone.agree('Cancel booking');
  await phone.tap('Restore');
  await phone.tap('Restore here');

  await expect(phone.id('history')).toContainText(
    /Restored.*Cancelled.*Departure: [^]*Party size: 2 → 3.*BookedOlive Owner/,
  );
  expect(await owner.call(`GET /bookings/${id}`)).toMatchObject({
    ticketCode,
    departureId: later.id,
    partySize: 3,
    notes: 'From the office',
    status: 'confirmed',
  });
});

test('a ticket is sent again, and shared as a page that follows the trip', async ({
  open,
  owner,
  smtp,
}) => {
  const trip = await owner.addTrip();
  const { id, guestEmail } = await owner.book(trip, 2, { guestEmail: newEmail() });
  const phone = await open(owner, `departures/${trip.id}/bookings/${id}`);
  await phone.tap('Resend');
  await expect.poll(() => smtp.mailTo(guestEmail)).toHaveLength(2);

  const deck = await open(owner, 'scan');
  await deck.holdUp(await phone.page.getByRole('img', { name: 'QR code' }).screenshot());
  await expect(deck.id('verdict-green'), 'a photo of the screen is a ticket').toBeVisible();

  await phone.tap('Share link');
  await owner.call(`PATCH /departures/${trip.id}`, { time: '15:45' });
  await phone.page.goto(/http\S+/.exec(await phone.clipboard())[0]);
  await expect(phone.text('at 15:45, local time')).toBeVisible();
});

test('a boat that holds bookings cannot leave its departure', async ({ open, owner }) => {
  const trip = await owner.addTrip({ boats: [10, 6] });
  await owner.book(trip);
  const phone = await open(owner, `departures/${trip.id}`);
  await phone.tap('Edit departure');
  await phone.choose(/Boat A/);
  await phone.tap('Save');
  await expect(phone.text('That boat still holds bookings')).toBeVisible();
  await phone.choose(/Boat A/);
  await phone.choose(/Boat B/);
  await phone.tap('Save');
  await expect(phone.id('figure-capacity')).toHaveText('10Capacity');
});
