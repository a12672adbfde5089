import { expect, test } from 'vitest';
import { readDate, readTime } from './dates.js';

test.each([
  ...['2031-03-04', '2031/3/4', '20310304', '2031年3月4日', '٢٠٣١-٠٣-٠٤', '47911'],
  ...['2031-03-04 00:00:00', '2031-03-04T00:00:00Z', '4 Mar 2031', '04-Mar-2031', '04-Mar-31'],
  ...['04MAR2031', 'Mar 4, 2031', 'March 4 2031', 'Mar. 4, 2031', 'Tuesday, March 4th, 2031'],
  ...['Tue 4 Mar 2031', '4th of March 2031', '4. März 2031', '4 de marzo de 2031', '4 mars 2031'],
  ...['2031-Mar-04', 'Tue 4 Mar 31'],
])('%s is 4 March 2031', (cell) => {
  expect(readDate(cell)).toEqual({ dmy: '2031-03-04', mdy: '2031-03-04', time: null });
});

test.each([
  ['04/03/2031', '2031-03-04', '2031-04-03'],
  ['Tue 4.3.31', '2031-03-04', '2031-04-03'],
  ['14-03-2031', '2031-03-14', null],
  ['3/14/31', null, '2031-03-14'],
])('%s is read both ways round', (cell, dmy, mdy) => {
  expect(readDate(cell)).toEqual({ dmy, mdy, time: null });
});

test.each([
  '2031-03-14 17:30',
  '2031-03-14T17:30:00',
  '14.03.2031 17.30',
  '3/14/2031 5:30:00 PM',
  '5:30 pm, 14/03/2031',
  'Mar 14, 2031 @ 5:30pm',
  '17:30 on 14 March 2031',
  '47921.729166',
])('%s has its time too', (cell) => {
  const { dmy, mdy, time } = readDate(cell);
  expect([dmy ?? mdy, time]).toEqual(['2031-03-14', '17:30']);
});

test.each(['', '14 March', '14/3', 'March 2031', 'tomorrow', '30/02/2031', '2031-02-30', '17:30'])(
  '“%s” is no date',
  (cell) => expect(readDate(cell)).toBeNull(),
);

test.each([
  [
    '09:00',
    ['9:00', '09:00:00', '9am', '9 A.M.', '9.00', '9h', '9 Uhr', '0900', '900', '9', '0.375'],
  ],
  ['09:00', ['TG1~09:00', '09:00 - 11:00', '9-11am', '9:00–1:00 pm', '1899-12-30 09:00:00']],
  [
    '17:30',
    [
      '5:30 pm',
      '5.30PM',
      '17h30',
      '17.3',
      '1730',
      '5:30 - 7:30 pm',
      '17:30 pm',
      '１７：３０',
      '午後5:30',
    ],
  ],
  ['12:00', ['12 pm', 'noon', '12:00']],
  ['00:15', ['12:15 am']],
  [null, ['morning', '25:00', '9:75', '17.5', 'TG1', '9:00 or 14:00']],
])('%s is read from %j', (time, cells) => {
  expect(cells.map(readTime)).toEqual(cells.map(() => time));
});
