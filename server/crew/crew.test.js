import { expect, test } from 'vitest';
import { weekdayOf } from '#domain/time.js';
import { boatPath, newEmail, PASSWORD, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { listen } from '#testing/sockets.js';

const { url } = await testServer();
const owner = await signUp(url);
const assign = (trip, captainId, { boat, ...rest } = {}) =>
  owner.request(`PUT ${boatPath(trip, boat)}/crew`, { captainId, deckhandIds: [], ...rest });
const captainOf = async (trip) => (await owner.reload(trip)).boats[0].captainId;
const logLeg = (trip, leg) =>
  owner.call(`POST ${boatPath(trip)}/head-counts`, { leg, guests: 0, crew: 1 });
const warned = (kind) => refused(409, 'crew_conflict', { warnings: [{ kind }] });

test('an unavailable person is a warning that can be confirmed', async () => {
  const { id } = await owner.addCasual('captain');
  const trip = await owner.addTrip();
  await owner.call('POST /unavailability', { memberId: id, date: owner.today });
  expect(await assign(trip, id)).toMatchObject(warned('unavailable'));
  expect((await owner.reload(trip)).boats[0].captainId).toBeNull();
  expect((await assign(trip, id, { confirm: true })).body.boats[0].captainId).toBe(id);
});

test('two boats of one trip overlap, and so do trips past midnight, but not back-to-back ones', async () => {
  const { id } = await owner.addCasual('captain');
  const night = await owner.addTrip({ boats: [10, 10], time: '23:00' });
  await assign(night, id);
  expect(await assign(night, id, { boat: 1 })).toMatchObject(warned('overlap'));
  expect(
    await assign(await owner.addTrip({ date: owner.day(1), time: '00:30' }), id),
  ).toMatchObject(warned('overlap'));
  expect(
    (await assign(await owner.addTrip({ date: owner.day(1), time: '01:00' }), id)).status,
  ).toBe(200);
});

test('an Owner may skipper, a deckhand may not, and nobody holds two places on a boat', async () => {
  const trip = await owner.addTrip();
  const { id } = owner.member;
  expect((await assign(trip, id)).status).toBe(200);
  expect(
    (await assign(trip, (await owner.addCasual('deckhand')).id, { confirm: true })).status,
  ).toBe(400);
  expect((await assign(trip, id, { deckhandIds: [id], confirm: true })).status).toBe(400);
  expect((await assign(trip, null, { deckhandIds: [id, id] })).status).toBe(400);
});

test('another company’s boat is not found, whatever else is wrong with its crew', async () => {
  const { id: memberId } = await owner.addCasual('deckhand');
  const { id: departureId, boats } = await (await signUp(url)).addTrip();
  const [{ boatId }] = boats;
  for (const request of [
    [`PUT /boats/${boatId}/usual-crew`, { captainId: memberId, deckhandIds: [] }],
    [
      'POST /rota/assignments',
      { assignments: [{ departureId, boatId, memberId, post: 'captain' }] },
    ],
  ])
    expect(await owner.request(...request)).toMatchObject(refused(404, 'not_found'));
});

test('removal ends sign-ins and sockets, clears unsailed trips and keeps the name on the others', async () => {
  const captain = await owner.addStaff('captain', 'Leaving Lee');
  const { id, email } = captain.member;
  const trips = [];
  for (const when of [{ time: '03:00' }, { time: '05:55' }, {}]) {
    trips.push(await owner.addTrip(when));
    await assign(trips.at(-1), id);
  }
  await logLeg(trips[0], 'out');
  const socket = await listen(captain);

  await owner.call(`DELETE /members/${id}`);
  expect((await captain.request('GET /boats')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await owner.request('POST /auth/login', { email, password: PASSWORD })).status).toBe(401);
  expect(await Promise.all(trips.map(captainOf))).toEqual([id, null, null]);
  expect((await owner.call('GET /members')).map((member) => member.id)).not.toContain(id);
  expect(await owner.call('GET /members?include=removed')).toContainEqual(
    expect.objectContaining({ name: 'Leaving Lee', email: null }),
  );
  expect((await assign(trips[2], id)).status).toBe(404);

  await logLeg(trips[0], 'back');
  await owner.call(`POST /departures/${trips[0].id}/postpone`, {
    date: owner.day(1),
    time: '09:00',
    reason: 'weather',
  });
  expect(await captainOf(trips[0]), 'a trip that turned back is unsailed again').toBeNull();
});

test('a captain made deckhand leaves the helm, keeps their other places, and is told', async () => {
  const person = await owner.addStaff('captain');
  const { id } = person.member;
  const [helm, deck] = [await owner.addTrip(), await owner.addTrip({ time: '14:00' })];
  const { boatId } = helm.boats[0];
  await assign(helm, id);
  await assign(deck, null, { deckhandIds: [id] });
  await owner.call(`PUT /boats/${boatId}/usual-crew`, { captainId: id, deckhandIds: [] });

  await owner.call(`PATCH /members/${id}`, { role: 'deckhand' });
  expect(await captainOf(helm)).toBeNull();
  expect((await owner.reload(deck)).boats[0].deckhandIds).toEqual([id]);
  expect((await owner.call(`GET /boats/${boatId}`)).usualCaptainId).toBeNull();
  expect((await person.call('GET /notices'))[0]).toMatchObject({
    title: 'You are off a trip',
    departureId: helm.id,
  });
});

test('a role holds from the next request, and there is always an Owner who can sign in', async () => {
  const first = await signUp(url);
  const second = await first.addStaff('captain');
  const setRole = ({ id }, role) => first.request(`PATCH /members/${id}`, { role });
  expect(await setRole(first.member, 'captain')).toMatchObject(refused(409, 'last_owner'));
  expect(await first.request(`DELETE /members/${first.member.id}`)).toMatchObject(
    refused(409, 'last_owner'),
  );
  expect((await setRole(await first.addCasual('captain'), 'owner')).status).toBe(400);
  await setRole(second.member, 'owner');
  await setRole(first.member, 'captain');
  expect([
    (await first.request('GET /flags')).status,
    (await second.request('GET /flags')).status,
  ]).toEqual([403, 200]);
});

test('casual crew claim their record, and its trips, with an invite', async () => {
  const casual = await owner.addCasual('captain');
  await assign(await owner.addTrip(), casual.id);
  const invite = () => owner.call('POST /invite-codes', { role: 'captain', memberId: casual.id });
  const join = ({ code }) =>
    owner.enter('join', { code, name: 'Cas', email: newEmail(), password: PASSWORD });
  const [first, spare] = [await invite(), await invite()];
  const claimed = await join(first);
  expect(claimed.member.id).toBe(casual.id);
  expect(await claimed.call('GET /notices')).toHaveLength(1);
  await expect(join(spare)).rejects.toThrow('400');
});

test('staff set only their own days off, keep their notes private, and the Owner hears of a clash', async () => {
  const [captain, mate] = [
    await owner.addStaff('captain', 'Ill Ian'),
    await owner.addStaff('deckhand'),
  ];
  const memberId = captain.member.id;
  const date = owner.day(9);
  await assign(await owner.addTrip({ date }), memberId);
  const toldOwner = async () =>
    (await owner.call('POST /notices/deliver')).map(({ title }) => title);

  expect(await mate.request('POST /unavailability', { memberId, date })).toMatchObject(
    refused(403, 'forbidden'),
  );
  const afternoon = await captain.call('POST /unavailability', {
    memberId,
    date,
    fromTime: '11:00',
    toTime: '18:00',
    note: 'Doctor',
  });
  expect((await mate.request(`DELETE /unavailability/${afternoon.id}`)).status).toBe(403);
  expect(await mate.call(`GET /members/${memberId}/unavailability`)).toMatchObject([
    { date, note: '' },
  ]);
  expect(await owner.call(`GET /members/${memberId}/unavailability`)).toMatchObject([
    { date, note: 'Doctor' },
  ]);
  expect(await toldOwner()).toEqual([]);

  await captain.call('POST /unavailability/mark', { memberId, dates: [date, owner.day(10)] });
  await captain.call(`PUT /members/${memberId}/weekly-days-off`, { weekdays: [weekdayOf(date)] });
  await mate.call('POST /me/deletion-request');
  expect(await toldOwner()).toEqual([
    'Ill Ian is unavailable but rostered',
    'Ill Ian is unavailable but rostered',
    'Sam deckhand asks for their account to be deleted',
  ]);
  expect(await toldOwner()).toEqual([]);
});

test('usual crew are put on a boat’s new trips when they are free', async () => {
  const [captain, deckhand, boat] = [
    await owner.addCasual('captain'),
    await owner.addCasual('deckhand'),
    await owner.addBoat(),
  ];
  await owner.call(`PUT /boats/${boat.id}/usual-crew`, {
    captainId: captain.id,
    deckhandIds: [deckhand.id],
  });
  await owner.call('POST /dated-items', {
    memberId: captain.id,
    title: 'Licence',
    dueOn: owner.today,
  });
  const series = await owner.call('POST /departure-series', {
    ...(await owner.tripRequest({ boats: [boat] })),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    until: owner.day(1),
  });
  expect(series.map(({ boats }) => boats[0])).toMatchObject([
    { captainId: captain.id, deckhandIds: [deckhand.id] },
    { captainId: null, deckhandIds: [deckhand.id] },
  ]);
});

test('a week’s proposal is applied all or none, with one notice a person', async () => {
  const company = await signUp(url);
  const captain = await company.addStaff('captain');
  await company.call('POST /departure-series', {
    ...(await company.tripRequest()),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    until: company.day(6),
  });
  const propose = () =>
    company.call(`GET /rota/proposal?from=${company.today}&to=${company.day(6)}`);

  const stale = await propose();
  await captain.call('POST /unavailability', { memberId: captain.member.id, date: company.day(3) });
  expect(await company.request('POST /rota/assignments', stale)).toMatchObject(
    warned('unavailable'),
  );
  expect(await company.call('POST /rota/assignments', await propose())).toEqual({ assigned: 7 });
  expect(await captain.call('GET /notices')).toMatchObject([{ title: 'You have 6 new trips' }]);
  expect(await propose()).toEqual({ assignments: [], gaps: [] });
});
