import { expect, test } from 'vitest';
import { email } from './fields.js';

test.each([
  'a.b+tour@example.com',
  "o'neil@mail-host.example.org",
  'jörg@bücher.example',
  'a-@x.co',
])('%s is an email address', (typed) =>
  expect(email.parse(` ${typed.toUpperCase()} `)).toBe(typed),
);

test.each([
  'x..y@example.com',
  '.x@example.com',
  'x.@example.com',
  'x@example..com',
  'x@-example.com',
  'x@example-.com',
  'x@example',
  'x@a.com, y@b.com',
])('%s is not', (typed) => expect(email.safeParse(typed).success).toBe(false));
