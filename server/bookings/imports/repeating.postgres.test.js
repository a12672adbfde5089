import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { expect, inject, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { importFile } from '#testing/imports.js';
import { createRandom } from '#testing/random.js';
import { testServer } from '#testing/server.js';

const DAYS = inject('soak') ? 150 : 10;
const TIMES = ['09:00', '14:00'];

test('over a seller’s changing files, the bookings are the rows that went in, and a repeat changes none', async () => {
  const owner = await signUp((await testServer()).url);
  const date = owner.day(1);
  const trips = await Promise.all(
    TIMES.map((time) => owner.addTrip({ date, time, boats: [5, 6, 4] })),
  );
  const random = createRandom(1);
  const newRow = () => {
    const guests = random.upTo(9);
    return {
      time: random.pick(TIMES),
      guests,
      children: random.upTo(guests) - 1,
      cancelled: random.chance(0.2),
    };
  };
  const rows = times(8, newRow);
  const expected = {};

  async function booked() {
    const parts = (await Promise.all(trips.map(owner.manifest))).flatMap(
      ({ departure, bookings }) =>
        bookings
          .filter(({ status }) => status === 'confirmed')
          .map((part) => ({ ...part, time: departure.time })),
    );
    return mapValues(groupBy(parts, 'reference'), (party) => ({
      time: [...new Set(party.map(({ time }) => time))].join(),
      guests: sumBy(party, 'partySize'),
      children: sumBy(party, 'children'),
      cancelled: false,
    }));
  }

  async function load() {
    const lines = rows.map((row, n) => [`R${n}`, `Guest ${n}`, date, ...Object.values(row)]);
    const file = ['Ref,Name,Date,Time,Guests,Children,Cancelled', ...lines].join('\n');
    const outcomesOf = async (options) =>
      (await importFile(owner, file, options)).rows.map(({ outcome }) => outcome);
    const previewed = await outcomesOf({ preview: true });
    expect(await outcomesOf()).toEqual(previewed);
    rows.forEach((row, n) => {
      if (previewed[n] !== 'problem') expected[`R${n}`] = row.cancelled ? undefined : row;
    });
    expect(await booked()).toEqual(expected);
    return previewed;
  }

  for (let day = 0; day < DAYS; day++) {
    times(3, () => (rows[random.upTo(rows.length) - 1] = newRow()));
    await load();
    expect((await load()).join()).not.toMatch(/new|\bchanged|cancelled/);
  }
});
