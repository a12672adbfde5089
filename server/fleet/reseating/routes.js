import pick from 'lodash/pick.js';
import { whyNotFree } from '#domain/fleet/boats.js';
import { planReseating } from '#domain/fleet/reseating.js';
import { reseatingChoice, reseatingConfirmation } from '#domain/fleet/schemas.js';
import { boatOn, holdsSeats } from '#domain/bookings/seats.js';
import { digest } from '#server/http/digest.js';
import { changeBooking } from '#server/bookings/editing.js';
import { listBookings } from '#server/bookings/view.js';
import { transferCrew } from '#server/crew/assigning.js';
import { getRecord } from '#server/db/records.js';
import {
  addBoats,
  changeBoats,
  lockDeparture,
  requireOpen,
} from '#server/departures/scheduling.js';
import { getDeparture, listDepartures } from '#server/departures/view.js';
import { listDowntimes } from '../downtimes/queries.js';
import { conflict, found, invalid } from '#server/http/refusals.js';

async function replacementFor(ctx, departure, id) {
  const boat = await getRecord(ctx, 'boats', id);
  if (boatOn(departure, id))
    throw invalid({ replacementId: `${boat.name} is already on this trip` });
  const why = whyNotFree(boat, departure, {
    departures: await listDepartures(ctx, { from: departure.date, to: departure.endDate }),
    downtimes: await listDowntimes(ctx),
  });
  if (why) throw conflict('boat_busy', `${boat.name} is not free. ${why}.`);
  return { boatId: id, name: boat.name, capacity: boat.seats, seatsBooked: 0 };
}

async function preview(ctx, departure, replacementId) {
  const leaving = found(boatOn(requireOpen(departure), ctx.params.boatId));
  const boats = departure.boats.filter((boat) => boat !== leaving);
  if (replacementId) boats.unshift(await replacementFor(ctx, departure, replacementId));

  const bookings = (await listBookings(ctx, departure.id)).filter(holdsSeats);
  const parties = bookings.map((booking) =>
    pick(booking, 'id', 'boatId', 'guestName', 'guestPhone', 'partySize'),
  );
  const plan = planReseating(
    parties.filter(({ boatId }) => boatId === leaving.boatId),
    boats,
  );
  return {
    bookings,
    plan: { ...plan, boats, fingerprint: digest(JSON.stringify([parties, plan])) },
  };
}

export const routes = [
  {
    call: 'GET /departures/:id/boats/:boatId/reseating',
    summary: 'Preview moving a boat’s parties to a replacement and the trip’s other boats',
    access: 'owner',
    query: reseatingChoice,
    snapshot: true,
    async handle(ctx) {
      const departure = await getDeparture(ctx, ctx.params.id);
      return (await preview(ctx, departure, ctx.query.replacementId)).plan;
    },
  },
  {
    call: 'POST /departures/:id/boats/:boatId/reseating',
    summary: 'Carry out a preview. Parties that do not fit stay booked on the old boat',
    access: 'owner',
    body: reseatingConfirmation,
    async handle(ctx) {
      const { id, boatId } = ctx.params;
      const { replacementId, fingerprint } = ctx.body;
      const departure = await lockDeparture(ctx, id);
      const { bookings, plan } = await preview(ctx, departure, replacementId);
      if (plan.fingerprint !== fingerprint) {
        throw conflict(
          'bookings_changed',
          'The bookings have changed since the preview. Check the new one.',
        );
      }

      if (replacementId) {
        await addBoats(ctx, [id], [replacementId]);
        await transferCrew(ctx, departure, boatOn(departure, boatId), plan.boats[0]);
      }
      for (const move of plan.moves) {
        await changeBooking(
          ctx,
          bookings.find((booking) => booking.id === move.id),
          { boatId: move.boatId },
        );
      }
      if (plan.unseated.length === 0 && plan.boats.length > 0) {
        await changeBoats(
          ctx,
          await getDeparture(ctx, id),
          plan.boats.map((boat) => boat.boatId),
        );
      }
      ctx.announce('departure', { id });
      return getDeparture(ctx, id);
    },
  },
];
