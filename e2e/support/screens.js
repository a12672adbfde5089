import { addDays, wallClock } from '#domain/time.js';

export const AREAS = ['departures', 'bookings', 'boarding', 'fleet', 'crew', 'accounts'];

/** The address of every signed-in screen, by area, in a company that has trips today. */
export async function screensOf({ call, company }) {
  const today = wallClock(Date.now(), company.timeZone).date;
  const [first, trip] = await call('GET /departures');
  const { bookings } = await call(`GET /departures/${trip.id}/manifest`);
  const { boatId, captainId } = trip.boats.at(-1);

  const departure = `departures/${trip.id}`;
  const booking = `${departure}/bookings/${bookings[0].id}`;
  const sailing = `${departure}/boats/${boatId}`;
  const [boat, member] = [`boats/${boatId}`, `crew/${captainId}`];
  const areas = {
    departures: {
      calendar: 'calendar',
      today: '',
      departure: `${departure}?tab=trip`,
      'edit-departure': `${departure}/edit`,
      'change-trips': `change-trips?date=${today}`,
      'guests-to-tell': 'guests-to-tell',
      'departure-form': 'departure-form',
      postpone: `${departure}/postpone`,
      messages: `${departure}/messages`,
    },
    bookings: {
      'booking-form': `${departure}/book`,
      booking,
      'edit-booking': `${booking}/edit`,
      'move-booking': `${booking}/move`,
      hold: `${departure}/hold`,
      import: 'import',
      export: 'export',
      waiting: 'waiting',
      search: 'search',
    },
    boarding: {
      manifest: `${departure}?tab=manifest`,
      'head-count': `${sailing}/count/out`,
      'at-sea': `departures/${first.id}`,
      'boat-log': `departures/${first.id}/boats/${first.boats[0].boatId}/counts`,
      passengers: `${departure}/passengers`,
      pickups: 'pickups',
      inbox: 'inbox',
      scan: 'scan',
      scanner: `${departure}/scan`,
    },
    fleet: {
      fleet: 'fleet?section=boats',
      boat,
      'boat-form': `boat-form?id=${boatId}`,
      'coming-trips': `${boat}/coming-trips`,
      'reseat-trips': `${boat}/reseat`,
      logbook: `${boat}/logbook`,
      downtime: `${boat}/downtime`,
      fault: `${boat}/fault`,
      'dated-item': `dated-item?boatId=${boatId}`,
      'day-board': 'day-board',
      reseat: `${sailing}/reseat`,
    },
    crew: {
      crew: 'fleet?section=crew',
      member,
      'member-form': 'member-form',
      availability: `${member}/availability`,
      invites: 'invites',
      'assign-crew': `${sailing}/crew`,
      'usual-crew': `${boat}/usual-crew`,
      rota: 'fleet?section=rota',
      proposal: `proposal?from=${addDays(today, 7)}&to=${addDays(today, 13)}`,
    },
    accounts: {
      activities: 'fleet?section=activities',
      'activity-form': 'activity-form',
      settings: 'settings',
      company: 'company',
      'public-link': 'public-link',
      subscription: 'subscription',
      email: 'settings/email',
      readiness: 'readiness',
      handovers: 'handovers',
      password: 'password',
      'delete-account': 'delete-account',
    },
  };
  return { areas, bookings, boatId };
}
