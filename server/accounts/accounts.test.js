import { expect, test } from 'vitest';
import { textMatcher } from '#domain/bookings/search.js';
import { isTimeZone } from '#domain/zones.js';
import { newEmail, PASSWORD, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { listen } from '#testing/sockets.js';

const { url, sql } = await testServer({ TRUST_PROXY: '1', SIGNUP: 'open' });
const joining = (code) => ({ code, name: 'Sam', email: newEmail(), password: PASSWORD });

test('emails ignore case, outer spaces and pasted marks, and have one account each', async () => {
  const owner = await signUp(url);
  const login = { email: `\u200e  ${owner.member.email.toUpperCase()}\u200b `, password: PASSWORD };
  expect((await owner.enter('login', login)).member).toEqual(owner.member);
  const again = { ...login, name: 'Twin', company: owner.company };
  expect(await owner.request('POST /auth/signup', again)).toMatchObject(
    refused(409, 'email_taken'),
  );
});

test('time zones are found by their present names, and each can be chosen', async () => {
  const zones = await (await fetch(`${url}/time-zones`)).json();
  expect(zones.filter(textMatcher('kolkata'))).toEqual(['Asia/Kolkata']);
  expect(zones.filter(textMatcher('Ho Chi Minh'))).toEqual(['Asia/Ho_Chi_Minh']);
  expect(zones.filter((zone) => !isTimeZone(zone))).toEqual([]);
});

test('neither passwords nor tokens are stored', async () => {
  const { token, member } = await signUp(url);
  const [stored] = await sql(
    'select * from members m join sessions on member_id = m.id where m.id = $1',
    [member.id],
  );
  expect(stored.passwordHash).toMatch(/^scrypt\$/);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${token}|${PASSWORD}`));
});

test('signing out ends that sign-in and its socket, and no other', async () => {
  const phone = await signUp(url);
  const tablet = await phone.enter('login', { email: phone.member.email, password: PASSWORD });
  const [gone, kept] = [await listen(phone), await listen(tablet)];
  await phone.call('POST /auth/logout');
  expect(await phone.request('GET /boats')).toMatchObject(refused(401, 'unauthenticated'));
  await expect.poll(() => gone.connected).toBe(false);
  await expect(listen(phone)).rejects.toThrow('unauthenticated');
  expect([kept.connected, await tablet.call('GET /boats')]).toEqual([true, []]);
});

test('use keeps a sign-in alive, and 90 days of disuse end it', async () => {
  const { member, request } = await signUp(url);
  const age = (days) =>
    sql(`update sessions set used_at = used_at - $2 * interval '1 day' where member_id = $1`, [
      member.id,
      days,
    ]);
  const statuses = [];
  for (const days of [89, 89, 91]) {
    await age(days);
    statuses.push((await request('GET /session')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('an invite ignores case and spaces, survives a failed join, and works once', async () => {
  const owner = await signUp(url);
  const { code, expiresAt } = await owner.call('POST /invite-codes', { role: 'deckhand' });
  expect(code).toMatch(/^[^01OIL]{6}$/);
  expect(Math.round((Date.parse(expiresAt) - Date.now()) / 864e5)).toBe(7);
  expect(
    (await owner.request('POST /auth/join', { ...joining(code), email: owner.member.email }))
      .status,
  ).toBe(409);

  const staff = await owner.enter(
    'join',
    joining(` ${code.slice(0, 3)} ${code.slice(3).toLowerCase()}`),
  );
  expect(staff.member).toMatchObject({ role: 'deckhand', companyId: owner.company.id });
  expect(await owner.request('POST /auth/join', joining(code))).toMatchObject(
    refused(400, 'invalid'),
  );
});

test('expired and revoked invites do not work', async () => {
  const owner = await signUp(url);
  const expired = await owner.call('POST /invite-codes', { role: 'captain' });
  const revoked = await owner.call('POST /invite-codes', { role: 'captain' });
  await sql('update invite_codes set expires_at = now() where id = $1', [expired.id]);
  await owner.call(`DELETE /invite-codes/${revoked.id}`);
  expect(await owner.call('GET /invite-codes')).toEqual([]);
  for (const { code } of [expired, revoked])
    expect((await owner.request('POST /auth/join', joining(code))).status).toBe(400);
});

test.each([
  ['login', 401, (owner) => ({ email: owner.member.email, password: 'a wrong guess' })],
  ['join', 400, () => joining('222222')],
])(
  'wrong guesses at %s are limited, also in parallel, without locking others out',
  async (way, wrong, guess) => {
    const owner = await signUp(url);
    const stranger = { 'X-Forwarded-For': '192.0.2.1' };
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => owner.request(`POST /auth/${way}`, guess(owner), stranger)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(wrong),
      429,
      429,
    ]);
    expect(
      (await owner.request('POST /auth/login', { email: owner.member.email, password: PASSWORD }))
        .status,
    ).toBe(200);
  },
);
