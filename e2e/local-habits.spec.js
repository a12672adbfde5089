import { formatWhen } from '#domain/time.js';
import { expect, test } from './support/fixtures.js';

test('the phone’s habits are offered at sign-up, and screens follow the company’s', async ({
  open,
  owner,
  server,
}) => {
  const newcomer = await open(server, 'sign-up', { locale: 'en-US' });
  for (const name of [/^12-hour/, 'Sun'])
    await expect(newcomer.page.getByRole('radio', { name })).toBeChecked();

  await owner.addTrip({ time: '17:30' });
  const phone = await open(owner, 'settings');
  await phone.tap(/^Company details/);
  await phone.choose(/^12-hour/);
  await phone.choose('Sun');
  await phone.tap('Save');
  await phone.tab('Today');
  await expect(phone.id('trip-card')).toContainText('5:30 pm–7:30 pm');
  await phone.visit('fleet?section=rota');
  await expect(phone.id('person-week')).toContainText(/Sun.Mon.Tue/);
});

test('a phone that knows no zone by name shows the company’s time', async ({ open, owner }) => {
  const { id: boatId } = await owner.addBoat();
  const from = { date: owner.day(1), time: '08:00' };
  await owner.call('POST /downtimes', { boatId, reason: 'Service', from });
  const phone = await open(owner);
  await phone.page.addInitScript(() => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(Format, [locale, options]) {
        if (options?.timeZone) throw new RangeError('Unknown time zone');
        return new Format(locale, options);
      },
    });
  });
  await phone.go(`boats/${boatId}`);
  await expect(phone.text(`from ${formatWhen(from, owner.company)}`)).toBeVisible();
});
