import { WALK_UP } from '#domain/bookings/details.js';
import { boatPath } from '#testing/company.js';
import { expect, loseSignal, manifestOf, test } from './support/fixtures.js';
import { enterCount } from './support/head-counts.js';

test('a whole ride of walk-ups takes 12 taps, with no keyboard and no signal', async ({
  open,
  owner,
}) => {
  const boat = await owner.addBoat({ capacity: 12 });
  const ride = await owner.addTrip({ boats: [boat] });
  const next = await owner.addTrip({ boats: [boat], time: '11:00' });
  const phone = await open(await owner.addStaff('captain'), manifestOf(ride), { camera: false });
  await loseSignal(phone, next);
  const tally = phone.id('boat-tally');
  async function walkUp(guests) {
    await phone.tap('Walk-up');
    await phone.tap(`${guests} guests`);
  }

  await walkUp(4);
  await expect(tally).toContainText('4/4 aboard');
  expect(await phone.taps()).toBe(2);
  await walkUp(7);
  await expect(tally).toContainText('11/11 aboard');
  await phone.tap('Cast off');
  await phone.tap('Record the count');
  await phone.tap('Back ashore');
  await enterCount(phone, 11, 1);
  await phone.tap(/^Next 11:00/);
  await expect(tally).toContainText('0/0 aboard');
  expect(await phone.taps()).toBe(12);

  await walkUp(5);
  await phone.tap('Undo the walk-up');
  await expect(tally).toContainText('12 free');
  await phone.context.setOffline(false);
  await phone.tap('Scan');
  await walkUp(3);
  await expect.poll(async () => (await owner.reload(next)).boats[0].guestsAboard).toBe(3);
  await phone.tap('Undo', phone.id('verdict-green'));
  await walkUp(2);

  await expect
    .poll(async () => (await owner.reload(next)).boats)
    .toMatchObject([{ seatsBooked: 2, guestsAboard: 2 }]);
  expect(await owner.manifest(ride)).toMatchObject({
    departure: { status: 'completed', seatsBooked: 11 },
    sailings: [{ checkedIn: 11, back: { guests: 11 }, problems: [] }],
  });
  expect(await owner.call('GET /flags')).toEqual([]);

  // A colleague's walk-up is undone, and one is written down after the boat has left.
  const ownersSale = await owner.book(next, 4, { guestName: WALK_UP });
  await owner.call('POST /checkins', { bookingId: ownersSale.id });
  await owner.call(`POST ${boatPath(next)}/head-counts`, { leg: 'out', guests: 6, crew: 1 });
  const opening = open(owner, manifestOf(next), { camera: false });
  await phone.tap('Back');
  await expect(tally).toContainText('at sea');
  await phone.tap(/^Undo check-in/, phone.id('party', '4 guests'));
  await expect(phone.dialog).toContainText('4 seats stay booked, as a no-show');
  await phone.agree('Undo it');
  await phone.tap('Walk-up');
  await expect(phone.dialog).toContainText(/left at(?!.*free)/);
  await phone.tap('6 guests');
  await phone.agree('They are aboard');

  const office = await opening;
  await office.tap(/^Undo check-in/, office.id('party', '2 guests'));
  await expect(office.dialog).toContainText('frees 2 seats');
  await office.agree('Undo it');
  await expect(office.id('party', '4 guests')).toContainText('No-show');
  await expect
    .poll(async () => (await owner.reload(next)).boats)
    .toMatchObject([{ seatsBooked: 10, guestsAboard: 6 }]);
});
