// Boarding on a device: from a scanned code to a verdict and a queued check-in.
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import { typedTicketCode } from '#domain/bookings/search.js';
import { judgeScan } from '#domain/boarding/verdict.js';
import { overlaid } from '@/offline/overlaid';
import * as boarding from './boarding';
import * as departures from './departures';

export function createScanner(device) {
  const workspace = () => device.state.getState().workspace;
  const identity = () => device.state.getState().identity;

  /** Freshest first, since a party that has moved may still be on an older list. */
  function cachedManifests() {
    const { cache, view } = workspace();
    const reads = cache.alwaysCached().filter((read) => read.departureId && cache.answerTo(read));
    return sortBy(reads, (read) => -cache.answerTo(read).askedAt).map(view);
  }

  function oldestList() {
    const { cache } = workspace();
    const lists = [
      departures.schedule(),
      ...cache.alwaysCached().filter((read) => read.departureId),
    ];
    return min(lists.map((read) => cache.answerTo(read)?.fetchedAt));
  }

  function findCached(code) {
    for (const { departure, bookings } of cachedManifests()) {
      const booking = bookings.find(({ ticketCode }) => ticketCode === code);
      if (booking) return { booking, departure };
    }
  }

  async function askServer(code) {
    try {
      const { booking, departure } = await device.send(boarding.lookUpTicket(code));
      const body = { departure, bookings: [booking], unlisted: [], headCounts: [] };
      const { writes } = workspace().queue.state.getState();
      const { bookings } = overlaid(departures.manifest(departure.id), { body }, writes);
      return { departure, booking: bookings.find(({ id }) => id === booking.id) };
    } catch (error) {
      return error.isFinal ? {} : { unanswered: true, listedAt: oldestList() };
    }
  }

  /** Says how many of a party are aboard in all. None undoes its check-ins. */
  async function setAboard(party, guests, at = device.now()) {
    const { queue } = workspace();
    const tooHigh = party.checkins.filter((checkin) => checkin.guests > guests);
    // A lower count corrects the first check-in that was too high, and keeps its time.
    const corrected = guests > 0 ? tooHigh.shift() : undefined;
    const { id: bookingId, departureId, boatId, guestName } = party;
    const subject = { bookingId, departureId, guestName };
    if (guests > 0) {
      const { member } = identity();
      const args = {
        ...subject,
        id: device.newId(),
        boatId,
        guests,
        checkedInAt: corrected?.checkedInAt ?? at,
        topUp: party.guestsAboard > 0,
        replaces: corrected?.id,
        memberId: member.id,
        memberName: member.name,
      };
      await queue.add({ kind: 'checkIn', args });
    }
    for (const { id } of tooHigh)
      await queue.add({ kind: 'undoCheckIn', args: { ...subject, checkinId: id } });
  }

  /** The verdict is given at once; `stored` settles when a green's check-in is in the queue. */
  function admit(ticket, target) {
    const at = device.now();
    const verdict = judgeScan({ ...ticket, at, target, timeZone: identity().company.timeZone });
    const stored =
      verdict.result === 'green'
        ? setAboard(ticket.booking, ticket.booking.partySize, at)
        : Promise.resolve();
    return { ...ticket, ...verdict, at, stored };
  }

  return {
    cachedManifests,
    setAboard,
    admit,
    /** Only a well-formed code that is not cached asks the server. */
    async scan(text, target) {
      const code = typedTicketCode(text);
      return admit(code ? (findCached(code) ?? (await askServer(code))) : {}, target);
    },
  };
}
