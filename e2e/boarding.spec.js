import fs from 'node:fs';
import { groupedCode } from '#domain/codes.js';
import { expect, loseSignal, manifestOf, test } from './support/fixtures.js';

const SEARCH = 'Name or ticket code';

test('guests board one after another while every request hangs', async ({ open, owner }) => {
  const trip = await owner.addTrip();
  const guests = [await owner.book(trip, 2), await owner.book(trip, 3, { guestName: 'Bo Lind' })];
  const phone = await open(owner, `departures/${trip.id}/scan`);
  await expect(phone.id('aboard-meter')).toContainText('0/5');
  await phone.context.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    () => {},
  );

  for (const { ticketCode, guestName } of guests) {
    await phone.showCode(ticketCode);
    await expect(phone.id('verdict-green')).toContainText(guestName);
  }
  await expect(phone.id('aboard-meter')).toContainText('5/5');
  await expect(phone.id('last-scans')).toContainText('Ana Díaz');
  await phone.showCode('2222222222222222');
  await expect(phone.id('verdict-red')).toContainText(/not on this phone’s list.*updated just now/);
});

test('a party boards in parts, and the card can undo it', async ({ open, owner }) => {
  const trip = await owner.addTrip();
  const { id, ticketCode } = await owner.book(trip, 5, { notes: 'Wheelchair' });
  const aboard = async () => (await owner.call(`GET /bookings/${id}`)).guestsAboard;
  const [phone, other] = [
    await open(owner, 'scan'),
    await open(owner, `departures/${trip.id}/scan`),
  ];
  async function wedgeScan() {
    await phone.field(SEARCH).pressSequentially(groupedCode(ticketCode).toLowerCase());
    await phone.page.keyboard.press('Enter');
  }

  await wedgeScan();
  await expect(phone.id('verdict-green')).toContainText('Wheelchair');
  await expect(phone.field(SEARCH)).toBeFocused();
  for (const left of [4, 3]) {
    await phone.tap('One fewer aboard');
    await expect(phone.id('aboard-count')).toHaveText(`${left} of 5 aboard`);
  }
  await expect(other.id('aboard-meter')).toContainText('3/5');

  await wedgeScan();
  await phone.tap('Board the other 2', phone.id('verdict-amber'));
  await expect.poll(aboard).toBe(5);
  await phone.tap('Undo');
  await expect.poll(aboard).toBe(0);
  await phone.tap('Check in again');
  await expect.poll(aboard).toBe(5);
  expect(await owner.call('GET /flags')).toEqual([]);
});

test('at one boat’s gangway, another boat’s ticket is amber', async ({ open, owner }) => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const { id, ticketCode } = await owner.book(trip, 2, { boat: 1 });
  const phone = await open(owner, manifestOf(trip));
  await phone.tap('Scan here for Boat A');
  await phone.tap('Turn the torch on');
  await phone.showCode(ticketCode);
  await expect(phone.id('verdict-amber')).toContainText(/Other boat.*Boat B.*Nothing was recorded/);
  expect((await owner.call(`GET /bookings/${id}`)).guestsAboard).toBe(0);
});

test('a blocked camera explains itself, and no camera falls back to search', async ({
  open,
  owner,
}) => {
  await owner.book(await owner.addTrip(), 2, { guestName: 'Søren Holm' });
  const phone = await open(owner, 'scan', { camera: false });
  await expect(phone.text(/used only to read the QR codes.*settings/)).toBeVisible();

  await phone.page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  await phone.page.reload();
  await expect(phone.text('No camera here')).toBeVisible();
  await phone.fill({ [SEARCH]: 'soren' });
  await phone.id('guest-hit').click();
  await expect(phone.id('verdict-green')).toContainText('Søren Holm');
});

test('a manifest filters, releases a no-show, and leaves as text or CSV', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  await owner.book(trip, 2);
  await owner.book(trip, 3, { guestName: '=Bo 李' });
  const phone = await open(owner, manifestOf(trip));
  await phone.tap('Check in Ana Díaz');
  await phone.choose('To come');
  await expect(phone.id('party')).toContainText(['=Bo 李']);
  await phone.fill({ 'Search by name': 'diaz' });
  await expect(phone.id('party')).toHaveText([/Ana Díaz/]);
  await phone.tap('Clear');

  await phone.tap('Share as text');
  await expect.poll(phone.clipboard).toContain('Boat A: 2 of 5 aboard');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export CSV');
  expect(fs.readFileSync(await (await download).path(), 'utf8')).toMatch(/^\uFEFF[^]*"'=Bo 李"/);

  await phone.tap('More for =Bo 李');
  await phone.tap('No-show: =Bo 李');
  await phone.choose('No-show');
  await phone.tap('Release seats');
  await phone.agree('Release seats');
  await expect.poll(async () => (await owner.reload(trip)).seatsBooked).toBe(2);
});

test('a double tap checks in one party, and neither undoes it nor boards the next', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  await owner.book(trip, 2);
  await owner.book(trip, 3, { guestName: 'Bo Lind' });
  const phone = await open(owner, manifestOf(trip));
  await phone.choose('To come');
  await phone.button('Check in Ana Díaz').dblclick({ delay: 150 });
  await expect(phone.id('party')).toContainText([/Ana Díaz.*Checked in/, /Bo Lind.*Expected/]);
  await expect(phone.id('figure-aboard')).toHaveText('2Aboard');
});

test('head counts wait for a signal, and what went wrong reaches the Owner', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [4] });
  const { id } = await owner.book(trip, 4);
  const [office, deck] = [
    await open(owner),
    await open(await owner.addStaff('captain'), manifestOf(trip)),
  ];
  await loseSignal(deck, trip);
  await owner.call(`PATCH /bookings/${id}`, { status: 'cancelled' });
  await deck.tap('Check in Ana Díaz');

  await deck.tap('Cast off');
  await deck.tap('Raise Guests counted');
  await expect(deck.text('Above capacity')).toBeVisible();
  await deck.tap('Lower Guests counted');
  await deck.tap('Record the count');
  await deck.tap('Share the count');
  await expect
    .poll(deck.clipboard)
    .toMatch(/Boat A: cast off .* 4 guests and 1 crew. Counted by Sam/);
  await deck.tap('Back ashore');
  await deck.tap('Lower Guests counted');
  await deck.tap('Record the count');
  await deck.agree('Record it');

  await deck.context.setOffline(false);
  await expect(deck.id('boat-tally')).toContainText(/On the server.*On the server/);
  await expect(office.id('needs-attention')).toContainText(
    /came back with 3.*boarded on a cancelled ticket/,
  );
  await expect(office.id('trip-card')).toContainText('Completed');
  await office.tap(/^Clear: Ana Díaz/);
  await expect(office.id('figure-attention')).toHaveText('1Attention');
});
