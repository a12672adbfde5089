import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { HOUR, toIso } from '#domain/time.js';
import { boatPath } from '#testing/company.js';
import { expect, loseSignal, manifestOf, test } from './support/fixtures.js';

test('Today leads with the boats at sea, whose names are shared in two taps with no signal', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  await owner.call(`PUT ${boatPath(trip)}/crew`, { captainId: owner.member.id, deckhandIds: [] });
  const party = await owner.book(trip, 4, {
    guestNames: ['Luis Díaz'],
    children: 2,
    pickup: 'Hotel Mar',
  });
  await owner.book(trip, 2, {
    boat: 1,
    guestName: 'Bo Lind',
    pickup: 'hotel mar',
    guestPhone: '0770 090',
  });
  const countedAt = toIso(Date.now() - 3 * HOUR);
  await owner.call('POST /checkins', { bookingId: party.id, checkedInAt: countedAt });
  await owner.call(`POST ${boatPath(trip)}/head-counts`, {
    leg: 'out',
    guests: 4,
    crew: 1,
    countedAt,
  });
  await owner.call(`POST ${boatPath(trip, 1)}/head-counts`, { leg: 'out', guests: 2, crew: 2 });
  const phone = await open(owner);
  await expect(phone.id('boat-at-sea')).toContainText('Boat B: 2 guests and 2 crew');
  await loseSignal(phone, trip);

  await expect(phone.id('boat-overdue')).toContainText(
    /Boat A is overdue: 4 guests and 1 crew.*Left.*Due.*\nCaptain Olive Owner/,
  );
  await phone.id('boat-overdue').click();
  await expect(phone.id('passenger')).toHaveText([/Ana Díaz.*Luis Díaz, 2 not named, 2 children/]);
  await phone.tap('Share');
  await expect.poll(phone.clipboard).toMatch(/Crew: Olive Owner \(captain\)[^]*Luis Díaz/);
  expect(await phone.taps()).toBe(2);

  await phone.tap('Back');
  await phone.tap(/^Pickups/);
  await phone.tap('Share with a driver');
  await expect
    .poll(phone.clipboard)
    .toMatch(/Hotel Mar: 6 guests\n- Ana Díaz.*\n- Bo Lind \(2\), 0770 090/);
});

test('a passenger list of 300 prints every name, with no signal and no ticket code', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [300] });
  const names = Array.from({ length: 300 }, (_, n) => `Søren Griffiths ${n + 100}`);
  const parties = await Promise.all(
    Array.from({ length: 60 }, (_, n) => {
      const [guestName, ...guestNames] = names.slice(5 * n, 5 * n + 5);
      return owner.book(trip, 5, { guestName, guestNames });
    }),
  );
  const phone = await open(owner, manifestOf(trip));
  await loseSignal(phone, trip);
  await phone.context.addInitScript(() => {
    window.print = () => (parent.printed = document.documentElement.outerHTML);
  });
  await phone.tap('Passenger list');
  await phone.tap('Print or PDF');

  const paper = await phone.context.newPage();
  await paper.setContent(
    await (await phone.page.waitForFunction(() => window.printed)).jsonValue(),
  );
  const pdf = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: await paper.pdf(),
    encoding: 'utf8',
  });
  const download = phone.page.waitForEvent('download');
  await phone.tap('CSV');
  const csv = fs.readFileSync(await (await download).path(), 'utf8');

  for (const text of [pdf, csv]) {
    expect(names.filter((name) => !new RegExp(`^\\s*${name}`, 'm').test(text))).toEqual([]);
    expect(text).toContain('300 guests (300 adults), all named');
    expect(text.replace(/\W/g, '')).not.toContain(parties[0].ticketCode);
  }
});
