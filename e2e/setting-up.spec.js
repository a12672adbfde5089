import { newEmail, PASSWORD, signUp } from '#testing/company.js';
import { expect, loseSignal, manifestOf, test, typeBooking } from './support/fixtures.js';

test('a new Owner is led from a boat to a repeating departure', async ({ open, owner }) => {
  const phone = await open(owner);
  await phone.tap('Start with a boat');
  await phone.tap('Save');
  await expect(phone.text('Enter the boat’s name')).toBeVisible();
  await phone.fill({ Name: 'Sea Breeze', Capacity: 24 });
  await phone.tap('Back');
  await phone.agree('Keep editing');
  await phone.tap('Save');

  await phone.tap('Add an activity');
  await phone.fill({ Name: 'Reef snorkel', 'Meeting point': 'Main jetty' });
  await phone.choose(/Sea Breeze/);
  await phone.tap('Save');

  await phone.tap('Add a departure');
  await phone.choose(/Repeat/);
  await phone.tap('Save 5 departures');
  await expect(phone.id('trip-card')).toContainText(/09:00–11:00.*Reef snorkel.*Sea Breeze0\/24/);
  expect(await owner.call(`GET /departures?from=${owner.today}&to=${owner.day(40)}`)).toHaveLength(
    5,
  );

  await phone.tap('Add departure');
  await phone.fill({ Time: '10:00' });
  await expect(phone.text('On Reef snorkel, 09:00–11:00')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.text('Sea Breeze is already on Reef snorkel')).toBeVisible();
  await phone.fill({ Time: '11:00' });
  await phone.tap('Save');
  await phone.tab('Calendar');
  await phone.choose('Week');
  await expect(phone.id('trip-card')).toHaveCount(2);
  await phone.tap('Next week');
  await expect(phone.id('trip-card')).toHaveCount(1);
});

test('an activity is edited and retired, and its departure stays', async ({ open, owner }) => {
  await owner.addTrip();
  const phone = await open(owner, 'fleet?section=activities');
  await phone.tap(/Reef snorkel/);
  await phone.fill({ Name: 'Old tour' });
  await phone.choose(/Retired/);
  await phone.tap('Save');
  await expect(phone.button(/Retired.*Old tour/)).toBeVisible();
  await phone.tab('Today');
  await expect(phone.id('trip-card')).toContainText('Reef snorkel');
});

test('sign-in asks for a retry while the server is out of reach', async ({
  open,
  server,
  owner,
}) => {
  const phone = await open(server);
  await phone.context.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await phone.fill({ Email: ` ${owner.member.email.toUpperCase()} `, Password: PASSWORD });
  await phone.tap('Sign in');
  await expect(phone.text('Check your connection and try again')).toBeVisible();
  await phone.tap('Sign in');
  await expect(phone.text('No departures today')).toBeVisible();
});

test('a password is reset by an emailed code, and changed', async ({
  open,
  server,
  owner,
  smtp,
}) => {
  const { email } = owner.member;
  const phone = await open(server);
  await phone.fill({ Email: email });
  await phone.tap('Forgot password');
  await phone.tap('Send me a code');
  await expect.poll(() => smtp.mailTo(email)).toHaveLength(1);
  const [, code] = /code is (\w+)/.exec(smtp.mailTo(email)[0].text);
  await phone.fill({ 'Reset code': code.toLowerCase(), 'New password': 'second password' });
  await phone.tap('Set password');

  await phone.tab('Settings');
  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'second password', 'New password': 'third password' });
  await phone.tap('Save');
  await expect(phone.id('toast', 'Password changed')).toBeVisible();
  expect((await owner.enter('login', { email, password: 'third password' })).token).toBeTruthy();
});

test('a change of time zone says what it does to coming trips', async ({ open, owner }) => {
  const trip = await owner.addTrip({ date: owner.day(3) });
  const phone = await open(owner, 'settings');
  await phone.tap(/Company details/);
  await phone.fill({ 'Search for another city': 'new york' });
  await phone.choose('America/New York');
  await phone.tap('Save');
  await expect(phone.dialog).toContainText('keep their dates and clock times');
  await phone.agree('Change it');
  await expect(phone.button(/Company details America\/New_York/)).toBeVisible();
  expect(await owner.reload(trip)).toMatchObject({ date: trip.date, time: '09:00' });
});

test('reminders say how many they reach, skip a repeat and list whom to call', async ({
  open,
  owner,
  smtp,
}) => {
  const trip = await owner.addTrip();
  const { guestEmail } = await owner.book(trip, 2, { guestEmail: newEmail() });
  await owner.book(trip, 1, { guestName: 'No Mail', guestPhone: '555 0100' });
  const phone = await open(owner, `departures/${trip.id}?tab=trip`);
  await expect(phone.text('No live forecast')).toBeVisible();
  await phone.tap('Send reminders');
  await expect(phone.dialog).toContainText('Send 1 reminder?');
  await phone.agree('Send');
  await expect(phone.id('guest-to-tell', 'No Mail')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Message log');
  await expect(phone.id('message', 'Reminder').filter({ hasText: 'Ana Díaz' })).toContainText(
    'sent',
  );
  await phone.tap('Back');
  await phone.tap('Send reminders');
  await expect(phone.id('toast', '1 skipped')).toBeVisible();
  await expect(phone.id('guest-to-tell', 'No Mail')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Cancel departure');
  await phone.agree('Cancel departure');
  await expect(phone.id('guest-to-tell', 'No Mail')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Message log');
  await expect(phone.id('message', 'Cancellation').filter({ hasText: 'Ana Díaz' })).toContainText(
    'sent',
  );
  expect(smtp.mailTo(guestEmail)).toHaveLength(3);
});

test('a queued booking past the free plan is kept until the Owner subscribes', async ({
  open,
  server,
}) => {
  const owner = await signUp(server.url, { subscribed: false });
  const trip = await owner.addTrip({ boats: [30] });
  for (let n = 0; n < 20; n++) await owner.book(trip, 1);
  const deck = await open(await owner.addStaff('deckhand'), manifestOf(trip));
  await loseSignal(deck, trip);
  await typeBooking(deck, 'One Too Many', 2);
  await deck.tap('Save');
  await expect(deck.id('connection-notice')).toContainText('1 change waiting');
  await deck.context.setOffline(false);
  await deck.tap(/Not saved — plan limit/);
  await expect(deck.id('waiting-write')).toContainText(/One Too Many.*Ask the Owner/);

  await owner.call('PUT /entitlement', { active: true });
  await deck.tap('Try again');
  await expect(deck.text('Nothing is waiting')).toBeVisible();
  expect((await owner.reload(trip)).seatsBooked).toBe(22);
});

test('subscribing goes on with what was blocked, and a second phone restores the purchase', async ({
  open,
  server,
}) => {
  const owner = await signUp(server.url, { subscribed: false });
  await owner.addBoat();
  const phone = await open(owner, 'fleet');
  await phone.tap('Add boat');
  await phone.tap('Restore purchase');
  await expect(phone.id('toast', 'no current purchase')).toBeVisible();
  await phone.tap('Subscribe');
  await expect(phone.field('Capacity')).toBeVisible();

  const tablet = await open(owner, 'settings');
  await tablet.tap(/Subscription/);
  await tablet.tap('Restore purchase');
  await expect(tablet.id('toast', 'The full plan is on')).toBeVisible();
});

test('a deckhand joins by an invite’s link, and gets back in with a code from the Owner', async ({
  open,
  server,
  owner,
}) => {
  const { code } = await owner.call('POST /invite-codes', { role: 'deckhand' });
  const Email = newEmail();
  const deck = await open(server, `join?code=${code}`);
  await deck.fill({ 'Your name': 'Dee Deckhand', Email, Password: PASSWORD });
  await deck.tap('Join');
  await deck.tab('Settings');
  await deck.tap('Sign out');
  await deck.agree('Sign out');

  const office = await open(owner, 'fleet?section=crew');
  await office.tap(/Dee Deckhand/);
  await office.tap('Give a password reset code');
  await deck.fill({ Email });
  await deck.tap('Forgot password');
  const given = await office.id('reset-code').innerText();
  await deck.fill({ 'Reset code': given, 'New password': 'second password' });
  await deck.tap('Set password');
  await expect(deck.text('No departures today')).toBeVisible();
});
