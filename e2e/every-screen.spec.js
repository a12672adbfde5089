// With SCREENSHOTS set to a folder, this also leaves a picture of each screen there.
import { randomUUID } from 'node:crypto';
import axe from 'axe-core';
import { zoneWhereItIs } from '#testing/company.js';
import { createDemoCompany } from '../demo/company.js';
import { expect, test } from './support/fixtures.js';
import { AREAS, screensOf } from './support/screens.js';

const SIZES = [
  [1280, 800],
  [320, 568],
  [390, 844],
];

async function inspect({ page, resize }, name) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  for (const [width, height] of SIZES) {
    await resize(width, height);
    const faults = () =>
      page.evaluate(async () => ({
        overflowing: window.checks.overflowing(),
        covered: await window.checks.covered(),
      }));
    await expect
      .configure({ soft: true })
      .poll(faults, `${name} at ${width}`)
      .toEqual({ overflowing: [], covered: [] });
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${width}/${name}.png`,
        animations: 'disabled',
      });
  }
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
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
    await phone.visit(path);
    await inspect(phone, name);
  }
}

async function doubleTapEachKindOfControl(phone, paths) {
  const tried = [];
  for (const [name, path] of Object.entries(paths)) {
    for (let address; ;) {
      if (address !== phone.page.url()) await phone.visit(path);
      address = phone.page.url();
      const tap = await phone.page.evaluate((kinds) => window.checks.doubleTapNext(kinds), tried);
      if (!tap) break;
      expect.soft(tap.reached, `a second tap on ${tap.kind} in ${name}`).toBeNull();
      tried.push(tap.kind);
    }
  }
  expect(tried.length).toBeGreaterThan(Object.keys(paths).length);
}

async function demo({ url }) {
  const people = await createDemoCompany(url, {
    timeZone: zoneWhereItIs(8),
    domain: `${randomUUID().slice(0, 4)}.example`,
    days: 2,
  });
  // Their toasts would cover the first screen.
  for (const person of Object.values(people)) await person.call('POST /notices/deliver');
  return { ...people, ...(await screensOf(people.owner)) };
}

test('signed-out and empty screens', async ({ open, server, owner }) => {
  await tour(await open(server), {
    'sign-in': 'sign-in',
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

for (const area of AREAS) {
  test(`${area} screens`, async ({ open, server }) => {
    const { owner, areas, boatId } = await demo(server);
    if (area === 'fleet')
      await owner.call('POST /downtimes', { boatId, reason: 'Port engine will not start' });
    const phone = await open(owner);
    await tour(phone, areas[area]);
    await doubleTapEachKindOfControl(phone, areas[area]);
  });
}

test('a captain’s screens, the verdicts and the public pages', async ({ open, server }) => {
  const { owner, captain, areas, bookings } = await demo(server);
  const deck = await open(captain);
  await tour(deck, { 'my-trips': '', search: 'search' });
  await deck.page.getByRole('textbox').fill('diaz');
  await expect(deck.id('guest-hit').nth(2)).toBeVisible();
  await inspect(deck, 'search');

  await captain.call('POST /checkins', { bookingId: bookings[1].id });
  await deck.visit(areas.boarding.scanner);
  const codes = { red: 'hello', amber: bookings[1].ticketCode, green: bookings[0].ticketCode };
  for (const [result, code] of Object.entries(codes)) {
    await deck.showCode(code);
    await expect(deck.id(`verdict-${result}`)).toBeVisible();
    await inspect(deck, `scan-${result}`);
  }

  for (const path of [
    areas.fleet['boat-form'],
    areas.departures.postpone,
    areas.crew.invites,
    areas.accounts.company,
  ]) {
    await deck.visit(path);
    await expect(deck.text('Only an Owner can do this')).toBeVisible();
  }

  await deck.go(`../t/${bookings[0].ticketCode}`);
  await inspect(deck, 'ticket-page');
  await deck.go(`../public/${(await owner.call('GET /company')).publicSlug}`);
  await inspect(deck, 'public-page');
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
