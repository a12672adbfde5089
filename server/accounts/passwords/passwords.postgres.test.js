import times from 'lodash/times.js';
import { afterAll, expect, test } from 'vitest';
import { PASSWORD, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { startSmtp } from '#testing/smtp.js';
import { issueResetCode } from './queries.js';

const smtp = await startSmtp();
afterAll(smtp.stop);
const { url, deps, sql } = await testServer({
  SMTP_URL: smtp.url,
  TRUST_PROXY: '1',
  SIGNUP: 'open',
});
const password = 'following seas';

test('changing the password ends a reset code', async () => {
  const owner = await signUp(url);
  const { email } = owner.member;
  const { code } = await issueResetCode(deps.db, email);
  await owner.call('PUT /me/password', { currentPassword: PASSWORD, password });
  expect(await owner.request('POST /auth/reset', { email, code, password })).toMatchObject(
    refused(400, 'invalid'),
  );
});

test('a finished reset lifts the sign-in lock, also on another device', async () => {
  const owner = await signUp(url);
  const { email } = owner.member;
  const signIn = () =>
    owner.request('POST /auth/login', { email, password }, { 'X-Forwarded-For': '192.0.2.7' });
  await Promise.all(times(10, signIn));
  expect((await signIn()).status).toBe(429);

  const { code } = await issueResetCode(deps.db, email);
  await owner.enter('reset', { email, code, password });
  expect((await signIn()).status).toBe(200);
});

test('the reset email waits for a mail server that is down', async () => {
  const owner = await signUp(url);
  const { email } = owner.member;
  await smtp.stop();
  await owner.call('POST /auth/reset-code', { email });
  await expect.poll(() => sql(`select from messages where result = 'failed'`)).toHaveLength(1);
  await smtp.start();
  await expect.poll(() => smtp.mailTo(email), { timeout: 30_000 }).toHaveLength(1);
  const [, code] = /code is (\w+)/.exec(smtp.mailTo(email)[0].text);
  expect((await owner.enter('reset', { email, code, password })).member.id).toBe(owner.member.id);
});

test('an Owner gives a code to their own crew, and to nobody else', async () => {
  const [owner, stranger] = [await signUp(url), await signUp(url)];
  const staff = await owner.addStaff('deckhand');
  const give = (giver, { id }) => giver.request(`POST /members/${id}/reset-code`);
  expect(await give(stranger, staff.member)).toMatchObject(refused(404, 'not_found'));
  expect(await give(staff, owner.member)).toMatchObject(refused(403, 'forbidden'));
  expect(await give(owner, owner.member)).toMatchObject(refused(403, 'forbidden'));
  expect(await give(owner, await owner.addCasual('captain'))).toMatchObject(
    refused(409, 'no_email'),
  );

  const { email, code } = (await give(owner, staff.member)).body;
  expect((await staff.enter('reset', { email, code, password })).member.id).toBe(staff.member.id);
  expect((await staff.request('GET /session')).status).toBe(401);
  expect((await staff.request('POST /auth/reset', { email, code, password })).status).toBe(400);
});

test('changing a password needs the old one, and ends the other sign-ins', async () => {
  const phone = await signUp(url);
  const { email } = phone.member;
  const tablet = await phone.enter('login', { email, password: PASSWORD });
  const change = (currentPassword) =>
    phone.request('PUT /me/password', { currentPassword, password: 'following seas' });
  expect(await change('wrong')).toMatchObject(refused(400, 'invalid'));
  await change(PASSWORD);
  expect([
    (await phone.request('GET /boats')).status,
    (await tablet.request('GET /boats')).status,
  ]).toEqual([200, 401]);
  expect(
    (await phone.request('POST /auth/login', { email, password: 'following seas' })).status,
  ).toBe(200);
});
