// Reading the boat's log, in the shapes that domain/boarding takes.
import { withBoarding } from '#domain/boarding/manifest.js';
import { found } from '#server/http/refusals.js';

const CHECKIN = `json_build_object('id', c.id, 'bookingId', c.booking_id, 'guestName', c.guest_name,
  'boatId', c.boat_id, 'guests', c.guests, 'checkedInAt', iso(c.checked_in_at),
  'memberId', c.member_id, 'memberName', (select name from members where id = c.member_id))`;

const checkinsOn = (departureId, condition = 'true') => `(
  select coalesce(json_agg(${CHECKIN}), '[]') from checkins c
  where c.departure_id = ${departureId} and not c.undone and ${condition})`;

const stepsOn = (departureId) => `(
  select coalesce(json_agg(json_build_object('boatId', a.boat_id, 'bookingId', a.booking_id,
    'stillAboard', a.still_aboard, 'steppedAt', iso(a.stepped_at), 'boardingFrom', iso(a.boarding_from)
  ) order by a.stepped_at, a.id), '[]')
  from steps_ashore a where a.departure_id = ${departureId})`;

const headCountsOn = (departureId) => `(
  select coalesce(json_agg(json_build_object('id', h.id, 'departureId', h.departure_id,
    'boatId', h.boat_id, 'boatName', counted.name, 'boatCapacity', counted.capacity,
    'leg', h.leg, 'guests', h.guests, 'crew', h.crew, 'countedAt', iso(h.counted_at),
    'memberName', (select name from members where id = h.member_id), 'corrects', h.corrects,
    'checkedIn', h.checked_in,
    'takenBackAt', iso(h.taken_back_at), 'takenBackBy', h.taken_back_by,
    'closedAt', iso(h.closed_at), 'closedBy', h.closed_by, 'nextCastOffId', h.next_cast_off_id,
    'reopenedAt', iso(h.reopened_at)
  ) order by h.counted_at, h.id), '[]')
  from head_counts h join boats counted on counted.id = h.boat_id
  where h.departure_id = ${departureId})`;

/** The codes linked to a booking `b`. */
export const VOUCHERS = `array(select code from vouchers v
  where v.booking_id = b.id and v.company_id = b.company_id order by v.linked_at) as vouchers`;

/** The columns of a booking `b` that withPartyLog needs. Without a check-in, the log is not read. */
export const PARTY_LOG = `${VOUCHERS}, (
  select json_build_object('checkins', json_agg(${CHECKIN}),
    'stepsAshore', ${stepsOn('b.departure_id')}, 'headCounts', ${headCountsOn('b.departure_id')},
    'departure', (select json_build_object('boardingFrom', iso(boarding_from),
      'startAt', iso(start_at), 'endAt', iso(end_at)) from departures where id = b.departure_id))
  from checkins c where c.departure_id = b.departure_id and c.booking_id = b.id and not c.undone
  having count(*) > 0) as log`;

export const withPartyLog = ({ log, ...booking }) => withBoarding(booking, log);

/** Each departure's `checkins`, `stepsAshore` and `headCounts`, beside the departure itself. */
export async function getLogs({ db }, departures) {
  const rows = await db.rows(
    `select ${checkinsOn('trip.id')} as checkins, ${stepsOn('trip.id')} as steps_ashore,
       ${headCountsOn('trip.id')} as head_counts
     from unnest($1::uuid[]) with ordinality trip(id, place) order by place`,
    [departures.map(({ id }) => id)],
  );
  return rows.map((log, place) => ({ departure: departures[place], ...log }));
}

/**
 * A trip's log, with the check-ins of one party only, which need have no booking. Its `departure`
 * has just what a verdict needs, since the whole one takes longer to read than all the rest.
 */
export async function getPartyLog({ db, company }, { departureId, bookingId }) {
  const { checkins, stepsAshore, headCounts, ...departure } = found(
    await db.row(
      `select id, date, end_date, start_at, end_at, closes_at, boarding_from,
         case when cancelled then 'cancelled' end as status,
         (select json_agg(json_build_object('boatId', boat_id, 'castOffAt', iso(cast_off_at),
           'backAt', iso(back_at))) from departure_boats where departure_id = $2) as boats,
         ${checkinsOn('$2', 'c.booking_id = $3')} as checkins,
         ${stepsOn('$2')} as steps_ashore, ${headCountsOn('$2')} as head_counts
       from departures where company_id = $1 and id = $2`,
      [company.id, departureId, bookingId],
    ),
  );
  return { departure, checkins, stepsAshore, headCounts };
}

/** Those of the trips on which anyone has checked in or counted. */
export async function listLoggedTrips({ db }, departureIds) {
  const trips = await db.rows(
    `select distinct id from unnest($1::uuid[]) trip(id)
     where (select true from checkins where departure_id = trip.id limit 1)
       or (select true from head_counts where departure_id = trip.id limit 1)`,
    [departureIds],
  );
  return trips.map(({ id }) => id);
}
