import { addMonths, formatDate } from '#domain/time.js';
import { boatPath } from '#testing/company.js';
import { addDaily } from '#testing/trip-changes.js';
import { expect, loseSignal, test } from './support/fixtures.js';

test('a boat is out for a week: one preview and one confirmation', async ({ open, owner }) => {
  const big = await owner.addBoat({ name: 'Sea Breeze', capacity: 24 });
  await owner.addBoat({ name: 'Pelican', capacity: 20 });
  const captain = await owner.addStaff('captain');
  await owner.call(`PUT /boats/${big.id}/usual-crew`, {
    captainId: captain.member.id,
    deckhandIds: [],
  });
  const trips = await addDaily(owner, 0, 7, { boats: [big], times: ['09:00', '15:00'] });
  const bookings = await Promise.all(trips.map((trip) => owner.book(trip, 19)));
  const [office, deck] = [await open(owner), await open(captain)];

  await office.tab('Fleet');
  await office.id('boat-card', 'Sea Breeze').click();
  await office.tap('Take out of service');
  await office.choose('A set time', office.page.getByRole('radiogroup', { name: 'Until' }));
  await office.fill({ Reason: 'Port engine', 'Until date': owner.day(6) });
  await office.tap('Save');
  await expect(office.id('trip-plan').first()).toContainText('Pelican steps in: 19 guests, Sam');
  await office.tap('Reseat 14 trips');
  await expect(office.id('toast', '266 guests reseated')).toBeVisible();
  expect(await office.taps()).toBe(6);

  const after = await owner.call(`GET /departures?from=${owner.today}&to=${owner.day(7)}`);
  expect(after.map(({ boats }) => boats.map(({ name }) => name).join())).toEqual([
    ...Array(14).fill('Pelican'),
    'Sea Breeze',
    'Sea Breeze',
  ]);
  await expect(office.id('trips-affected')).toBeHidden();
  await expect(deck.id('my-trips')).toContainText(/Pelican.*Sam captain/);
  await deck.tab('Scan');
  await deck.showCode(bookings[0].ticketCode);
  await expect(deck.id('verdict-green')).toContainText(/09:00.*Pelican/);
});

test('a boat’s form asks about a twin name and coming trips, and lists all that block it', async ({
  open,
  owner,
}) => {
  const boat = await owner.addBoat();
  await owner.addBoat({ name: 'Dart' });
  for (let day = 1; day <= 8; day++)
    await owner.book(await owner.addTrip({ boats: [boat], date: owner.day(day) }), 9);
  const phone = await open(owner, `boats/${boat.id}`, { viewport: { width: 320, height: 568 } });
  await expect(phone.button('All 8 coming trips')).toBeVisible();
  await phone.tap('Edit boat');
  await phone.fill({ Name: 'dart' });
  await phone.choose(/^Active/);
  await phone.tap('Save');
  await phone.agree('Use the name anyway');
  await expect(phone.dialog).toContainText('Sea Breeze has 8 coming trips');
  await phone.agree('Make it inactive');
  await phone.agree('3 more');
  await expect(phone.button(/9 booked/, phone.dialog)).toHaveCount(8);
  await phone.agree('Close');
  await expect(phone.field('Name')).toHaveValue('dart');
});

test('a party that does not fit the replacement is listed and moved', async ({ open, owner }) => {
  const trip = await owner.addTrip({ boats: [12] });
  await owner.addTrip({
    boats: [await owner.addBoat({ name: 'Dart', capacity: 8 })],
    time: '14:00',
  });
  await owner.call('POST /checkins', { bookingId: (await owner.book(trip, 7)).id });
  await owner.book(trip, 4, { guestName: 'Bo Lind' });
  const phone = await open(owner, `departures/${trip.id}?tab=boats`);
  await phone.tap('Swap or empty');
  await expect(phone.text('No seats for 4 guests')).toBeVisible();
  await phone.tap('Move', phone.id('unseated', 'Bo Lind'));
  await phone.choose(/14:00/);
  await phone.tap('Move here');
  await expect(phone.button('Cancel booking')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Everyone has a seat')).toBeVisible();
  await phone.tap('Confirm reseating');
  await expect(phone.dialog).toContainText('7 guests are aboard');
  await phone.agree('They have stepped off');
  await expect(phone.id('boat-tally')).toHaveText([/^Dart.*7 to come · 1 free/]);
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
  await expect(office.id('boat-state')).toContainText('Cannot sail');
  await office.tap('Stop the boat for this');
  for (const [name, time] of [
    ['From', '05:00'],
    ['Until', '12:00'],
  ]) {
    await office.choose('A set time', office.page.getByRole('radiogroup', { name }));
    await office.fill({ [`${name} time`]: time });
  }
  await office.tap('Save');
  await expect(office.id('trips-affected')).toContainText('1 trip affected');
  await expect(office.button('Stop the boat for this')).toBeHidden();
  await office.tap('Resolve');
  await expect(deck.id('fault')).toContainText('Resolved');
  await office.tap('Back');
  await expect(office.id('trip-card', 'Out of service')).toHaveText([/^09:00/]);
});

test('the day board shows the whole day, names short trips and old downtime, and fills a gap', async ({
  open,
  owner,
}) => {
  const { id: activityId } = await owner.addActivity({ name: 'Harbour ride', durationMin: 30 });
  const boats = [await owner.addBoat({ name: 'Dart' })];
  for (const time of ['08:00', '20:00']) await owner.addTrip({ boats, activityId, time });
  const from = { date: owner.day(-1), time: '09:00' };
  await owner.call('POST /downtimes', {
    boatId: (await owner.addBoat()).id,
    reason: 'Gearbox',
    from,
  });
  await owner.call('POST /faults', {
    boatId: boats[0].id,
    description: 'No radio',
    canSail: false,
  });

  const phone = await open(owner, 'day-board');
  await expect(phone.id('ruler').getByText('18:00')).toBeInViewport();
  await expect(phone.id('boat-day', 'Dart')).toContainText(
    /DartCannot sail.*20:00–20:30Harbour ride/,
  );
  await expect(phone.id('boat-day', 'Sea Breeze')).toContainText('All dayGearbox');
  await phone.tap(/^08:30–20:00 Add a departure/);
  await phone.choose(/^Dart.*Cannot sail: No radio/);
  await phone.agree('Use it anyway');
  await phone.tap('Save');

  await phone.resize(1280, 800);
  for (const time of ['08:00', '08:30', '20:00'])
    await expect(phone.button(new RegExp(`: Dart, ${time}`))).toBeInViewport({ ratio: 0.9 });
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
  await expect(phone.id('trip-boat')).toContainText('Insurance is out of date after');
  await phone.tap('Back');
  await phone.tap('Mark done');
  await phone.agree('Mark done');
  await expect(phone.id('dated-item')).toContainText(formatDate(addMonths(owner.day(10), 12)));
  await expect(phone.text('Insurance: done')).toBeVisible();
});

test('the logbook shows a recount and a short return, and a page that 0.1.0 cached', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  const log = (count) => owner.call(`POST ${boatPath(trip)}/head-counts`, { crew: 1, ...count });
  await owner.call('POST /checkins', { bookingId: (await owner.book(trip, 6)).id });
  const first = await log({ leg: 'out', guests: 4 });
  await log({ leg: 'out', guests: 6, corrects: first.id });
  await log({ leg: 'back', guests: 5 });
  const path = `boats/${trip.boats[0].boatId}/logbook`;
  const story = /6 guests and 1 crew.*with 4 guests.*recounted since.*5 guests and 1 crew/;

  const phone = await open(owner, path);
  await expect(phone.id('logbook-entry', 'came back with 5')).toContainText(story);
  await phone.tap('Who sailed');
  await expect(phone.text('Ana Díaz')).toBeVisible();

  await loseSignal(phone, trip);
  await phone.page.evaluate((key) => {
    const asIn010 = (name, value) => (name === 'sailings' ? undefined : value);
    localStorage.setItem(key, JSON.stringify(JSON.parse(localStorage.getItem(key)), asIn010));
  }, `cache:/${path}`);
  await phone.go(path);
  await expect(phone.id('logbook-entry')).toContainText(story);
});
