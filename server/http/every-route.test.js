import { describe, expect, test } from 'vitest';
import { PASSWORD, refused, signUp } from '#testing/company.js';
import { createFullCompany, rowsOf } from '#testing/full-company.js';
import { callOf, sampleRequest, send } from '#testing/sample-requests.js';
import { testServer } from '#testing/server.js';
import { listen } from '#testing/sockets.js';
import { createClient } from '../../demo/client.js';
import { routes } from '#server/areas.js';

const server = await testServer();
const { url, deps } = server;
const victim = await createFullCompany(server, 'victim.example');
const own = await createFullCompany(server, 'own.example');
const nobody = createClient(url);
const where = (wanted) => routes.filter(wanted).map((route) => [route.call, route]);
const victimIsWhole = async () =>
  expect(await rowsOf(deps.db, victim.owner.company.id)).toEqual(victim.rows);

test('only these routes are open to visitors, and only these writes to staff', () => {
  const calls = (wanted) =>
    routes
      .filter(wanted)
      .map(({ call }) => call)
      .sort();
  expect(calls(({ access }) => access === 'anyone')).toMatchInlineSnapshot(`
    [
      "GET /public/:slug",
      "GET /server",
      "GET /t/:code",
      "GET /time-zones",
      "POST /auth/join",
      "POST /auth/login",
      "POST /auth/reset",
      "POST /auth/reset-code",
      "POST /auth/signup",
      "POST /handovers",
    ]
  `);
  expect(calls(({ access, method }) => access === 'member' && method !== 'get'))
    .toMatchInlineSnapshot(`
      [
        "DELETE /checkins/:id",
        "DELETE /holds/:id",
        "DELETE /unavailability/:id",
        "PATCH /me",
        "POST /auth/logout",
        "POST /bookings",
        "POST /bookings/:id/link-voucher",
        "POST /bookings/:id/resend-ticket",
        "POST /bookings/:id/unlink-voucher",
        "POST /bookings/:id/withdraw",
        "POST /checkins",
        "POST /departures/:id/boats/:boatId/head-counts",
        "POST /departures/:id/reminders",
        "POST /faults",
        "POST /holds",
        "POST /me/deletion-request",
        "POST /message-logs/:id/retry",
        "POST /missing-bookings",
        "POST /notices/deliver",
        "POST /notices/read",
        "POST /read-batches",
        "POST /sailings/:id/take-back",
        "POST /split-bookings",
        "POST /unavailability",
        "POST /unavailability/clear",
        "POST /unavailability/mark",
        "POST /write-batches",
        "PUT /bookings/:id/no-show",
        "PUT /guests-to-tell/:id",
        "PUT /me/password",
        "PUT /members/:id/weekly-days-off",
      ]
    `);
});

test.each(where(({ access }) => access !== 'anyone'))(
  '%s is 401 with no token',
  async (_, route) => {
    for (const client of [nobody, createClient(url, 'forged')]) {
      expect(await send(client, route, sampleRequest(route, own.rows))).toMatchObject(
        refused(401, 'unauthenticated'),
      );
    }
  },
);

test.each(where(({ access }) => access === 'owner'))('%s is 403 for staff', async (_, route) => {
  for (const staff of [own.captain, own.deckhand]) {
    expect(await send(staff, route, sampleRequest(route, own.rows))).toMatchObject(
      refused(403, 'forbidden'),
    );
  }
});

test.each(
  where(({ method, access, produces }) => method === 'get' && access !== 'anyone' && !produces),
)('%s answers in a batch as it does alone', async (_, route) => {
  const request = sampleRequest(route, own.rows);
  const reads = [{ path: callOf(route, request).replace('GET ', '') }];
  const { answers } = await own.owner.call('POST /read-batches', { reads });
  expect(answers[0].status).toBe((await send(own.owner, route, request)).status);
});

describe('another company’s records', () => {
  test.each(where((route) => sampleRequest(route, victim.rows).namesRecords))(
    '%s is 404',
    async (call, route) => {
      const unknown =
        call === 'POST /checkins'
          ? { body: { reason: 'unknown', booking: null } }
          : refused(404, 'not_found');
      expect(await send(own.owner, route, sampleRequest(route, victim.rows))).toMatchObject(
        unknown,
      );

      // Also one foreign id among the company's own.
      const honest = JSON.stringify(sampleRequest(route, own.rows));
      for (const table of Object.keys(own.rows)) {
        const mixed = sampleRequest(route, { ...own.rows, [table]: victim.rows[table] });
        if (JSON.stringify(mixed) === honest) continue;
        const { status, body } = await send(own.owner, route, mixed);
        expect(
          body.reason === 'unknown' || status === 404 || status === 409,
          `${table}: ${status}`,
        ).toBe(true);
      }
    },
  );

  test('are unchanged after all that, and their tickets are unknown', async () => {
    await victimIsWhole();
    expect(
      (await own.owner.request(`GET /tickets/${victim.rows.bookings[0].ticketCode}`)).status,
    ).toBe(404);
  });
});

const ODDITIES = [
  null,
  '',
  'a\0b',
  -1,
  1.5,
  2 ** 40,
  [null],
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  'x'.repeat(3000),
];

test.each(where((route) => route.body || route.query || route.params))(
  '%s is 400 for malformed input, never 500',
  async (_, route) => {
    // An oddity that became the company's name would go on to confirm its deletion.
    await own.owner.call('PATCH /company', { name: 'Own' });
    const valid = sampleRequest(route, own.rows);
    const spoil = (part, field, value) =>
      send(own.owner, route, { ...valid, [part]: { ...valid[part], [field]: value } });
    const fieldsOf = (part) => Object.keys(route[part]?.shape ?? {});

    for (const body of route.body ? ['{"broken', '[]', 'null', undefined] : []) {
      if (body === undefined && Object.keys(valid.body).length === 0) continue;
      expect(await send(own.owner, route, { ...valid, body }), body).toMatchObject(
        refused(400, 'invalid'),
      );
    }
    for (const field of fieldsOf('body')) {
      const { status, body } = await spoil('body', field, [[{}]]);
      expect([status, Object.keys(body.fields)[0].split('.')[0]]).toEqual([400, field]);
      expect((await spoil('body', field, 'half \ud83d')).status).toBeLessThan(500);
    }
    for (const part of ['params', 'query', 'body']) {
      for (const field of fieldsOf(part)) {
        for (const value of ODDITIES)
          expect((await spoil(part, field, value)).status, `${field}: ${value}`).toBeLessThan(500);
      }
    }
  },
);

test('a healthy server says so to anyone', async () => {
  expect((await nobody.request('GET /health')).status).toBe(200);
});

test('oversized bodies, huge ranges and floods are refused by name', async () => {
  expect(await own.owner.request('POST /bookings', { notes: 'x'.repeat(100_000) })).toMatchObject(
    refused(413, 'too_large', { message: 'The request is larger than 64 kB.' }),
  );
  expect(
    (await own.owner.request('GET /departures?from=2020-01-01&to=2099-01-01')).body.message,
  ).toBe('to: Must be within 366 days of the first date');

  const strict = await testServer({ RATE_LIMIT_PER_MINUTE: 3 });
  const [noisy, quiet] = [await signUp(strict.url), await signUp(strict.url)];
  const replies = await Promise.all(Array.from({ length: 4 }, () => noisy.request('GET /boats')));
  expect(replies.filter(({ body }) => body.code === 'rate_limited')).toHaveLength(2);
  expect((await quiet.request('GET /boats')).status).toBe(200);
});

test('account deletion leaves no row in any table, signs out every device and spares others', async () => {
  const { owner, captain } = own;
  const socket = await listen(captain);
  const { name } = await owner.call('GET /company');
  expect(await owner.request('DELETE /account', { companyName: 'Other' })).toMatchObject(
    refused(400, 'invalid'),
  );
  await owner.call('DELETE /account', { companyName: ` ${name} ` });

  expect(Object.values(await rowsOf(deps.db, owner.company.id)).flat()).toEqual([]);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await captain.request('GET /session')).status).toBe(401);
  expect(
    (await nobody.request('POST /auth/login', { email: owner.member.email, password: PASSWORD }))
      .status,
  ).toBe(401);
  await victimIsWhole();
});
