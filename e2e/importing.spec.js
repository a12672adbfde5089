import { text } from 'node:stream/consumers';
import times from 'lodash/times.js';
import { workbook } from '#testing/imports.js';
import { expect, test } from './support/fixtures.js';

async function download(phone, button) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return text(await file.createReadStream());
}

async function upload(phone, file) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose a file'),
  ]);
  await chooser.setFiles(file);
}

test('400 bookings and their trips go in within ten taps, and come out again', async ({
  owner,
  open,
}) => {
  const boat = await owner.addBoat({ capacity: 60 });
  await owner.addActivity({ defaultBoatIds: [boat.id] });
  const rows = times(
    400,
    (n) => `R${n};${owner.day(1 + (n % 20))};9am;Snorkelling;Guest ${n};2;€90`,
  );
  const lines = [
    'Our list',
    'Ref;Date;Time;Tour;Name;Pax;Price',
    ...rows,
    `X;${owner.day(1)};9am;Snorkelling;Bo;4 or 5`,
  ];
  const phone = await open(owner);

  await phone.tab('Settings');
  await phone.text('Import bookings').click();
  await upload(phone, {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await phone.text('1 activity to match').click();
  await phone.choose('Reef snorkel');
  await phone.text('Add 20 missing trips').click();
  await expect(phone.id('figure-new')).toContainText('400');
  await expect(phone.id('import-row').first()).toContainText(/Line 403.*Pax “4 or 5”/);
  expect(await owner.call('GET /departures')).toEqual([]);
  await phone.tap('Import 400 rows');
  await expect(phone.text('400 rows imported')).toBeVisible();
  expect(await phone.taps()).toBeLessThanOrEqual(10);
  expect(await owner.call('GET /departures')).toMatchObject([{ time: '09:00', seatsBooked: 40 }]);
  expect(await download(phone, 'Save the problems as a file')).toMatch(
    /Ref,.*Problem\r\nX,.*4 or 5/,
  );

  await phone.tap('Done');
  await phone.text(/^Export$/).click();
  await phone.fill({ From: owner.day(1), To: owner.day(2) });
  expect((await download(phone, 'Export as CSV')).split('\r\n')).toHaveLength(1 + 40);
});

test('pasted cells are asked about where a column or a date is unclear, and a workbook about its sheets', async ({
  owner,
  open,
}) => {
  const trip = await owner.addTrip({ date: '2090-03-04' });
  const phone = await open(owner, 'import');
  await phone.fill({ 'Or paste cells': 'Date\tTime\tName\tHlö\n04/03/2090\t9:00\tBo Lind\t3' });
  await phone.tap('Preview pasted cells');
  await phone.tap('Match the columns');
  await phone.text('Hlö → Left out').click();
  await phone.choose('Party size');
  await phone.agree('Done');
  await phone.tap('Sat 4 Mar 2090');
  await phone.tap('Options');
  await phone.fill({ Source: 'Palm Hotel' });
  await phone.agree('Done');
  await phone.tap('Import 1 row');
  await expect(phone.text('1 row imported')).toBeVisible();
  expect((await owner.manifest(trip)).bookings).toMatchObject([
    { guestName: 'Bo Lind', partySize: 3, source: 'Palm Hotel' },
  ]);

  const sheetOf = (name) => [
    ['Date', 'Time', 'Name', 'Pax'],
    [trip.date, trip.time, name, 1],
  ];
  const buffer = await workbook({ Direct: sheetOf('Cy'), Agents: sheetOf('Di') });
  await phone.tap('Done');
  await phone.visit('import');
  await upload(phone, { name: 'season.xlsx', mimeType: 'application/octet-stream', buffer });
  await phone.tap('Import 1 row');
  await phone.tap('Import another sheet');
  await phone.tap('Sheet: Direct');
  await phone.choose('Agents');
  await expect(phone.id('import-row')).toContainText(/new\s*Di/);
});
