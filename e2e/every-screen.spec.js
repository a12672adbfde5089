// With SCREENSHOTS set to a folder, this also leaves a picture of each screen there.
import { randomUUID } from 'node:crypto';
import axe from 'axe-core';
import { addDays } from '#domain/time.js';
import { zoneWhereItIs } from '#testing/company.js';
import { createDemoCompany } from '../demo/company.js';
import { expect, test } from './support/fixtures.js';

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
  const trip = (await people.owner.call('GET /departures'))[1];
  const { bookings } = await people.owner.call(`GET /departures/${trip.id}/manifest`);
  const { boatId } = trip.boats[1];
  return {
    ...people,
    trip,
    bookings,
    boatId,
    tripPath: `departures/${trip.id}`,
    boatPath: `departures/${trip.id}/boats/${boatId}`,
  };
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
    'empty-waiting': 'waiting',
    missing: `departures/${randomUUID()}`,
  });
});

test('booking screens', async ({ open, server }) => {
  const { owner, tripPath, bookings } = await demo(server);
  const booking = `${tripPath}/bookings/${bookings[0].id}`;
  const phone = await open(owner);
  await tour(phone, {
    today: '',
    calendar: 'calendar',
    departure: tripPath,
    'departure-form': 'departure-form',
    postpone: `${tripPath}/postpone`,
    messages: `${tripPath}/messages`,
    'booking-form': `${tripPath}/book`,
    booking,
    'edit-booking': `${booking}/edit`,
    'move-booking': `${booking}/move`,
    search: 'search',
  });
  await phone.fill({ 'Name, phone, email or code': 'diaz' });
  await expect(phone.id('guest-hit').nth(5)).toBeVisible();
  await inspect(phone, 'search');
});

test('boarding screens', async ({ open, server }) => {
  const { captain, tripPath, boatPath, bookings } = await demo(server);
  const phone = await open(captain);
  await tour(phone, { 'my-trips': '', inbox: 'inbox', scan: 'scan', scanner: `${tripPath}/scan` });
  await captain.call('POST /checkins', { bookingId: bookings[1].id });
  for (const [result, code] of Object.entries({
    red: 'hello',
    amber: bookings[1].ticketCode,
    green: bookings[0].ticketCode,
  })) {
    await phone.showCode(code);
    await expect(phone.id(`verdict-${result}`)).toBeVisible();
    await inspect(phone, `scan-${result}`);
  }
  await tour(phone, {
    manifest: `${tripPath}?tab=manifest`,
    'head-count': `${boatPath}/count/out`,
    'ticket-page': `../t/${bookings[0].ticketCode}`,
  });
});

test('fleet screens', async ({ open, server }) => {
  const { owner, boatId, boatPath } = await demo(server);
  const boat = `boats/${boatId}`;
  const phone = await open(owner);
  await tour(phone, {
    fleet: 'fleet',
    boat,
    'boat-form': `boat-form?id=${boatId}`,
    logbook: `${boat}/logbook`,
    downtime: `${boat}/downtime`,
    fault: `${boat}/fault`,
    'dated-item': `dated-item?boatId=${boatId}`,
  });
  await owner.call('POST /downtimes', { boatId, reason: 'Port engine will not start' });
  await tour(phone, { 'boat-down': boat, 'day-board': 'day-board', reseat: `${boatPath}/reseat` });
});

test('crew screens', async ({ open, server }) => {
  const { owner, captain, trip, boatId, boatPath } = await demo(server);
  const member = `crew/${captain.member.id}`;
  await owner.call('POST /invite-codes', { role: 'deckhand' });
  await tour(await open(owner), {
    crew: 'fleet?section=crew',
    member,
    'member-form': 'member-form',
    availability: `${member}/availability`,
    invites: 'invites',
    'assign-crew': `${boatPath}/crew`,
    'usual-crew': `boats/${boatId}/usual-crew`,
    rota: 'fleet?section=rota',
    proposal: `proposal?from=${trip.date}&to=${addDays(trip.date, 6)}`,
  });
});

test('settings screens', async ({ open, server }) => {
  const { owner } = await demo(server);
  const { publicSlug } = await owner.call('GET /company');
  await tour(await open(owner), {
    activities: 'fleet?section=activities',
    'activity-form': 'activity-form',
    settings: 'settings',
    company: 'company',
    'public-link': 'public-link',
    subscription: 'subscription',
    password: 'password',
    'delete-account': 'delete-account',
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
