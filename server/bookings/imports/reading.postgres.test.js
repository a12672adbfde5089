import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { workbook } from '#testing/imports.js';
import { readFile } from './reading.js';

const read = async (file, options) =>
  readFile(Buffer.from(await file), { formats: {}, ...options });
const lines = (...rows) => rows.join('\n');
const summary = ({ date, time, activity, party }) =>
  `${date} ${time} ${activity.toLowerCase()} ${party.guestName} ${party.partySize}`;
const at = (moment) => new Date(`${moment}Z`);

const CLEAN = lines(
  'Date,Time,Activity,Name,Guests',
  '2032-05-06,08:15,Whale watch,Zoë Álvarez,2',
  '2032-05-19,16:45,Bay loop,王 Fang,5',
);

const SHAPES = {
  clean: CLEAN,
  'with a byte order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`,
  'pasted from a spreadsheet': CLEAN.replaceAll(',', '\t'),
  'with Excel’s hint at its separator': `sep=;\n${CLEAN.replaceAll(',', ';')}`,
  'with titles, gaps, a repeated header and totals': lines(
    'May, at the desk, by hand, for now',
    'Printed;1.5.2032',
    ';;;;;;',
    ';DAY ;Start;Trip;Customer;No. of people;Amount',
    ';6.5.2032;8.15;whale watch ;Zoë Álvarez;2,0;€ 90',
    ';;;;;;',
    ';DAY ;Start;Trip;Customer;No. of people;Amount',
    ';19.5.2032;4:45 pm;BAY LOOP;王 Fang;5 pax;€ 200',
    ';Total;;;;7;€ 290',
  ),
  'with a header of two rows': lines(
    'Trip,,,Guest,,Party,,Price,',
    'Date,Time,Name,First name,Last name,Adults,Children,Adults,Children',
    '5/6/2032,8:15 AM,Whale watch,Zoë,Álvarez,2,,90,0',
    '5/19/2032,4:45 PM,Bay loop,王,Fang,3,2,150,50',
  ),
  'with the time in a code, beside other dates and times': lines(
    'Booking date,Travel date,Pickup time,Product name,Agent name,Option code,Lead traveller,Passengers',
    '"Jan 2, 2032","May 6, 2032",07:30,Whale watch,Desk,W~08:15,Zoë Álvarez,2 adults',
    '"Jan 3, 2032","May 19, 2032",16:00,Bay loop,Desk,B~16:45,王 Fang,"3 Adults, 2 Children"',
  ),
  'with the time in the activity': lines(
    'tour_date,tourName,customer_name,party_size',
    '2032-05-06,Whale watch 8:15am,Zoë Álvarez,2',
    '2032-05-19,Bay loop 16:45,王 Fang,5',
  ),
  'as the second sheet of a workbook': workbook({
    Summary: [
      ['Activity', 'Guests', 'Date'],
      ['Whale watch', 2, at('2032-05-06T00:00')],
    ],
    List: [
      [
        'Date',
        'Product',
        'Given name',
        'Surname',
        'Adult (18+)',
        'Senior',
        'Child 4-12',
        'Adult price',
      ],
      [at('2032-05-06T08:15'), 'Whale watch', 'Zoë', 'Álvarez', 1, 1, 0, 45],
      [at('2032-05-19T16:45'), 'Bay loop', '王', 'Fang', 3, null, 2, 50],
    ],
  }),
  'as a workbook with a column of times': workbook({
    Sheet1: [
      ['Date', 'Time', 'Activity', 'Name', 'Guests'],
      [at('2032-05-06T00:00'), at('1899-12-30T08:15'), 'Whale watch', 'Zoë Álvarez', 2],
      [at('2032-05-19T00:00'), at('1899-12-30T16:45'), 'Bay loop', '王 Fang', 5],
    ],
  }),
};

test.each(Object.keys(SHAPES))('a file %s gives the same bookings', async (shape) => {
  const { entries } = await read(SHAPES[shape]);
  expect(entries.filter(({ outcome }) => outcome === 'problem')).toEqual([]);
  expect(entries.filter(({ outcome }) => !outcome).map(summary)).toEqual([
    '2032-05-06 08:15 whale watch Zoë Álvarez 2',
    '2032-05-19 16:45 bay loop 王 Fang 5',
  ]);
});

test.each([
  ['2032-05-19,9:00,Bo,4 or 5,,,,', 'Pax “4 or 5”'],
  ['2032-05-19,9:00,Bo,,,,,', 'Pax is empty'],
  ['2032-05-19,9:00,Bo,2,3,,,', 'count 3 people'],
  ['2032-05-19,9:00,,2,,,,', 'Name is empty'],
  ['19 May,9:00,Bo,2,,,,', 'Date “19 May”'],
  [',9:00,Bo,2,,,,', 'Date is empty'],
  ['2032-05-19,early,Bo,2,,,,', 'Time “early”'],
  ['2032-05-19,9:00,Bo,2,,bo at home,,', 'Email “bo at home”'],
  ['2032-05-19,9:00,Bo,2,,,4.47701E+11,', 'has rounded it'],
  ['2032-05-19,9:00,Bo,2,,,,Waiting list', 'booked or cancelled'],
  ['2032-05-19,9:00,Lind, Bo,2,,,,Booked', 'more cells'],
])('the row %s is a problem: %s', async (row, cause) => {
  const { entries } = await read(
    lines('List', '', 'Date,Time,Name,Pax,Kids,Email,Tel,Status', row),
  );
  expect(entries).toMatchObject([
    { line: 4, outcome: 'problem', message: expect.stringContaining(cause) },
  ]);
});

test('a phone loses the apostrophe that kept it as text, and "n/a" is no email', async () => {
  const { entries } = await read(
    lines('Date,Name,Pax,Contact,Email', "2032-05-19,Bo,2,'0770 1234,n/a"),
  );
  expect(entries[0].party).toMatchObject({ guestPhone: '0770 1234', guestEmail: null });
});

test('pasted cells keep their quotation marks, and children’s ages are no count', async () => {
  const { entries } = await read(
    lines(
      'Date\tName\tAdults\tChildren 4-12 yrs\tChild ages\tEmail',
      '2032-05-19\t"Big" Al\t2\t1\t7\tAl <al@example.com>',
    ),
  );
  expect(entries[0].party).toEqual({
    guestName: '"Big" Al',
    partySize: 3,
    children: 1,
    guestEmail: 'al@example.com',
  });
});

test('a column of statuses is known by its cells, under any header', async () => {
  const { entries } = await read(
    lines('Date,Name,Pax,Stage', '2032-05-19,Bo,2,Confirmed', '2032-05-19,Cy,2,CANCELED'),
  );
  expect(entries).toMatchObject([{ status: 'confirmed' }, { status: 'cancelled' }]);
});

test('dates that could be either way round are asked about, also where others disagree', async () => {
  const file = (...dates) => lines('Date,Name,Pax', ...dates.map((date) => `${date},Bo,2`));
  for (const unclear of [file('06/05/2032'), file('06/05/2032', '19/05/2032', '05/19/2032')])
    await expect(read(unclear)).rejects.toThrow(/day or the month.*“06\/05\/2032” on line 2/);
  expect((await read(file('05/05/2032'))).entries).toMatchObject([{ date: '2032-05-05' }]);
  expect(
    (await read(file('06/05/2032', '19/05/2032'), { dateOrder: 'mdy' })).entries,
  ).toMatchObject([{ date: '2032-06-05' }, { outcome: 'problem' }]);
});

test.each([
  ['in Latin-1', Buffer.from(CLEAN, 'latin1'), 400, 'CSV UTF-8'],
  ['in UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 400, 'CSV UTF-8'],
  ['with nothing in it', '\n \n', 400, 'empty'],
  ['with an open quotation', CLEAN.replace('Zoë', '"Zoë'), 400, 'Line 2'],
  ['with no party size', CLEAN.replace('Guests', 'Total'), 400, 'party size'],
  ['that is a zip but no workbook', zipSync({ 'a.txt': new Uint8Array(1) }), 400, 'cannot be read'],
  ['of too many rows', CLEAN + '\n2032-05-06,,,Bo,1'.repeat(19_999), 413, '20,000 rows'],
])('a file %s is refused with the cause', async (_, file, status, cause) => {
  await expect(read(file)).rejects.toMatchObject({
    status,
    message: expect.stringContaining(cause),
  });
});

test('a workbook that would unpack to too much is refused unread', async () => {
  const zip = Buffer.from(zipSync({ 'xl/sheet.xml': new Uint8Array(1000) }, { level: 0 }));
  const UNPACKED_SIZE_OFFSET = 24;
  zip.writeUInt32LE(2 ** 30, zip.indexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);
  await expect(read(zip)).rejects.toMatchObject({ status: 413 });
});
