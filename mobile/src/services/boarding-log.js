// A device's side of the boat's log: what it knows with no signal, and the entries that it queues.
import max from 'lodash/max.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { boatIdOf, guestsOf, guestsOn, lastCheckin } from '#domain/boarding/aboard.js';
import { atSeaOn, listedAtSea } from '#domain/boarding/sailings.js';
import { boatOn } from '#domain/bookings/seats.js';
import { toIso } from '#domain/time.js';
import * as boarding from './boarding';
import * as departures from './departures';

const tripIdsOf = (records) => uniq(records.map(({ departureId }) => departureId));
const subjectOf = ({ id, departureId, guestName }) => ({ bookingId: id, departureId, guestName });

export function createBoardingLog(device) {
  const workspace = () => device.state.getState().workspace;
  const identity = () => device.state.getState().identity;
  const manifestOf = (departureId) => workspace().view(departures.manifest(departureId));
  const enqueue = (kind, args) => workspace().queue.add({ kind, args });

  /** Now, or if this clock is behind another's, just after the entries that a new one follows. */
  function nowAfter(instants) {
    const latest = Date.parse(max(instants));
    return toIso(Math.max(Date.parse(device.now()), latest + 1 || 0));
  }

  /** Freshest first, since a party that has moved may still be on an older list. */
  function cachedManifests() {
    const answers = workspace().cache.answers();
    const manifests = answers.filter(({ path }) => path.endsWith('/manifest'));
    return sortBy(manifests, ({ askedAt }) => -askedAt).map(({ body }) =>
      manifestOf(body.departure.id),
    );
  }

  /** The server's list, except that a trip with queued head counts is read from its manifest. */
  function boatsAtSea(now = device.now()) {
    const { cache, queue, view } = workspace();
    const listed = view(boarding.atSea());
    const changes = queue.state.getState().writes.flatMap((write) => write.changes);
    const known = listed
      ? changes.filter(({ topic }) => topic === 'sailing')
      : cache.alwaysCached();
    const manifests = tripIdsOf(known).flatMap((id) => (id && manifestOf(id)) || []);
    const others = (listed ?? []).filter(
      (row) => !manifests.some(({ departure }) => departure.id === row.departureId),
    );
    return listedAtSea([...others, ...manifests.flatMap(atSeaOn)], now);
  }

  const stepTimes = (departureId) =>
    manifestOf(departureId)?.stepsAshore.map(({ steppedAt }) => steppedAt) ?? [];

  const undoCheckin = (party, checkin = lastCheckin(party)) =>
    enqueue('undoCheckIn', { ...subjectOf(party), checkinId: checkin.id });

  /** Sets how many of a party are aboard in all. Zero undoes its check-ins on that boat. */
  async function setAboard(party, guests) {
    const boatId = boatIdOf(party);
    const tooHigh = party.checkins.filter(
      (checkin) => checkin.boatId === boatId && guestsOf(checkin) > guests,
    );
    // A lower count corrects the first check-in that was too high, and keeps its time.
    const corrected = guests > 0 ? tooHigh.shift() : undefined;
    if (guests > 0) {
      const { member } = identity();
      const earlier = [lastCheckin(party)?.checkedInAt, ...stepTimes(party.departureId)];
      await enqueue('checkIn', {
        ...subjectOf(party),
        id: device.newId(),
        boatId,
        guests,
        checkedInAt: corrected?.checkedInAt ?? nowAfter(earlier),
        topUp: guestsOn(party, boatId) > 0,
        replaces: corrected?.id,
        memberId: member.id,
        memberName: member.name,
      });
    }
    for (const checkin of tooHigh) await undoCheckin(party, checkin);
  }

  const sailingsOf = (boatId) =>
    cachedManifests()
      .flatMap(({ sailings }) => sailings)
      .filter((sailing) => sailing.boatId === boatId);

  function changeCounts(kind, { departureId, boatId, boatName }, args) {
    const { timeZone } = identity().company;
    return enqueue(kind, { departureId, boatId, boatName, timeZone, ...args });
  }

  function addCount(place, { leg, guests, crew }, more) {
    const counts = sailingsOf(place.boatId).flatMap((sailing) => sailing.counts);
    const earlier = [...counts.map(({ countedAt }) => countedAt), ...stepTimes(place.departureId)];
    const count = { id: device.newId(), leg, guests, crew, countedAt: nowAfter(earlier) };
    const memberName = identity().member.name;
    const trip = manifestOf(place.departureId)?.departure;
    const checkedIn = trip && boatOn(trip, place.boatId)?.guestsAboard;
    return changeCounts('countHeads', place, { ...count, memberName, checkedIn, ...more });
  }

  return {
    cachedManifests,
    boatsAtSea,
    setAboard,
    undoCheckin,
    linkVoucher: (booking, code) =>
      enqueue('linkVoucher', { ...subjectOf(booking), code: code.trim() }),
    unlinkVoucher: (booking, code) => enqueue('unlinkVoucher', { ...subjectOf(booking), code }),

    /** Cast off or Back ashore. */
    countHeads({ departure, boatId }, count) {
      const stillOut = boatsAtSea().filter((row) => row.boatId === boatId);
      const boatName = boatOn(departure, boatId)?.name ?? stillOut[0]?.boatName;
      const otherTripIds = count.leg === 'out' ? tripIdsOf(stillOut) : [];
      return addCount({ departureId: departure.id, boatId, boatName }, count, { otherTripIds });
    },

    /** A return closed as not counted has no figure to correct, so its first count is no recount. */
    recount(sailing, count) {
      const earlier = sailing[count.leg];
      const counted = earlier && earlier.guests !== null;
      return addCount(sailing, count, counted && { corrects: earlier.id });
    },

    takeBackLeg(sailing, leg) {
      const countIds = sailing.counts.map(({ id }) => id);
      const others = sailingsOf(sailing.boatId);
      const reopened = others.filter(({ back }) => countIds.includes(back?.nextCastOffId));
      const next = minBy(
        others.filter(({ castOffAt }) => castOffAt > sailing.castOffAt),
        'castOffAt',
      );
      return changeCounts('takeBackLeg', sailing, {
        sailingId: sailing.id,
        leg,
        countIds,
        takenBackAt: device.now(),
        takenBackBy: identity().member.name,
        otherTripIds: leg === 'out' ? tripIdsOf(reopened) : [],
        nextCastOff: next && { id: next.id, boatId: next.boatId, countedAt: next.castOffAt },
      });
    },

    closeUncounted: (sailing) =>
      changeCounts('closeSailing', sailing, {
        sailingId: sailing.id,
        reopenedAt: sailing.counts.find(({ id }) => id === sailing.id).reopenedAt ?? null,
        closedAt: device.now(),
        closedBy: identity().member.name,
      }),
  };
}
