import { OpenAPIClientAxios } from 'openapi-client-axios';
import { expect, test } from 'vitest';
import { wallClock } from '#domain/time.js';
import { routes } from '#server/areas.js';
import { newEmail, PASSWORD, zoneWhereItIs } from '#testing/company.js';
import { testServer } from '#testing/server.js';

const { url } = await testServer();
const definition = await (await fetch(`${url}/openapi.json`)).json();

test('the document has every route, with the schemas that validate it', () => {
  const { paths } = definition;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
  const { schema } = paths['/boats'].post.requestBody.content['application/json'];
  expect(schema.properties.capacity).toMatchObject({ minimum: 1, maximum: 300 });
});

test('every call has an operationId of its own and a schema for its reply', () => {
  const calls = Object.values(definition.paths).flatMap(Object.values);
  const ids = calls.map(({ operationId }) => operationId);
  const isLacking = ({ operationId, responses }, index) =>
    !operationId ||
    ids.indexOf(operationId) !== index ||
    Object.values(responses).some(({ content }) => !Object.values(content)[0]?.schema);
  expect(calls.filter(isLacking).map(({ summary }) => summary)).toEqual([]);
});

test('an outside client library books and boards from the document alone', async () => {
  const api = await new OpenAPIClientAxios({ definition, withServer: { url } }).init();
  const timeZone = zoneWhereItIs(6);
  const { data: session } = await api.signUp(null, {
    name: 'Olive Owner',
    email: newEmail(),
    password: PASSWORD,
    company: { name: 'Reef Runners', timeZone, replyEmail: 'desk@example.com' },
  });
  api.defaults.headers.Authorization = `Bearer ${session.token}`;
  const made = async (reply) => (await reply).data.id;

  const boatId = await made(
    api.createBoat(null, { name: 'Gannet', type: 'fishing', capacity: 4, minCrew: 1 }),
  );
  const activity = { name: 'Reef', durationMin: 60, defaultBoatIds: [], meetingPoint: 'Jetty' };
  const activityId = await made(api.createActivity(null, activity));
  const { date } = wallClock(Date.now(), timeZone);
  const departureId = await made(
    api.createDeparture(null, { activityId, date, time: '09:00', boatIds: [boatId] }),
  );

  const party = { departureId, boatId, guestName: 'Ana Díaz', partySize: 3 };
  const { data: booking } = await api.createBooking({ 'Idempotency-Key': 'one' }, party);
  expect(await made(api.createBooking({ 'Idempotency-Key': 'one' }, party))).toBe(booking.id);
  await expect(api.createBooking(null, party)).rejects.toMatchObject({
    response: { status: 409, data: { code: 'boat_full' } },
  });

  const { data: verdict } = await api.createCheckin(null, { code: booking.ticketCode });
  expect(verdict.result).toBe('green');
  const { data: manifest } = await api.getManifest({ id: departureId });
  expect(manifest.bookings).toMatchObject([{ guestName: 'Ana Díaz', guestsAboard: 3 }]);
});
