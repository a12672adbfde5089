import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { readSettings } from '#server/settings.js';
import { newEmail, PASSWORD, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { createClient } from '../../demo/client.js';

const company = { name: 'Reef Runners', timeZone: 'UTC', replyEmail: 'desk@example.com' };
const signUpFrom = (url, address) =>
  createClient(url).request(
    'POST /auth/signup',
    { name: 'Olive', email: newEmail(), password: PASSWORD, company },
    { 'X-Forwarded-For': address },
  );

const SMTP_URL = 'smtp://127.0.0.1:2525';

test.each([
  [{}, 'open'],
  [{ HOST: '0.0.0.0' }, 'open'],
  [{ SMTP_URL }, 'open'],
  [{ SMTP_URL, HOST: '::1', TRUST_PROXY: '0' }, 'open'],
  [{ SMTP_URL, HOST: '0.0.0.0' }, 'first'],
  [{ TRUST_PROXY: '1' }, 'first'],
  [{ PUBLIC_URL: 'https://tours.example.com' }, 'first'],
  [{ PUBLIC_URL: 'https://tours.example.com', SIGNUP: 'open' }, 'open'],
  [{ SIGNUP: 'first' }, 'first'],
])('with %j, sign-up is %s', (environment, expected) => {
  expect(readSettings(environment).SIGNUP).toBe(expected);
});

test('"first" admits one company, even of several at once, and its crew still join', async () => {
  const { url } = await testServer({ SIGNUP: 'first' });
  const visitor = createClient(url);
  expect((await visitor.call('GET /server')).signupOpen).toBe(true);
  const replies = await Promise.all(times(4, () => signUpFrom(url, '192.0.2.1')));
  const [first, ...others] = replies.sort((a, b) => a.status - b.status);
  expect(others).toMatchObject(times(3, () => refused(403, 'signup_closed')));
  expect((await visitor.call('GET /server')).signupOpen).toBe(false);

  const owner = createClient(url, first.body.token);
  const { code } = await owner.call('POST /invite-codes', { role: 'deckhand' });
  const staff = await visitor.enter('join', {
    code,
    name: 'Sam',
    email: newEmail(),
    password: PASSWORD,
  });
  expect(staff.company.id).toBe(first.body.company.id);
});

const open = await testServer({ TRUST_PROXY: '1', SIGNUP: 'open' });

test('a company’s flood waits its turn, and leaves the database to the others', async () => {
  const [flooder, neighbour] = [await signUp(open.url), await signUp(open.url)];
  const trip = await neighbour.addTrip();
  const { db, limits } = open.deps;
  let finished = 0;
  let flooding = true;
  const slowWrite = () => flooding && db.run('select pg_sleep(0.05)').then(() => finished++);
  const flood = times(2000, () => limits.share(flooder.company.id, 'locked', slowWrite));
  const flooderWrite = flooder.addBoat().then(() => flooding);

  await neighbour.book(trip);
  flooding = false;
  expect(finished).toBeLessThan(1000);
  expect(await flooderWrite).toBe(false);
  await Promise.all(flood);
});

test('a published, open server takes 5 sign-ups a day from an address, and 50 in all', async () => {
  const replies = await Promise.all(times(6, () => signUpFrom(open.url, '192.0.2.1')));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 429]);
  await open.sql(`update guesses set points = 49 where key = 'signups:server'`);
  expect((await signUpFrom(open.url, '192.0.2.2')).status).toBe(201);
  expect(await signUpFrom(open.url, '192.0.2.3')).toMatchObject(
    refused(429, 'rate_limited', { message: 'Too many tries. Try again in 24 hours.' }),
  );
});
