// Boarding on a device: from a scanned code to a verdict and a queued check-in.
import min from 'lodash/min.js';
import uniqBy from 'lodash/uniqBy.js';
import { chooseTicket, codeMatcher, isUsableCode } from '#domain/boarding/tickets.js';
import { judgeScan } from '#domain/boarding/verdict.js';
import { cleanCode } from '#domain/codes.js';
import { wallClock } from '#domain/time.js';
import { overlaid } from '@/offline/overlaid';
import * as boarding from './boarding';
import { createBoardingLog } from './boarding-log';
import * as departures from './departures';

const EMPTY_LOG = { unlisted: [], pastCheckins: [], stepsAshore: [], headCounts: [] };

export function createScanner(device) {
  const log = createBoardingLog(device);
  const workspace = () => device.state.getState().workspace;
  const timeZone = () => device.state.getState().identity.company.timeZone;

  function oldestList() {
    const { cache } = workspace();
    const lists = [
      departures.schedule(),
      ...cache.alwaysCached().filter((read) => read.departureId),
    ];
    return min(lists.map((read) => cache.answerTo(read)?.fetchedAt));
  }

  function findCached(text) {
    const manifests = log.cachedManifests();
    const find = (matches) =>
      manifests.flatMap(({ departure, bookings }) =>
        bookings.filter(matches).map((booking) => ({ booking, departure })),
      );
    // Nearly every scan is of a ticket, which is found without reading each reference.
    const code = cleanCode(text);
    const tickets = find(({ ticketCode }) => ticketCode === code);
    return uniqBy(tickets.length ? tickets : find(codeMatcher(text)), 'booking.id');
  }

  /** Its manifest is not cached, but this device may already have a check-in of it waiting. */
  function withQueue({ booking, departure }) {
    const body = { departure, bookings: [booking], ...EMPTY_LOG };
    const { writes } = workspace().queue.state.getState();
    const { bookings } = overlaid(departures.manifest(departure.id), { body }, writes);
    return bookings
      .filter(({ id }) => id === booking.id)
      .map((own) => ({ departure, booking: own }));
  }

  async function findTicket(text, target) {
    if (!isUsableCode(text)) return {};
    const scan = { text, target, today: wallClock(device.now(), timeZone()).date };
    const cached = findCached(text);
    if (cached.length) return chooseTicket(cached, scan);
    try {
      return chooseTicket((await device.send(boarding.findTickets(text))).flatMap(withQueue), scan);
    } catch (error) {
      return error.isFinal ? {} : { unanswered: true, listedAt: oldestList() };
    }
  }

  /** The verdict is given at once; `stored` settles when a green's check-in is in the queue. */
  function admit(ticket, target) {
    const at = device.now();
    const verdict = judgeScan({ ...ticket, at, target, timeZone: timeZone() });
    const stored =
      verdict.result === 'green'
        ? log.setAboard(ticket.booking, ticket.booking.partySize)
        : Promise.resolve();
    return { ...ticket, ...verdict, at, stored };
  }

  return {
    ...log,
    admit,
    /** Only a code that is not cached asks the server. `code` is given if it could be linked. */
    async scan(text, target) {
      const outcome = admit(await findTicket(text, target), target);
      return isUsableCode(text) ? { ...outcome, code: text } : outcome;
    },
  };
}
