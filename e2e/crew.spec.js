import { addDays, weekOf } from '#domain/time.js';
import { boatPath, newEmail, PASSWORD } from '#testing/company.js';
import { readQrCode } from '#testing/qr-codes.js';
import { expect, loseSignal, test } from './support/fixtures.js';

async function tapDay(phone, date) {
  await expect(phone.button('Next month')).toBeVisible();
  if (await phone.id(`day-${date}`).isHidden()) await phone.tap('Next month');
  await phone.id(`day-${date}`).click();
}

test('nine crew fill 42 departures, and a sick captain is replaced', async ({ open, owner }) => {
  const captain = await owner.addStaff('captain', 'Abe Captain');
  for (const name of ['Bea', 'Cal', 'Dov']) await owner.addCasual('captain', name);
  for (const name of ['Eli', 'Fay', 'Gus', 'Hal', 'Ida']) await owner.addCasual('deckhand', name);
  const { id: activityId } = await owner.addActivity();
  const { from, to } = weekOf(owner.day(14), owner.company);
  for (const name of ['Albatross', 'Bonito', 'Cormorant']) {
    const { id } = await owner.addBoat({ name, minCrew: 2 });
    for (const time of ['09:00', '14:00']) {
      const weekdays = [0, 1, 2, 3, 4, 5, 6];
      await owner.call('POST /departure-series', {
        activityId,
        boatIds: [id],
        time,
        date: from,
        until: to,
        weekdays,
      });
    }
  }

  const office = await open(owner, 'fleet?section=rota');
  await office.tap('Next week');
  await office.tap('Next week');
  await expect(office.id('rota-summary')).toContainText('42 crews with a gap');
  await office.tap('Fill the gaps this week');
  await office.tap('Apply 84 assignments');
  await expect(office.id('rota-summary')).toHaveText('No gaps or conflicts this week.');

  // The captain's app was closed meanwhile.
  const deck = await open(captain);
  await expect(deck.id('toast')).toHaveText([/^You have \d+ new trips/]);
  const { length } = await captain.call(`GET /members/${captain.member.id}/trips`);
  await expect(deck.id('my-trips')).toContainText(`${length - 2} more`);
  await deck.page.reload();
  await deck.tap('Inbox, 1 unread');
  await deck.tap('Mark all as read');
  await expect(deck.id('notice')).toHaveCount(1);
  await expect(deck.id('toast'), 'a notice is shown once').toHaveCount(0);

  await deck.visit('settings');
  await deck.tap('My availability');
  await tapDay(deck, from);
  await deck.fill({ 'Note (optional)': 'Flu' });
  await deck.tap('Mark 1 day unavailable');
  await expect(deck.dialog).toContainText('Rostered on 2 trips');
  await deck.agree('Mark anyway');

  await expect(office.id('toast', 'Abe Captain is unavailable but rostered')).toBeVisible();
  await office.tap(/2 boats to crew/);
  for (const left of [1, 0]) {
    await office.id('duty', '(Flu)').first().click();
    await office.choose(/Free · captain/, office.id('captains'));
    await office.tap('Save');
    await expect(office.id('to-crew')).toBeVisible();
    await expect(office.id('duty')).toHaveCount(left);
  }
  await expect(deck.id('toast', 'You are off a trip').first()).toBeVisible();
});

test('notices that waited together each get a toast', async ({ open, owner }) => {
  const trip = await owner.addTrip();
  const captain = await owner.addStaff('captain');
  await owner.call(`PUT ${boatPath(trip)}/crew`, { captainId: captain.member.id, deckhandIds: [] });
  await owner.call(`PATCH /departures/${trip.id}`, { time: '10:00' });
  await expect((await open(captain)).id('toast')).toHaveCount(2);
});

test('staff mark a range, part of a day and a weekly day off with no signal', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  const deckhand = await owner.addStaff('deckhand');
  const deck = await open(deckhand, 'settings');
  await loseSignal(deck, trip);
  await deck.tap('My availability');
  await deck.choose('A range');
  await tapDay(deck, owner.day(2));
  await tapDay(deck, owner.day(4));
  await deck.choose('Only part of the day');
  await deck.tap('Mark 3 days unavailable');
  await expect(deck.id(`day-${owner.day(4)}`)).toContainText('part');
  await deck.choose('Mon');

  await deck.context.setOffline(false);
  await expect
    .poll(async () => (await deckhand.call('GET /session')).member.weeklyDaysOff)
    .toEqual([1]);
  expect(await owner.call(`GET /members/${deckhand.member.id}/unavailability`)).toMatchObject(
    [2, 3, 4].map((days) => ({ date: addDays(owner.today, days), fromTime: '08:00' })),
  );
});

test('casual crew become the usual crew, claim their record, and are removed', async ({
  open,
  owner,
  server,
}) => {
  const boat = await owner.addBoat();
  const office = await open(owner, 'fleet?section=crew');
  await office.tap('Add casual crew');
  await office.fill({ Name: 'Ben' });
  await office.choose('Captain');
  await office.tap('Save');
  await office.tap(/no login.*Ben/);
  await office.tap('Invite them to claim this record');
  await office.tap('Share');
  await expect(office.id('toast', 'Copied')).toBeVisible();
  const link = await readQrCode(
    await office.page.getByRole('img', { name: /QR code/ }).screenshot(),
  );
  expect(await office.clipboard()).toContain(link);
  const invitation = link.replace(`${server.url}/app/`, '');

  await office.visit(`boats/${boat.id}`);
  await office.tap(/Set the usual crew/);
  await office.choose('Ben', office.id('captains'));
  await office.tap('Save');
  await expect(office.text('Coming trips')).toBeVisible();
  await owner.addTrip({ boats: [boat] });

  const deck = await open(server, invitation);
  await deck.fill({ 'Your name': 'Ben Okafor', Email: newEmail(), Password: PASSWORD });
  await deck.tap('Join');
  await expect(deck.id('my-trips')).toContainText(/Ben Okafor \(captain\).*Main jetty/);
  await deck.tab('Settings');
  await deck.tap('Ask to delete my account');
  await deck.agree('Send the request');
  await expect(office.id('toast', 'asks for their account to be deleted')).toBeVisible();

  await office.go('fleet?section=crew');
  await office.tap(/Ben Okafor/);
  await expect(office.button(/reset code/i)).toBeVisible();
  await office.tap('Remove from the crew');
  await office.agree('Remove from the crew');
  await expect(deck.id('ended-session')).toBeVisible();
});
