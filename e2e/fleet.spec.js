import { addMonths, formatDate } from '#domain/time.js';
import { boatPath } from '#testing/company.js';
import { expect, loseSignal, test } from './support/fixtures.js';

test('the 24-seater loses an engine, and three trips are reseated', async ({ open, owner }) => {
  const big = await owner.addBoat({ name: 'Sea Breeze', capacity: 24 });
  await owner.addBoat({ name: 'Pelican', capacity: 20 });
  const captain = await owner.addStaff('captain');
  const tickets = [];
  for (const time of ['09:00', '12:00', '15:00']) {
    const trip = await owner.addTrip({ boats: [big], time });
    await owner.call(`PUT ${boatPath(trip)}/crew`, {
      captainId: captain.member.id,
      deckhandIds: [],
    });
    for (const size of [8, 6, 5]) tickets.push((await owner.book(trip, size)).ticketCode);
  }
  const [office, deck] = [await open(owner, 'fleet'), await open(captain)];
  const watched = deck.id('trip-card', /19\/2\d/);

  await office.id('boat-card', 'Sea Breeze').click();
  await office.tap('Take out of service');
  await office.fill({ Reason: 'Port engine' });
  await office.tap('Save');
  await expect(office.text('Trips affected')).toBeVisible();
  await expect(watched).toContainText(Array(3).fill('Out of service'));
  await office.tap('Back');
  await office.tab('Today');

  for (const time of ['09:00', '12:00', '15:00']) {
    // Two taps from the alert to the reseated manifest.
    await office.tap(new RegExp(`Sea Breeze is out of service.*${time} · 19 guests`));
    await office.tap('Confirm reseating');
    await expect(office.id('boat-tally')).toHaveText([/^19\/20 seatsPelican/]);
    await expect(watched.filter({ hasText: `${time}–` })).toContainText('Pelican19/20');
    await office.tap('Back');
  }
  await expect(office.id('needs-attention')).toBeHidden();
  await expect(deck.id('my-trips')).toContainText(/Pelican.*Sam captain/);
  await deck.tab('Scan');
  await deck.showCode(tickets[0]);
  await expect(deck.id('verdict-green')).toContainText('09:00 Pelican');
});

test('a party that does not fit the replacement is listed and moved', async ({ open, owner }) => {
  const trip = await owner.addTrip({ boats: [12] });
  await owner.addTrip({
    boats: [await owner.addBoat({ name: 'Dart', capacity: 8 })],
    time: '14:00',
  });
  await owner.book(trip, 7);
  await owner.book(trip, 4, { guestName: 'Bo Lind' });
  const phone = await open(owner, `departures/${trip.id}`);
  await phone.tap('Swap or empty');
  await expect(phone.text('No seats for 4 guests')).toBeVisible();
  await phone.tap('Move', phone.id('unseated', 'Bo Lind'));
  await phone.choose(/14:00/);
  await phone.tap('Move here');
  await expect(phone.button('Cancel booking')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Everyone has a seat')).toBeVisible();
  await phone.tap('Confirm reseating');
  await expect(phone.id('boat-tally')).toHaveText([/^7\/8 seatsDart/]);
});

test('a fault reported offline stops the boat for the morning only', async ({ open, owner }) => {
  const boat = await owner.addBoat();
  const trip = await owner.addTrip({ boats: [boat] });
  await owner.addTrip({ boats: [boat], time: '14:00' });
  const [office, deck] = [await open(owner), await open(await owner.addStaff('deckhand'))];
  await loseSignal(deck, trip);
  await deck.tab('Fleet');
  await deck.id('boat-card').click();
  await expect(deck.button('Edit boat')).toBeHidden();
  await deck.tap('Report a fault');
  await deck.fill({ 'What is wrong?': 'Steering is stiff' });
  await deck.choose('Cannot sail');
  await deck.tap('Report');
  await expect(deck.id('fault')).toContainText('Pending');
  await deck.context.setOffline(false);

  await office.tap(/Cannot sail: Steering is stiff/);
  await office.tap('Stop the boat for this');
  for (const [name, time] of [
    ['From', '08:00'],
    ['Until', '12:00'],
  ]) {
    await office.choose('A set time', office.page.getByRole('radiogroup', { name }));
    await office.fill({ [`${name} time`]: time });
  }
  await office.tap('Save');
  await office.tap('Resolve');
  await expect(deck.id('fault')).toContainText('Resolved');
  await office.tap('Back');
  await expect(office.id('trip-card', 'Out of service')).toHaveText([/^09:00/]);
});

test('a gap on the day board starts a departure there', async ({ open, owner }) => {
  await owner.addTrip();
  const phone = await open(owner, 'fleet');
  await phone.tap('Day board');
  await expect(phone.button('Add a departure on Boat A at 10:00')).toBeHidden();
  await phone.tap('Add a departure on Boat A at 11:00');
  await phone.tap('Save');
  await expect(phone.button('Reef snorkel 0/10: Boat A, 11:00')).toBeVisible();
});

test('a paper warns ahead and on later trips, and recurs when done', async ({ open, owner }) => {
  const trip = await owner.addTrip({ date: owner.day(12) });
  const phone = await open(owner, `boats/${trip.boats[0].boatId}`);
  await phone.tap('Add a service or paper');
  await phone.fill({ 'What is it?': 'Insurance', 'Due or expires': owner.day(10) });
  await phone.choose('1 year');
  await phone.tap('Save');
  await expect(phone.id('dated-item')).toContainText('Insurance is due in 10 days');
  await phone.id('trip-card').click();
  await expect(phone.id('trip-boat')).toContainText('Insurance is due before this trip');
  await phone.tap('Back');
  await phone.tap('Mark done');
  await phone.agree('Mark done');
  await expect(phone.id('dated-item')).toContainText(formatDate(addMonths(owner.day(10), 12)));
  await expect(phone.text('Insurance: done')).toBeVisible();
});
