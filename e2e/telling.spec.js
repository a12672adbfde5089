import { newEmail } from '#testing/company.js';
import { expect, loseSignal, test } from './support/fixtures.js';

test('a guest is told by a shared message and ticked with no signal, and the office sees it', async ({
  owner,
  open,
}) => {
  const trip = await owner.addTrip();
  const deckhand = await owner.addStaff('deckhand');
  await owner.book(trip, 2, { guestEmail: newEmail() });
  const { ticketCode } = await owner.book(trip, 3, {
    guestName: 'Bo Lind',
    guestPhone: '555 0199',
  });
  await owner.book(trip, 1, { guestName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff' });
  await owner.call(`POST /departures/${trip.id}/postpone`, {
    date: trip.date,
    time: '11:00',
    reason: 'weather',
  });
  const office = await open(owner, `guests-to-tell?departureId=${trip.id}`);
  await expect(office.text('2 of 3 parties still to tell')).toBeVisible();
  await expect(office.field('Told Ana Díaz')).toBeChecked();

  const phone = await open(deckhand);
  await expect(phone.text('2 parties to tell')).toBeVisible();
  await loseSignal(phone, trip);
  await phone.text('2 parties to tell').click();
  await phone.tap('Share with Bo Lind');
  await expect
    .poll(phone.clipboard)
    .toMatch(
      new RegExp(
        `09:00 is postponed because of the weather.*11:00.* ${owner.url}/t/${ticketCode}$`,
      ),
    );
  await expect(phone.text('Saved copy')).toBeVisible();
  const place = await phone.field('Told Bo Lind').boundingBox();
  await phone.choose('Told Bo Lind');
  await expect(phone.text('Told by Sam deckhand')).toBeVisible();
  expect(await phone.field('Told Bo Lind').boundingBox()).toEqual(place);

  await phone.context.setOffline(false);
  await expect(office.text('1 of 3 parties still to tell')).toBeVisible();
  await expect(office.id('guest-to-tell').first()).toContainText('Told by Sam deckhand');
});

test('a long notice unfolds, an opened one is no longer new, and a fault’s opens its boat', async ({
  owner,
  open,
}) => {
  const boat = await owner.addBoat();
  const deckhand = await owner.addStaff('deckhand');
  const report = (description) =>
    deckhand.call('POST /faults', { boatId: boat.id, description, canSail: true });
  await report('Horn');
  await report(['Ladder', 'Fender', 'Lamp', 'Wiper', 'Cleat', 'Hatch', 'Radio'].join('\n'));
  const phone = await open(owner, 'inbox');

  const long = phone.id('notice', 'Ladder');
  await expect(long).toContainText('New');
  await phone.tap('And 2 more');
  await expect(long).toContainText('Radio');
  await expect(long).not.toContainText('New');
  await phone.id('notice', 'Horn').click();
  await expect(phone.page).toHaveURL(new RegExp(boat.id));
  await expect
    .poll(() => owner.call('GET /notices'))
    .toMatchObject([{ read: true }, { read: true }]);
});

test('the Owner sends a test email from Settings', async ({ owner, open, smtp }) => {
  const phone = await open(owner, 'settings');
  await phone.text('Send a test email').click();
  await phone.tap('Send a test email');
  await expect(phone.text('The mail server took it')).toBeVisible();
  expect(smtp.mailTo(owner.member.email)).toMatchObject([{ subject: 'Test email' }]);
});
