import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyPatch, makePatch, summarize } from './patches.js';

function send(before, after) {
  const [copy, text] = [before, after].map((value) => JSON.stringify(value));
  const sums = summarize(copy);
  const patch = JSON.stringify(makePatch(text, sums));
  const result = applyPatch(copy, sums, JSON.parse(patch));
  return { text, result, cost: sums.length + patch.length };
}

const record = fc.record({
  id: fc.uuid(),
  notes: fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('{"id":"')),
  checkins: fc.array(fc.record({ id: fc.uuid() }), { maxLength: 2 }),
});

test('a patch gives the new text after records are added, changed and removed', () => {
  const fate = fc.constantFrom('kept', 'kept', 'kept', 'added', 'changed', 'removed');
  const check = (rows) => {
    const before = rows.filter(([, what]) => what !== 'added').map(([row]) => row);
    const after = rows
      .filter(([, what]) => what !== 'removed')
      .map(([row, what]) => (what === 'changed' ? { ...row, notes: 'Changed' } : row));
    const { text, result } = send({ bookings: before }, { bookings: after });
    expect(result).toBe(text);
  };
  fc.assert(fc.property(fc.array(fc.tuple(record, fate), { maxLength: 40 }), check), { seed: 1 });
});

test('records that only change places give no result, and never a wrong one', () => {
  const rows = fc.sample(record, { seed: 2, numRuns: 30 });
  const swapped = rows.with(10, rows[20]).with(20, rows[10]);
  expect(send(rows, swapped).result).toBeUndefined();
});

test.each([20, 200, 6000])('one more record among %i costs under 1.5 kB', (count) => {
  const rows = fc.sample(record, { seed: 3, numRuns: count }).with(9, { id: 'new' });
  const { text, result, cost } = send(rows.toSpliced(9, 1), rows);
  expect(result).toBe(text);
  expect(cost).toBeLessThan(1500);
});
