import { boatPath, newEmail, PASSWORD, signUp } from '#testing/company.js';
import { formatDay, wallClock } from '#domain/time.js';
import { expect, loseSignal, manifestOf, test, typeBooking } from './support/fixtures.js';

const BOAT_FULL = 'Boat full — choose another boat';

/** Books a guest, and gives the QR image from the email that they receive. */
async function emailedTicket(owner, smtp, trip) {
  const booking = await owner.book(trip, 2, { guestEmail: newEmail() });
  await expect.poll(() => smtp.mailTo(booking.guestEmail)).toHaveLength(1);
  return { ...booking, png: smtp.mailTo(booking.guestEmail)[0].attachments[0].content };
}

test('1. Empty start', async ({ open, server }) => {
  const phone = await open(server);
  await phone.tap('Create a company');
  await expect(phone.id('time-zone')).toHaveText('Pacific/Marquesas');
  await phone.fill({
    'Your name': 'Marta',
    Email: newEmail(),
    Password: PASSWORD,
    'Company name': 'Blue Lagoon',
    'Search for another city': 'lisb',
  });
  await phone.choose('Europe/Lisbon');
  await expect(phone.field('Reply-to email')).toHaveValue(await phone.field('Email').inputValue());
  await phone.tap('Create company');

  await expect(phone.text('No departures today — add an activity')).toBeVisible();
  await phone.tab('Fleet');
  for (const section of ['Boats', 'Crew', 'Activities']) {
    await phone.choose(section);
    await expect(phone.text(`No ${section.toLowerCase()} yet`)).toBeVisible();
  }
});

test('2. Overbooking blocked', async ({ open, owner }) => {
  const trip = await owner.addTrip({ boats: [10] });
  await owner.book(trip, 8);
  const phone = await open(owner, manifestOf(trip));
  await typeBooking(phone, 'Bo Lind', 3);
  await phone.tap('Save');
  await expect(phone.text(BOAT_FULL)).toBeVisible();
  await expect(phone.field('Lead guest')).toHaveValue('Bo Lind');
  expect((await owner.reload(trip)).seatsBooked).toBe(8);
});

test('3. Simultaneous bookings', async ({ open, owner }) => {
  const trip = await owner.addTrip({ boats: [10] });
  await owner.book(trip, 7);
  const phones = [
    await open(owner, manifestOf(trip)),
    await open(await owner.addStaff('deckhand'), manifestOf(trip)),
  ];

  // Neither request goes on until both have been made, so it is the server that must decide.
  const held = [];
  for (const phone of phones) {
    await phone.context.route(
      '**/bookings',
      (route) => held.push(route) === 2 && Promise.all(held.map((each) => each.continue())),
    );
    await typeBooking(phone, 'Walk-up', 2);
  }
  await Promise.all(phones.map((phone) => phone.tap('Save')));

  const rejections = async () =>
    (await Promise.all(phones.map((phone) => phone.text(BOAT_FULL).count()))).sort();
  await expect.poll(rejections).toEqual([0, 1]);
  expect((await owner.reload(trip)).seatsBooked).toBe(9);
});

test('4. Valid scan', async ({ open, owner, smtp }) => {
  const ticket = await emailedTicket(owner, smtp, await owner.addTrip());
  const phone = await open(owner, 'scan');
  await phone.holdUp(ticket.png);
  await expect(phone.id('verdict-green')).toContainText(/Ana Díaz.*09:00 Boat A.*2 guests/);
  await phone.tab('Today');
  await phone.id('trip-card').click();
  await phone.choose('Manifest');
  await expect(phone.id('party', 'Ana Díaz')).toContainText('Checked in');
});

test('5. Repeat scan', async ({ open, owner, smtp }) => {
  const ticket = await emailedTicket(owner, smtp, await owner.addTrip());
  const phone = await open(owner, 'scan');
  await phone.holdUp(ticket.png);
  await expect(phone.id('verdict-green')).toBeVisible();
  await phone.page.waitForTimeout(2500);
  await expect(phone.id('verdict-green'), 'a ticket held in view stays green').toBeVisible();

  await phone.holdUp();
  await phone.page.waitForTimeout(2500);
  await phone.holdUp(ticket.png);
  const { checkedInAt } = await owner.call(`GET /bookings/${ticket.id}`);
  await expect(phone.id('verdict-amber')).toContainText(
    `Checked in at ${wallClock(checkedInAt, owner.company.timeZone).time} by Olive Owner`,
  );
});

test('6. Offline manifest', async ({ open, owner, smtp }) => {
  const trip = await owner.addTrip();
  const ticket = await emailedTicket(owner, smtp, trip);
  await owner.book(trip, 3, { guestName: 'Søren Holm' });
  const [office, deck] = [
    await open(owner, manifestOf(trip)),
    await open(await owner.addStaff('deckhand')),
  ];

  await loseSignal(deck, trip);
  await deck.page.reload();
  await expect(deck.id('connection-notice')).toContainText('Offline');
  await deck.id('trip-card').click();
  await deck.choose('Manifest');
  await expect(deck.text('Saved copy, updated')).toBeVisible();
  await deck.tap('Check in Søren Holm');
  await deck.tap('Scan');
  await deck.holdUp(ticket.png);
  await expect(deck.id('verdict-green')).toContainText('Ana Díaz');
  await deck.holdUp();
  await expect(deck.id('connection-notice')).toContainText('2 changes waiting');
  // Before the reload, during which a request can slip past the browser's offline mode.
  await expect(office.id('party', 'Checked in')).toHaveCount(0);
  await deck.page.reload();
  await expect(deck.id('aboard-meter')).toContainText('5/5');

  await deck.context.setOffline(false);
  await expect(office.id('party', 'Checked in')).toHaveCount(2);
  await expect(deck.id('connection-notice')).toBeHidden();
});

test('7. Multi-boat departure', async ({ open, owner }) => {
  await owner.addBoat({ name: 'Albatross', capacity: 12 });
  await owner.addBoat({ name: 'Bonito', capacity: 8 });
  await owner.addActivity();
  const phone = await open(owner, 'calendar');
  await phone.tap('Add departure');
  await phone.choose(/Albatross/);
  await phone.choose(/Bonito/);
  await phone.tap('Save');
  await phone.id('trip-card').click();
  await phone.choose('Trip');
  await expect(phone.id('figure-capacity')).toHaveText('20Capacity');

  for (const [guestName, partySize] of [
    ['Small party', 3],
    ['Large party', 9],
  ]) {
    await typeBooking(phone, guestName, partySize);
    await phone.tap('Save');
  }
  await expect(phone.id(/^(boat-heading|party)$/)).toContainText([
    'Albatross',
    'Large party',
    'Bonito',
    'Small party',
  ]);
});

test('8. Crew conflict', async ({ open, owner }) => {
  const trip = await owner.addTrip();
  await owner.addCasual('captain', 'Rui Costa');
  const phone = await open(owner, 'fleet?section=crew');
  await phone.tap(/Rui Costa/);
  await phone.tap('Set availability');
  await phone.id(`day-${owner.today}`).click();
  await phone.tap('Mark 1 day unavailable');
  await expect(phone.button('Mark unavailable')).toBeVisible();

  await phone.go(`departures/${trip.id}?tab=trip`);
  await phone.tap('Assign crew');
  await phone.choose(/Rui Costa/, phone.id('captains'));
  await phone.tap('Save');
  await expect(phone.dialog).toContainText(`Rui Costa is unavailable on ${formatDay(owner.today)}`);
  await phone.agree('Assign anyway');
  await expect(phone.id('trip-boat')).toContainText('Rui Costa (captain)');
  await expect(phone.id('trip-boat')).toContainText('is unavailable');
  await phone.tap('Back');
  await expect(phone.text('Crew conflict')).toBeVisible();
});

test('9. Postpone', async ({ open, owner, smtp }) => {
  const trip = await owner.addTrip();
  const { guestEmail } = await emailedTicket(owner, smtp, trip);
  await owner.book(trip, 1, { guestName: 'No Mail', guestPhone: '555 0100' });
  const captain = await owner.addStaff('captain');
  await owner.call(`PUT ${boatPath(trip)}/crew`, { captainId: captain.member.id, deckhandIds: [] });
  const [office, deck] = [await open(owner, `departures/${trip.id}?tab=trip`), await open(captain)];

  await office.tap('Postpone');
  await office.fill({ 'New date': owner.day(1), 'New time': '10:30' });
  await office.choose('Weather');
  await office.tap('Postpone');
  await office.agree('Confirm');

  await expect(deck.id('toast', 'Trip postponed')).toBeVisible();
  await expect(office.id('guest-to-tell', 'No Mail')).toContainText('Not emailed');
  await office.tap('Back');
  await office.tap('Message log');
  await expect(office.id('message', 'New time')).toContainText('sent');
  expect(smtp.mailTo(guestEmail)[1].text).toMatch(/because of the weather[^]*10:30/);
  await office.tap('Back');
  await expect(office.text(`${formatDay(owner.day(1))} 10:30–12:30`)).toBeVisible();
  await expect(office.text(/^Postponed$/)).toBeVisible();
  expect((await captain.call('GET /session')).member.pushToken).toMatch(/^local-/);
});

test('10. Public link', async ({ open, owner, server }) => {
  const trip = await owner.addTrip();
  await owner.book(trip, 3);
  const [phone, hotel] = [await open(owner, 'settings'), await open(server)];
  await phone.tap(/Partners and public link/);
  await phone.tap('Turn the link on');
  await phone.tap('Copy');

  await hotel.page.clock.install();
  await hotel.page.goto(await phone.clipboard());
  await expect(hotel.text('7 left')).toBeVisible();
  expect(await hotel.page.content()).not.toContain('Díaz');
  await owner.book(trip, 2);
  await hotel.page.clock.runFor(15_000);
  await expect(hotel.text('5 left')).toBeVisible();

  await phone.tap('Regenerate');
  await phone.agree('Regenerate');
  await expect(phone.id('public-link')).not.toHaveText(hotel.page.url());
  await hotel.page.reload();
  await expect(hotel.text('Calendar unavailable')).toBeVisible();
});

test('11. Free-plan limit', async ({ open, server }) => {
  const owner = await signUp(server.url, { subscribed: false });
  await owner.addBoat();
  const phone = await open(owner, 'fleet');
  await expect(phone.id('boat-card')).toHaveCount(1);
  await phone.tap('Add boat');
  await expect(phone.id('paywall')).toContainText('charges nothing');

  await phone.tap('Restore purchase');
  await expect(phone.id('toast', 'no current purchase')).toBeVisible();
  await phone.tap('Subscribe');
  await phone.fill({ Name: 'Second' });
  await phone.tap('Save');
  await expect(phone.id('boat-card')).toHaveCount(2);
});

test('12. Account deletion', async ({ open, owner }) => {
  const [phone, deck] = [
    await open(owner, 'settings'),
    await open(await owner.addStaff('deckhand')),
  ];
  await phone.tap('Delete account');
  await phone.fill({ 'Company name': 'Reef' });
  await phone.tap('Delete everything');
  await expect(phone.text('That is not the company’s name')).toBeVisible();
  await phone.fill({ 'Company name': 'Reef Runners' });
  await phone.tap('Delete everything');

  await expect(deck.button('Sign in')).toBeVisible();
  await phone.fill({ Email: owner.member.email, Password: PASSWORD });
  await phone.tap('Sign in');
  await expect(phone.text('Wrong email or password.')).toBeVisible();
});
