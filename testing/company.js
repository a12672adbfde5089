import { randomUUID } from 'node:crypto';
import { addDays, wallClock } from '#domain/time.js';
import { createClient } from '../demo/client.js';

export const PASSWORD = 'fair winds';
export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** A time zone in which it is now that hour, so that a test's "today" is the same at any time. */
export function zoneWhereItIs(hour) {
  const offset = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
}

/** A new company's Owner, with short ways to add what a test needs. There it is about 06:30. */
export async function signUp(url, { subscribed = true, ...company } = {}) {
  const { name = 'Reef Runners', timeZone = zoneWhereItIs(6) } = company;
  const owner = await createClient(url).enter('signup', {
    name: 'Olive Owner',
    email: newEmail(),
    password: PASSWORD,
    company: { name, timeZone, replyEmail: 'desk@example.com' },
  });
  const { call, enter } = owner;
  if (subscribed) await call('PUT /entitlement', { active: true, expiresAt: null });

  const today = wallClock(Date.now(), timeZone).date;
  let usualActivity;

  const addBoat = (fields) =>
    call('POST /boats', {
      name: 'Sea Breeze',
      type: 'catamaran',
      capacity: 10,
      minCrew: 1,
      ...fields,
    });
  const addActivity = (fields) =>
    call('POST /activities', {
      name: 'Reef snorkel',
      durationMin: 120,
      defaultBoatIds: [],
      meetingPoint: 'Main jetty',
      ...fields,
    });

  /** `boats` are boats, or the capacities of new ones. */
  async function tripRequest({ boats = [10], ...fields } = {}) {
    const boatIds = [];
    for (const [index, boat] of boats.entries()) {
      boatIds.push(
        boat.id ?? (await addBoat({ name: `Boat ${'ABCDE'[index]}`, capacity: boat })).id,
      );
    }
    const activityId = fields.activityId ?? (await (usualActivity ??= addActivity())).id;
    return { activityId, date: today, time: '09:00', boatIds, ...fields };
  }

  return {
    ...owner,
    today,
    day: (days) => addDays(today, days),
    addBoat,
    addActivity,
    tripRequest,
    addTrip: async (fields) => call('POST /departures', await tripRequest(fields)),
    book: (...args) => call('POST /bookings', bookingFor(...args)),
    reload: (trip) => call(`GET /departures/${trip.id}`),
    manifest: (trip) => call(`GET /departures/${trip.id}/manifest`),
    addCasual: (role, name = `Casual ${role}`) => call('POST /members', { name, role }),
    async addStaff(role, name = `Sam ${role}`) {
      const { code } = await call('POST /invite-codes', { role });
      return enter('join', { code, name, email: newEmail(), password: PASSWORD });
    },
  };
}

export const bookingFor = (trip, partySize = 2, { boat = 0, ...fields } = {}) => ({
  departureId: trip.id,
  boatId: trip.boats[boat].boatId,
  guestName: 'Ana Díaz',
  partySize,
  ...fields,
});

export const boatPath = (trip, boat = 0) =>
  `/departures/${trip.id}/boats/${trip.boats[boat].boatId}`;

export const refused = (status, code, details) => ({ status, body: { code, ...details } });
