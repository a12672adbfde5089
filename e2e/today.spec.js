import { timesEvery } from '#domain/departures/timetable.js';
import { weekOf } from '#domain/time.js';
import { signUp, zoneWhereItIs } from '#testing/company.js';
import { addDaily } from '#testing/trip-changes.js';
import { expect, test } from './support/fixtures.js';

test('a skipper’s Today leads with now and next, and a trip opens on its guests', async ({
  open,
  server,
}) => {
  const owner = await signUp(server.url, { timeZone: zoneWhereItIs(13) });
  const { id: activityId } = await owner.addActivity({ durationMin: 30 });
  await addDaily(owner, 0, 0, { activityId, times: timesEvery(30, '09:00', '17:00') });
  const phone = await open(owner);

  await expect(phone.id('trip-card').first()).toContainText(/^1[34]:[03]0/);
  await expect(phone.text('No captain')).toBeHidden();
  await phone.id('trip-card').first().click();
  await expect(phone.page.getByRole('radio', { name: 'Manifest' })).toBeChecked();
  await phone.choose('Trip');
  await expect(phone.id('trip-boat')).not.toContainText(/No captain|Swap/);

  await phone.tap('Back');
  await phone.tap('Add departure');
  await phone.fill({ Time: '07:00' });
  await phone.choose(/Private trip/);
  await phone.tap('Save');
  await expect(phone.dialog).toContainText('Add 1 departure in the past?');
  await phone.agree('Add anyway');
  await expect(phone.id('figure-trips')).toContainText('18');
  expect((await owner.call('GET /departures'))[0]).toMatchObject({ time: '07:00', private: true });
});

test('a laptop shows a whole week, by the company’s clock and first day', async ({
  open,
  owner,
}) => {
  const company = await owner.call('PATCH /company', { clockHours: 12, weekStartsOn: 0 });
  const { from, to } = weekOf(owner.today, company);
  await addDaily(owner, 0, 0, {
    date: from,
    until: to,
    times: ['09:00', '12:00', '15:00', '18:00'],
  });
  const laptop = await open({ ...owner, company }, 'calendar', {
    viewport: { width: 1280, height: 800 },
  });

  await expect(laptop.id('trip-card')).toHaveCount(28);
  await expect(laptop.id(/^column-/).first()).toContainText(/^Sun.*9:00 am.*6:00 pm/);
  await expect(laptop.id('trip-card').last()).toBeInViewport({ ratio: 1 });
});
