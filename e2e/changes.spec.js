// Each job starts on Today. Filling in a field counts as one tap.
import range from 'lodash/range.js';
import { timesEvery } from '#domain/departures/timetable.js';
import { formatDay } from '#domain/time.js';
import { boatPath, newEmail } from '#testing/company.js';
import { addDaily } from '#testing/trip-changes.js';
import { expect, test } from './support/fixtures.js';

const listed = (owner, first, last) =>
  owner.call(`GET /departures?from=${owner.day(first)}&to=${owner.day(last)}`);

async function openFirstTrip(phone) {
  await phone.id('trip-card').first().click();
  await phone.choose('Trip');
}

test('a day is called off and its 40 parties rebooked, all but one, in 10 taps', async ({
  open,
  owner,
}) => {
  const trips = await addDaily(owner, 0, 2, {
    boats: [24],
    times: ['09:00', '11:00', '14:00', '16:00'],
  });
  await Promise.all(
    range(39).map((party) => owner.book(trips[party % 4], 2, { guestName: `Guest ${party}` })),
  );
  await owner.book(trips[3], 2, { guestName: 'Flies Home', guestPhone: '555 0100' });
  await Promise.all(trips.slice(4).map((trip) => owner.book(trip, 14)));
  const phone = await open(owner);

  await phone.tap('Change trips');
  await phone.tap('Call off and rebook');
  await phone.id('rebooking-line', 'Flies Home').click();
  await phone.choose(/Do not rebook/);
  await phone.tap('Call off 4 trips and move 78 guests');
  await expect(phone.text('Guests to tell')).toBeVisible();
  expect(await phone.taps()).toBeLessThanOrEqual(10);

  const seats = (await listed(owner, 0, 2)).map(({ seatsBooked }) => seatsBooked);
  expect(seats.slice(0, 8)).toEqual([0, 0, 0, 2, 24, 24, 24, 24]);
});

test('the sunset cruise leaves 30 minutes earlier for 110 days, in 10 taps', async ({
  open,
  owner,
}) => {
  const trips = await addDaily(owner, 0, 109, { time: '17:00' });
  await owner.book(trips[0]);
  const phone = await open(owner);

  await openFirstTrip(phone);
  await phone.tap('Change this and later trips');
  await phone.tap('New time');
  await phone.choose('Earlier');
  await phone.fill({ Minutes: 30 });
  await phone.tap('Move 110 trips');
  await expect(phone.text('Ana Díaz')).toBeVisible();
  expect((await phone.taps()) + 1).toBeLessThanOrEqual(10);

  await phone.tap('Back');
  await expect(phone.text(/^Leaves earlier$/)).toBeVisible();
  await expect(phone.text(/postponed/i)).toBeHidden();
  expect((await listed(owner, 0, 109)).map(({ time }) => time)).toEqual(Array(110).fill('16:30'));
});

test('half-hourly rides come from one form despite a lost reply, and go again in 6 taps', async ({
  open,
  owner,
}) => {
  await owner.addBoat();
  await owner.addActivity({ name: 'Bay ride', durationMin: 30 });
  const phone = await open(owner);

  await phone.tap('Add departure');
  await phone.choose(/Repeat/);
  await phone.choose('Every day');
  await phone.choose('Several times a day');
  await phone.page.route(
    '**/departure-series',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap('Save 493 departures');
  await expect(
    phone.page.getByRole('alert').filter({ hasText: 'cannot be reached' }),
  ).toBeVisible();
  await phone.tap('Save 493 departures');
  await expect(phone.id('figure-trips')).toContainText('17');
  expect(await listed(owner, 0, 40)).toHaveLength(493);

  await openFirstTrip(phone);
  await phone.tap('Change this and later trips');
  await phone.choose('Whole series');
  await expect(phone.id('ticked')).toContainText('493 of 493 trips');
  await phone.tap('Back');
  await phone.tap('Back');

  // Through the calendar. A later day costs a tap, and saves one by opening on the Trip tab.
  const before = await phone.taps();
  await phone.tab('Calendar');
  await openFirstTrip(phone);
  await phone.tap('Cancel departure');
  await phone.agree('Cancel the whole series');
  await phone.tap('Cancel 493 trips');
  await expect(phone.id('toast', '493 trips cancelled')).toBeVisible();
  expect((await phone.taps()) - before).toBeLessThanOrEqual(6);
  expect(await listed(owner, 0, 40)).toEqual([]);
});

test('a late ride shifts those that follow, in 6 taps', async ({ open, owner }) => {
  const { id: activityId } = await owner.addActivity({ durationMin: 30 });
  await addDaily(owner, 0, 0, {
    activityId,
    times: [...timesEvery(30, '09:00', '10:00'), '12:00'],
  });
  const phone = await open(owner);

  await openFirstTrip(phone);
  await phone.tap('Postpone');
  await phone.choose('15 min');
  await phone.tap('Shift 2 later trips too');
  await phone.tap('Move 3 trips');
  await expect(phone.text(`${formatDay(owner.today)} 09:15–09:45`)).toBeVisible();
  expect(await phone.taps()).toBeLessThanOrEqual(6);
  expect((await listed(owner, 0, 0)).map(({ time }) => time)).toEqual([
    '09:15',
    '09:45',
    '10:15',
    '12:00',
  ]);

  await phone.visit('day-board');
  await expect(phone.id('boat-day'), 'each narrow bar has its seats').toContainText(
    /4 trips(0\/10){4}/,
  );
});

test('a new meeting point reaches scheduled trips and their guests, in 7 taps', async ({
  open,
  owner,
  smtp,
}) => {
  const trips = await addDaily(owner, 1, 20);
  const { guestEmail } = await owner.book(trips[5], 2, { guestEmail: newEmail() });
  const phone = await open(owner);

  await phone.tab('Fleet');
  await phone.choose('Activities');
  await phone.tap(/Reef snorkel/);
  await phone.fill({ 'Meeting point': 'North pier' });
  await phone.tap('Save');
  await phone.agree('Preview the change');
  await phone.tap('Change 20 trips');
  await expect(phone.text('Guests to tell')).toBeVisible();
  expect((await phone.taps()) + 1).toBeLessThanOrEqual(7);
  await expect.poll(() => smtp.mailTo(guestEmail).at(-1)?.text).toContain('North pier');
});

test('Postpone refuses, warns, and offers tomorrow’s own trip; who is left over needs attention', async ({
  open,
  owner,
}) => {
  const [trip, tomorrow] = await addDaily(owner, 0, 1);
  await owner.call('POST /checkins', { bookingId: (await owner.book(trip, 4)).id });
  await owner.book(trip, 5, { guestName: 'Big Party' });
  await owner.book(tomorrow, 6);
  const from = { date: owner.day(2), time: '00:00' };
  await owner.call('POST /downtimes', { boatId: trip.boats[0].boatId, from, reason: 'Haul-out' });
  const phone = await open(owner);

  await openFirstTrip(phone);
  await phone.tap('Postpone');
  await phone.fill({ 'New date': owner.today });
  await phone.tap('Postpone');
  await expect(phone.text('That is when it leaves now')).toBeVisible();

  await phone.fill({ 'New date': owner.day(2) });
  await phone.tap('Postpone');
  await expect(phone.dialog).toContainText(/Out of service: Haul-out[^]*4 guests are aboard/);
  await phone.agree('Go back');

  await phone.choose('1 day');
  await phone.tap('Move the guests onto that trip');
  await phone.tap('Call off 1 trip and move 4 guests');
  await expect(phone.id('toast', 'called off')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Clear: Big Party has no seat');
  await expect(phone.text('Big Party')).toBeHidden();
  expect((await owner.reload(tomorrow)).seatsBooked).toBe(10);
});

test('a trip at sea is left out of a change, and the rest of the day is flagged by hand', async ({
  open,
  owner,
}) => {
  const trips = await addDaily(owner, 0, 0, { times: ['05:00', '09:00', '14:00'] });
  await owner.call(`POST ${boatPath(trips[0])}/head-counts`, { leg: 'out', guests: 3, crew: 1 });
  const phone = await open(owner);

  await phone.tap('Change trips');
  await phone.choose('All day');
  await phone.tap('New time');
  await expect(phone.id('problem')).toContainText('at sea');
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.tap(/^Leave out/);
  await phone.tap('Move 2 trips');

  await phone.tap('Change trips');
  await phone.choose(/09:15/);
  await phone.tap('Other changes');
  await phone.tap('Weather flag');
  await phone.tap('Change 1 trip');
  await expect(phone.id('trip-card', 'Weather')).toHaveText([/^14:15/]);
});
