// With SCREENSHOTS set to a folder, this also leaves a picture of each screen there.
import { randomUUID } from 'node:crypto';
import axe from 'axe-core';
import { zoneWhereItIs } from '#testing/company.js';
import { createDemoCompany } from '../demo/company.js';
import { expect, test } from './support/fixtures.js';
import { screensOf } from './support/screens.js';

// Runs in the page. What scrolls sideways on purpose, or is clipped, cannot overflow.
function overflowing() {
  const contained = (node) =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || contained(node.parentElement));
  return [...document.querySelectorAll('body :not([aria-hidden="true"] *)')]
    .filter(
      (node) =>
        node.getBoundingClientRect().right > innerWidth + 1 && !contained(node.parentElement),
    )
    .map((node) => node.textContent);
}

async function inspect({ page }, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  for (const [width, height] of [
    [320, 640],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await expect.poll(() => page.evaluate(overflowing), `${name} at ${width}`).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${width}/${name}.png` });
  }
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}

async function tour(phone, paths) {
  for (const [name, path] of Object.entries(paths)) {
    await phone.go(path);
    await inspect(phone, name);
  }
}

async function demo({ url }) {
  const people = await createDemoCompany(url, {
    timeZone: zoneWhereItIs(6),
    domain: `${randomUUID().slice(0, 4)}.example`,
  });
  // Their toasts would cover the first screen.
  for (const person of Object.values(people)) await person.call('POST /notices/deliver');
  return { ...people, ...(await screensOf(people.owner)) };
}

test('signed-out and empty screens', async ({ open, server, owner }) => {
  await tour(await open(server), {
    'sign-in': '',
    'sign-up': 'sign-up',
    join: 'join',
    'reset-password': 'reset-password',
  });
  await tour(await open(owner), {
    'empty-today': '',
    'empty-fleet': 'fleet',
    'empty-departure-form': 'departure-form',
    'empty-inbox': 'inbox',
    missing: `departures/${randomUUID()}`,
  });
});

test('booking and boarding screens', async ({ open, server }) => {
  const { owner, captain, areas, bookings } = await demo(server);
  const office = await open(owner);
  await tour(office, areas.booking);
  await office.fill({ 'Name, phone, email or code': 'diaz' });
  await expect(office.id('guest-hit').nth(5)).toBeVisible();
  await inspect(office, 'search');

  const deck = await open(captain);
  await captain.call('POST /checkins', { bookingId: bookings[1].id });
  await tour(deck, {
    'ticket-page': `../t/${bookings[0].ticketCode}`,
    'my-trips': '',
    ...areas.boarding,
  });
  const codes = { red: 'hello', amber: bookings[1].ticketCode, green: bookings[0].ticketCode };
  for (const [result, code] of Object.entries(codes)) {
    await deck.showCode(code);
    await expect(deck.id(`verdict-${result}`)).toBeVisible();
    await inspect(deck, `scan-${result}`);
  }
});

test('fleet, crew and settings screens', async ({ open, server }) => {
  const { owner, areas, boatId } = await demo(server);
  const { publicSlug } = await owner.call('GET /company');
  await owner.call('POST /invite-codes', { role: 'deckhand' });
  await owner.call('POST /downtimes', { boatId, reason: 'Port engine will not start' });
  await tour(await open(owner), {
    ...areas.fleet,
    ...areas.crew,
    ...areas.settings,
    'public-page': `../public/${publicSlug}`,
  });
});

test('long names', async ({ open, owner }) => {
  const name = `Hubert Blaine ${'Wolfeschlegelsteinhausenbergerdorff'.repeat(2)} Senior`;
  const trip = await owner.addTrip({
    activityId: (await owner.addActivity({ name })).id,
    boats: [await owner.addBoat({ name })],
  });
  const booking = await owner.book(trip, 4, {
    guestName: name,
    notes: name,
    guestPhone: '555',
    guestEmail: `${'x'.repeat(60)}@example.com`,
  });
  await owner.addCasual('captain', name);
  const tripPath = `departures/${trip.id}`;
  const phone = await open(owner);
  await tour(phone, {
    'long-today': '',
    'long-departure': tripPath,
    'long-manifest': `${tripPath}?tab=manifest`,
    'long-booking': `${tripPath}/bookings/${booking.id}`,
    'long-rota': 'fleet?section=rota',
    'long-scan': 'scan',
  });
  await phone.showCode(booking.ticketCode);
  await expect(phone.id('verdict-green')).toBeVisible();
  await inspect(phone, 'long-scan');
});
