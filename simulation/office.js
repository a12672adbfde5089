// What is done over a good connection while the devices are out on the jetty: changes of plan, and holds.
import { randomUUID } from 'node:crypto';
import { addMinutes, toIso } from '#domain/time.js';
import { until } from '#testing/device.js';
import { moment } from './tally.js';

const PAIRS_OF_BOATS = 4;
const TRIPS_IN_PLAY = 4;

const later = (time, minutes) => addMinutes(`2020-01-01T${time}:00Z`, minutes).slice(11, 16);

export async function openOffice(owner, { tally, random }) {
  const activity = await owner.addActivity({ durationMin: 60 });
  const boats = [];
  for (let boat = 0; boat <= 2 * PAIRS_OF_BOATS; boat++)
    boats.push(await owner.addBoat({ name: `Boat ${boat}`, capacity: boat % 2 ? 12 : 24 }));
  const spare = boats.at(-1);
  const trips = [];

  /** Asks until a server answers, since one may have been killed. */
  async function ask(call, body, who = owner) {
    const headers = { 'Idempotency-Key': randomUUID() };
    let answer;
    const answered = async () =>
      (answer = await who.request(call, body, headers).catch(() => null))?.status < 500;
    await until(answered, `${call} is answered`, 60);
    return answer.status < 400 && answer.body;
  }

  async function addTrip({ inPlay = true } = {}) {
    const pair = 2 * (trips.length % PAIRS_OF_BOATS);
    const trip = await ask('POST /departures', {
      activityId: activity.id,
      date: owner.today,
      time: later('08:00', 90 * Math.floor(trips.length / PAIRS_OF_BOATS)),
      boatIds: [boats[pair].id, boats[pair + 1].id],
    });
    trips.push({ ...trip, inPlay });
    return trip;
  }

  const loadsOf = ({ id: departureId }) =>
    boats.map(({ id: boatId }) => tally.loadOf({ departureId, boatId }));

  /** Makes a change, and if it is accepted tells the tally, with when it was made. */
  async function change(trip, path, body, onAccepted) {
    const began = Date.now();
    if (!(await ask(`POST /departures/${trip.id}/${path}`, body))) return false;
    const when = moment(began);
    const { stepsAshore } = await ask(`GET /departures/${trip.id}/manifest`);
    for (const { boatId, boardingFrom } of stepsAshore) {
      if (boatId && boardingFrom >= toIso(began))
        tally.beginAgain(tally.loadOf({ departureId: trip.id, boatId }), when);
    }
    onAccepted?.(when);
    return true;
  }

  const postpone = (trip) =>
    change(trip, 'postpone', { date: owner.day(1), time: trip.time, reason: 'weather' }, () =>
      loadsOf(trip).forEach((load) => (load.postponed = true)),
    );

  const delay = (trip) =>
    !loadsOf(trip)[0].postponed &&
    change(trip, 'postpone', {
      date: owner.today,
      time: later(trip.time, random.upTo(30)),
      reason: 'other',
    });

  const cancel = (trip) =>
    change(trip, 'cancel', {}, (when) => loadsOf(trip).forEach((load) => load.emptied.push(when)));

  async function reseat(trip) {
    const { boatId } = random.pick(trip.boats);
    const path = `boats/${boatId}/reseating`;
    const choice = random.chance(0.5) ? { replacementId: spare.id } : {};
    const plan = await ask(`GET /departures/${trip.id}/${path}?${new URLSearchParams(choice)}`);
    const emptied = (when) => tally.loadOf({ departureId: trip.id, boatId }).emptied.push(when);
    return plan && change(trip, path, { ...choice, fingerprint: plan.fingerprint }, emptied);
  }

  const hold = (trip, terms, who) =>
    ask(
      'POST /holds',
      { departureId: trip.id, boatId: random.pick(trip.boats).boatId, seats: 4, ...terms },
      who,
    );

  /**
   * Ends every hold that a server's timer could end during the audit: the timed ones, and those of
   * cancelled trips. Gives any that was long overdue.
   */
  async function endExpiringHolds(sql) {
    const holds = await sql(
      `select h.id, h.release_at < now() - interval '1 minute' as late
       from holds h join departures d on d.id = h.departure_id
       where h.company_id = $1 and not h.released and (h.release_at is not null or d.cancelled)`,
      [owner.company.id],
    );
    for (const { id } of holds) await ask(`DELETE /holds/${id}`);
    return holds.filter(({ late }) => late);
  }

  return {
    endExpiringHolds,
    boats,
    trips,
    addTrip,
    tripsInPlay: () => trips.filter((trip) => trip.inPlay).slice(-TRIPS_IN_PLAY),
    changes: { reseat, postpone, delay, cancel },
    holdForHotel: (trip) => hold(trip, { label: 'Hotel', releaseAt: toIso(Date.now() + 500) }),
    holdForDevice: (trip, person) => hold(trip, { label: 'Phone', forDevice: true }, person),
  };
}
