import { enterCount } from './support/head-counts.js';
import { expect, loseSignal, manifestOf, test } from './support/fixtures.js';

test('a long manifest shows its parties and every boat’s Cast off, on a phone and a laptop', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [60, 10] });
  await Promise.all(
    Array.from({ length: 60 }, (_, n) => owner.book(trip, 1, { guestName: `Guest ${n}` })),
  );
  await owner.book(trip, 4, { boat: 1, children: 2, infants: 1 });
  const phone = await open(owner, manifestOf(trip));
  await loseSignal(phone, trip);
  await expect(phone.text(/Saved copy/)).toBeVisible();

  await expect(phone.id('party').nth(3)).toBeInViewport({ ratio: 1 });
  await expect(phone.button('Cast off Boat B')).toBeInViewport({ ratio: 1 });
  await phone.choose(/^Boat B/);
  await expect(phone.id('party')).toHaveText([/Ana Díaz/]);
  await expect(phone.id('boat-heading')).toContainText('2 children · 1 infant');
  await phone.choose(/^Boat B/);

  await phone.resize(1280, 800);
  await expect(phone.id('party').nth(11)).toBeInViewport({ ratio: 1 });
});

test('rows stay put as parties board in part, fail to show or are undone', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [20] });
  await owner.book(trip, 5);
  for (const guestName of ['Bo Lind', 'Cy Okafor', 'Di Marsh'])
    await owner.book(trip, 2, { guestName });
  const phone = await open(owner, manifestOf(trip));
  const [rows, tally] = [phone.id('party'), phone.id('boat-tally')];
  const places = () =>
    rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().bottom));
  async function choose(opener, option) {
    await phone.tap(opener);
    await phone.doubleTap(phone.dialog.getByText(option, { exact: true }));
  }

  await choose(/^Filter/, 'To come');
  const before = await places();
  await choose('More for Ana Díaz', '3');
  await expect(rows.first()).toContainText('3 of 5 aboard');
  await phone.doubleTap(phone.button('Board 2 more of Ana Díaz'));
  await phone.doubleTap(phone.button('Check in Bo Lind'));
  await expect(tally).toContainText('7/11 aboard');
  expect(await places()).toEqual(before);

  await choose(/^Filter/, 'Aboard');
  await phone.doubleTap(phone.button('Undo check-in of Ana Díaz'));
  await expect(rows).toHaveText([/3 of 5 aboard/, /Checked in/]);
  await choose('More for Ana Díaz', 'Other 2: no-show');
  await expect(tally).toContainText('4 to come');

  await phone.fill({ 'Search by name': 'okafor' });
  await choose('More for Cy Okafor', 'No-show');
  await choose('More for Cy Okafor', 'Release seats');
  await phone.agree('Release seats');
  await expect.poll(async () => (await owner.reload(trip)).seatsBooked).toBe(9);

  await owner.call(`POST /departures/${trip.id}/cancel`);
  await phone.fill({ 'Search by name': 'marsh' });
  await expect(rows).toHaveText([/Trip cancelled/]);
  await expect(phone.button('Check in Di Marsh')).toBeHidden();
});

test('with no signal, an overload turns every tally red, and a cast-off outlives a cancellation', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [4] });
  const { id } = await owner.book(trip, 4);
  const office = await open(owner, manifestOf(trip));
  const deck = await open(await owner.addStaff('captain'), manifestOf(trip));
  await loseSignal(deck, trip);
  await owner.call(`PUT /bookings/${id}/no-show`, { noShow: true });
  await owner.call(`POST /bookings/${id}/release`);
  await office.tap('Walk-up');
  await office.tap('3 guests');
  await expect(office.id('last-walk-up')).toContainText('Confirmed');

  await deck.tap('Check in Ana Díaz');
  await deck.context.setOffline(false);
  for (const phone of [office, deck])
    await expect(phone.id('boat-tally')).toContainText(/7 on 4 seats.*3 too many aboard/);
  await office.tap('Back');
  await expect(office.text('7 guests on Boat A, which has 4 seats')).toBeVisible();

  await deck.context.setOffline(true);
  await deck.tap('Cast off');
  await deck.tap('Record the count');
  await deck.agree('Record it');
  await owner.call(`POST /departures/${trip.id}/cancel`);
  await deck.context.setOffline(false);
  await expect(office.id('boat-at-sea')).toContainText('7 guests');
  await expect(deck.button('Add booking')).toBeHidden();
  await deck.tap('Back ashore');
  await deck.tap('Record the count');
  await expect(deck.text('Enter how many guests you counted.')).toBeVisible();
  await enterCount(deck, 6, 1);
  await deck.agree('Record it');
  await expect(deck.id('problem-red', 'came back with 6')).toBeVisible();
  await expect(office.text(/came back with 6/)).toBeVisible();
});

test('a count that differs stays marked, and a recount changes only its figure', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [12] });
  await owner.call('POST /checkins', { bookingId: (await owner.book(trip, 12)).id });
  const phone = await open(owner, manifestOf(trip));
  await loseSignal(phone, trip);
  const [tally, log] = [phone.id('boat-tally'), phone.id('sailing-log')];

  await phone.tap('Cast off');
  await enterCount(phone, 10, 1);
  await phone.agree('Record it');
  await expect(phone.id('problem-amber')).toContainText(
    'cast off with 10 guests, but has 12 checked in',
  );
  await phone.tap('Share the count');
  await expect
    .poll(phone.clipboard)
    .toMatch(/Boat A: cast off .* 10 guests and 1 crew. Counted by Olive/);

  await phone.tap('Back ashore');
  await expect(phone.field('Guests counted')).toHaveValue('');
  await enterCount(phone, 11, 1);
  await phone.agree('Record it');
  await phone.id('sailing').click();
  await phone.tap('Recount out');
  await enterCount(phone, 12, 1);
  await expect(log).toContainText(/Back \d\d:\d\d.*10 guests.*Corrected since/);

  await phone.tap('Recount back');
  await expect(phone.text(/Earlier: 11 guests and 1 crew/)).toBeVisible();
  await expect(phone.field('Guests counted')).toHaveValue('');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.context.setOffline(false);
  await expect(phone.id('sailing')).toContainText('On the server');
  await expect(tally).toContainText('11/12 back');
  await expect(phone.id('problem-red')).toContainText('came back with 11');

  await phone.id('sailing').click();
  await phone.tap('Take back the return');
  await phone.agree('Take back the return');
  await expect(log).toContainText(/At sea.*Taken back/);
  await phone.tap('Return not counted');
  await phone.agree('It is back');
  await expect(phone.text(/its return was not counted/)).toBeVisible();
  await expect
    .poll(async () => (await owner.manifest(trip)).sailings)
    .toMatchObject([{ open: false, out: { guests: 12 }, back: { guests: null } }]);
});
