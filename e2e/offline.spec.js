import fs from 'node:fs';
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { DAY } from '#domain/time.js';
import { PASSWORD } from '#testing/company.js';
import { scratchFolder } from '#testing/scratch.js';
import { ROOT } from '../scripts/run.js';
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

test('a reply lost after the commit still gives one booking', async ({ open, owner }) => {
  const trip = await owner.addTrip({ boats: [4] });
  const phone = await open(owner, manifestOf(trip));
  await phone.context.route('**/bookings', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const repeat = phone.page.waitForResponse('**/bookings');
  await typeBooking(phone, 'Whole Boat', 4);
  await phone.tap('Save');
  expect((await repeat).status()).toBe(200);
  await expect(phone.id('party')).toHaveText([/^Whole Boat4 guestsExpected/]);
  expect((await owner.manifest(trip)).bookings).toHaveLength(1);
});

test('a phone that has had no signal since yesterday boards today’s guests', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ date: owner.day(1) });
  const { ticketCode } = await owner.book(trip, 3);
  const phone = await open(owner);
  await loseSignal(phone, trip);
  await phone.page.clock.install({ time: Date.now() + DAY });
  await phone.go();
  await expect(phone.id('trip-card')).toContainText('3/10');
  await phone.tab('Scan');
  await phone.showCode(ticketCode);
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

test('signing out warns of unsent work, wipes guests, and keeps the work for its maker', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  await owner.book(trip, 2);
  const deckhand = await owner.addStaff('deckhand');
  const phone = await open(deckhand, manifestOf(trip));
  async function signOut(warning) {
    await phone.tab('Settings');
    await phone.tap('Sign out');
    await expect(phone.dialog).toContainText(warning);
    await phone.agree('Sign out');
  }
  async function signIn({ member }) {
    await phone.fill({ Email: member.email, Password: PASSWORD });
    await phone.tap('Sign in');
  }

  await bookOffline(phone, trip, 'Unsent', 3);
  await phone.tap('Back');
  await signOut('1 change on this device has not reached the server');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Díaz');

  await phone.context.setOffline(false);
  await signIn(owner);
  await expect(phone.id('trip-card')).toContainText('2/10');
  await signOut('Saved manifests are wiped');
  expect((await owner.reload(trip)).seatsBooked).toBe(2);
  await signIn(deckhand);
  await expect.poll(async () => (await owner.reload(trip)).seatsBooked).toBe(5);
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

test('the service worker picks up a new release', async ({ open }) => {
  const release = scratchFolder();
  fs.cpSync(path.join(ROOT, 'web'), release, { recursive: true });
  const setHeaders = (res) => res.set('Service-Worker-Allowed', '/');
  const host = express()
    .use('/app', express.static(release, { setHeaders }))
    .listen(0, '127.0.0.1');
  await once(host, 'listening');
  const phone = await open({ url: `http://127.0.0.1:${host.address().port}` });
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);

  for (const [name, old, fresh] of [
    ['index.html', '<title>', '<title>New '],
    ['service-worker.js', '"index.html",revision:"', '"index.html",revision:"2'],
  ]) {
    const file = path.join(release, name);
    fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace(old, fresh));
  }
  await expect
    .poll(() => phone.go().then(() => phone.page.title()), {
      intervals: [1000, 5000],
      timeout: 90_000,
    })
    .toBe('New Boat Tours');
  host.close();
});
