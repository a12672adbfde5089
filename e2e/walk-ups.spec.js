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
});
