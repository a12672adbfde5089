import { expect, test } from 'vitest';
import { dueWarning, nextDueOn } from './dated-items.js';

const survey = { title: 'Survey', dueOn: '2027-01-31', repeatMonths: 1 };

test.each([
  ['2026-12-31', undefined],
  ['2027-01-01', 'Survey is due in 30 days'],
  ['2027-01-31', 'Survey is due today'],
  ['2027-02-01', 'Survey was due Sun 31 Jan 2027'],
])('on %s the warning is %s', (today, text) => {
  expect(dueWarning(survey, today)?.text).toBe(text);
});

test('done early runs on from the old date, and done late from the day', () => {
  expect(nextDueOn(survey, '2027-01-10')).toBe('2027-02-28');
  expect(nextDueOn(survey, '2027-03-10')).toBe('2027-04-10');
  expect(nextDueOn({ ...survey, repeatMonths: null }, '2027-01-10')).toBeNull();
});
