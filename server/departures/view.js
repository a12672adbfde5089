// A Departure as the API gives it.
import { withTotals } from '#domain/bookings/seats.js';
import { addDays, wallClock } from '#domain/time.js';
import { BOAT_HOLDS } from '#server/bookings/holds/queries.js';
import { found, invalid } from '#server/http/refusals.js';

const MOST_LISTED = 8000;

const SELECT = `
  select d.id, d.activity_id, d.activity_name, d.meeting_point, d.start_at, d.end_at, d.date, d.time,
    d.end_date, d.end_time, d.closes_at, d.boarding_from, d.postponed_from, d.postpone_reason,
    d.retimed_at, d.cancel_reason, d.private, d.series_id,
    d.weather_flag or d.weather_by_hand as weather_flag,
    case when d.cancelled then 'cancelled' when d.closes_at <= now() then 'completed'
      else 'scheduled' end as status,
    (select json_agg(json_build_object(
        'boatId', b.id, 'name', b.name, 'active', s.capacity > 0, 'minCrew', b.min_crew,
        'capacity', s.capacity, 'seatsBooked', s.seats_booked,
        'captainId', crew.captains[1], 'deckhandIds', coalesce(crew.deckhands, '{}'),
        'seatsHeld', s.seats_held, 'holds', ${BOAT_HOLDS}, 'seatsFree', seats.seats_free,
        'guestsUnseated', seats.guests_unseated, 'outOfService', seats.out_of_service,
        'guestsAboard', s.guests_aboard, 'lastLeg', s.last_leg,
        'castOffAt', iso(s.cast_off_at), 'backAt', iso(s.back_at)
      ) order by b.name, b.id)
     from departure_boats s
     join boats b on b.id = s.boat_id
     cross join lateral seats_of(s) seats
     cross join lateral (
       select array_agg(member_id) filter (where post = 'captain') as captains,
         array_agg(member_id order by member_id) filter (where post = 'deckhand') as deckhands
       from crew_places p where p.departure_id = s.departure_id and p.boat_id = s.boat_id
     ) crew
     where s.departure_id = d.id) as boats
  from departures d
  where d.company_id = $1`;

/** `rest` goes on from the where clause, and its values from $2. */
export async function selectDepartures({ db, company }, rest, values = []) {
  return (await db.rows(`${SELECT} and ${rest}`, [company.id, ...values])).map(withTotals);
}

export const getDeparture = async (ctx, id) =>
  found((await selectDepartures(ctx, 'd.id = $2', [id]))[0]);

export const getDepartures = (ctx, ids) =>
  selectDepartures(ctx, 'd.id = any($2) order by d.start_at, d.id', [ids]);

/** Holds for a departure `d` that runs on any date from $2 to $3. None spans over three dates. */
export const RUNS_IN_RANGE = 'd.date between $2::date - 2 and $3 and d.end_date >= $2';

/** A cancelled trip that never had a booking, or anyone aboard, leaves the calendar. */
const ON_CALENDAR = `(not d.cancelled or d.bookings_moved_off
  or (select true from bookings where departure_id = d.id limit 1)
  or (select true from checkins where departure_id = d.id limit 1)
  or (select true from head_counts where departure_id = d.id limit 1))`;

export async function listDepartures(ctx, { from, to }) {
  const rest = `${RUNS_IN_RANGE} and ${ON_CALENDAR} order by d.start_at, d.id limit ${MOST_LISTED + 1}`;
  const departures = await selectDepartures(ctx, rest, [from, to]);
  if (departures.length <= MOST_LISTED) return departures;
  throw invalid({ to: `More than ${MOST_LISTED} departures match. Ask for fewer days` });
}

const MOST_EVENTS = 400;

/** An event for each departure, or for very many one with no id, which stands for them all. */
export function announceDepartures(ctx, ids) {
  if (ids.length > MOST_EVENTS) ctx.announce('departure');
  else for (const id of ids) ctx.announce('departure', { id });
}

export const today = ({ now, company }) => wallClock(now, company.timeZone).date;

export const comingDays = (ctx, days) => ({ from: today(ctx), to: addDays(today(ctx), days - 1) });
