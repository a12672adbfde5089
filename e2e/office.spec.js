import { expect, test } from './support/fixtures.js';

const LAPTOP = { viewport: { width: 1280, height: 800 } };

test('at a laptop, the tabs are a rail and a booking takes the keyboard alone', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [10, 20] });
  const desk = await open(owner, '', LAPTOP);
  const { keyboard } = desk.page;
  const [today, settings] = await Promise.all(
    ['Today', 'Settings'].map((name) => desk.page.getByRole('tab', { name }).boundingBox()),
  );
  expect(settings.x).toBe(today.x);

  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 30; presses++) {
      if (await control.evaluate((node) => node === document.activeElement)) break;
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }

  for (const control of [desk.id('trip-card'), desk.button('Add booking')]) {
    await tabTo(control);
    await keyboard.press('Enter');
  }
  await expect(desk.field('Lead guest')).toBeFocused();
  await keyboard.type('Bo Lind');
  await tabTo(desk.field('Party size'));
  await keyboard.type('4');
  await tabTo(desk.page.getByRole('radio', { name: /Boat B/ }));
  await keyboard.press('Space');
  await tabTo(desk.field('Phone (optional)'));
  await keyboard.type('555 0100\n');

  await expect(desk.button('Text Bo Lind')).toBeVisible();
  await expect
    .poll(async () => (await owner.manifest(trip)).bookings)
    .toMatchObject([
      { guestName: 'Bo Lind', partySize: 4, guestPhone: '555 0100', boatId: trip.boats[1].boatId },
    ]);
});
