// Trips and people for the tests of the pure rules.
import uniqueId from 'lodash/uniqueId.js';
import { tripSpan } from '#domain/time.js';

export const MONDAY = '2027-07-05';

export const aBoat = (boatId, more) => ({
  boatId,
  name: boatId,
  active: true,
  minCrew: 1,
  captainId: null,
  deckhandIds: [],
  ...more,
});

export const aTrip = (time, boats, { date = MONDAY, durationMin = 120, ...more } = {}) => ({
  id: uniqueId('trip'),
  activityName: 'Tour',
  status: 'scheduled',
  boats,
  ...tripSpan({ date, time, durationMin }, 'UTC'),
  ...more,
});

export const aPerson = (id, role, more) => ({
  id,
  name: id,
  role,
  active: true,
  weeklyDaysOff: [],
  ...more,
});

export const aRota = (parts) => ({ unavailability: [], certificates: [], ...parts });
