import { DAY } from '#domain/time.js';
import { PASSWORD } from '#testing/company.js';
import { expect, loseSignal, manifestOf, test, typeBooking } from './support/fixtures.js';

async function bookOffline(phone, trip, ...booking) {
  await loseSignal(phone, trip);
  await typeBooking(phone, ...booking);
  await phone.tap('Save');
  await expect(phone.id('party', booking[0])).toContainText('Pending');
}

test('two offline devices book the last seats, and the loser is moved without retyping', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [4, 8] });
  const first = await open(owner, manifestOf(trip));
  const second = await open(await owner.addStaff('deckhand'), manifestOf(trip));
  await bookOffline(first, trip, 'Early Bird', 4);
  await bookOffline(second, trip, 'Late Comer', 3, { Notes: 'Two life jackets' });
  await second.tap('Check in Late Comer');

  await first.context.setOffline(false);
  await expect(first.id('party', 'Early Bird')).not.toContainText('Pending');
  await second.context.setOffline(false);
  await expect(second.id('party', 'Late Comer')).toContainText('Not saved — boat full');
  await expect(first.id('party', 'Late Comer'), 'they are aboard all the same').toContainText(
    'No booking',
  );

  await second.tap('Choose another boat or trip');
  await second.tap('Save');
  await expect(second.id('connection-notice')).toBeHidden();
  await expect(first.id('party', 'Late Comer')).not.toContainText('No booking');
  expect((await owner.manifest(trip)).bookings).toMatchObject([
    { guestName: 'Early Bird', boatId: trip.boats[0].boatId },
    { guestName: 'Late Comer', boatId: trip.boats[1].boatId, notes: 'Two life jackets' },
  ]);
});

test('a reply lost after the commit still gives one booking, and a change that keeps failing is shown', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [4] });
  const phone = await open(owner, manifestOf(trip));
  await phone.context.route('**/bookings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const repeat = phone.page.waitForResponse('**/bookings');
  await typeBooking(phone, 'Whole Boat', 4);
  await phone.tap('Save');
  expect((await repeat).ok()).toBe(true);
  await expect(phone.id('party')).toHaveText([/^Whole Boat(?!.*(Pending|Not saved))/]);
  expect((await owner.manifest(trip)).bookings).toHaveLength(1);

  await phone.context.route('**/checkins', (route) =>
    route.fulfill({ status: 500, headers: { 'Server-Time': String(Date.now()) }, json: {} }),
  );
  await phone.tap('Check in Whole Boat');
  await phone.id('connection-notice', '1 change not saved').click();
  await expect(phone.id('waiting-write')).toContainText(/server fault.*Whole Boat.*Stop trying/);
});

test('a phone that has had no signal for two days boards the guests of each', async ({
  open,
  owner,
}) => {
  const trips = [];
  for (const days of [1, 2]) trips.push(await owner.addTrip({ date: owner.day(days) }));
  const tickets = [await owner.book(trips[0], 3), await owner.book(trips[1], 4)];
  // Tomorrow's manifest is stored unasked, and the next day's because it was opened.
  const phone = await open(owner, manifestOf(trips[1]));
  await expect(phone.id('party')).toBeVisible();
  await loseSignal(phone, trips[0]);
  await phone.page.clock.install({ time: Date.now() + DAY });
  await phone.go();
  await expect(phone.id('trip-card')).toContainText('3/10');
  await phone.tab('Scan');
  await phone.showCode(tickets[0].ticketCode);
  await expect(phone.id('verdict-green')).toBeVisible();

  await phone.page.clock.setSystemTime(Date.now() + 2 * DAY);
  await phone.go('scan');
  await phone.showCode(tickets[1].ticketCode);
  await expect(phone.id('verdict-green')).toBeVisible();
});

test('two tabs share one queue', async ({ open, owner }) => {
  const trip = await owner.addTrip();
  const one = await open(owner, manifestOf(trip));
  await bookOffline(one, trip, 'First Tab', 1);
  const two = await one.newTab();
  await two.page.goto(owner.url);
  await two.id('trip-card').click();
  await bookOffline(two, trip, 'Second Tab', 2);
  await expect(one.id('connection-notice')).toContainText('2 changes waiting');

  await one.context.setOffline(false);
  for (const tab of [one, two]) await expect(tab.id('party', 'Pending')).toHaveCount(0);
  expect((await owner.reload(trip)).seatsBooked).toBe(3);
});

test('signing out warns of unsent work, wipes guests, and sends the work as its maker', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  await owner.book(trip, 2);
  const deckhand = await owner.addStaff('deckhand');
  const phone = await open(deckhand, manifestOf(trip));
  await bookOffline(phone, trip, 'Unsent', 3);
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await expect(phone.dialog).toContainText('1 change has not reached the server');
  await phone.agree('Sign out');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Díaz');

  await phone.context.setOffline(false);
  await phone.fill({ Email: owner.member.email, Password: PASSWORD });
  await phone.tap('Sign in');
  await expect(phone.id('trip-card')).toContainText('5/10');
  const [{ id }] = await owner.call('GET /bookings?q=Unsent');
  expect(await owner.call(`GET /bookings/${id}/history`)).toMatchObject([
    { memberName: deckhand.member.name },
  ]);
  expect((await deckhand.request('GET /session')).status).toBe(401);
});

test('a removed deckhand’s booking is listed on their phone, and an Owner accepts it', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  const deckhand = await owner.addStaff('deckhand', 'Dee');
  const [deck, office] = [await open(deckhand, manifestOf(trip)), await open(owner)];
  await bookOffline(deck, trip, 'Last Sale', 3);
  await owner.call(`DELETE /members/${deckhand.member.id}`);
  await deck.context.setOffline(false);
  await expect(deck.id('ended-session')).toContainText(/Dee is no longer.*Owner.*Book Last Sale/);

  await office.text('1 change left by removed crew').click();
  expect((await owner.reload(trip)).seatsBooked).toBe(0);
  await office.tap('Accept');
  await expect(office.text('Nothing to review')).toBeVisible();
  expect((await owner.reload(trip)).seatsBooked).toBe(3);
});

test('a phone is told once about the Home Screen, and can check that it is ready', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  const phone = await open(owner, '', { hasTouch: true, isMobile: true });
  await expect(phone.text('Add this to your Home Screen')).toBeVisible();
  await loseSignal(phone, trip);
  await phone.go();
  await expect(phone.id('trip-card')).toBeVisible();
  await expect(phone.text('Add this to your Home Screen')).toBeHidden();

  await phone.id('trip-card').click();
  await bookOffline(phone, trip, 'Unsent', 1);
  await phone.visit('settings');
  await phone.text('Ready for no signal?').click();
  await expect(phone.id('ready')).toHaveText([/starts with no signal/, /camera/, /1 manifest/]);
  await expect(phone.id('not-ready')).toHaveText([/may clear.*Home screen/, /1 change not on/]);
});

test('without a socket the app polls every 30 seconds', async ({ open, owner }) => {
  const trip = await owner.addTrip();
  const phone = await open(owner, 'manifest.json');
  await phone.page.clock.install();
  await phone.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await phone.go();
  await expect(phone.id('trip-card')).toContainText('0/10');
  await owner.book(trip, 4);
  await phone.page.clock.runFor(20_000);
  await expect(phone.id('trip-card')).toContainText('0/10');
  await phone.page.clock.runFor(10_000);
  await expect(phone.id('trip-card')).toContainText('4/10');
});

test('the service worker stores no reply of the API', async ({ open, owner }) => {
  const trip = await owner.addTrip();
  const phone = await open(owner);
  await loseSignal(phone, trip);
  await phone.context.setOffline(false);
  const ask = () =>
    phone.page.evaluate(() => fetch('/health').then(({ status }) => status, String));
  expect(await ask()).toBe(200);
  await phone.context.setOffline(true);
  expect(await ask()).toContain('Failed to fetch');
});
