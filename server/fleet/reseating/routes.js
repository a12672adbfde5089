import * as schemas from '#domain/fleet/schemas.js';
import { getRecord } from '#server/db/records.js';
import { getDeparture, getDepartures } from '#server/departures/view.js';
import { listStrandedIds } from '../downtimes/queries.js';
import { reseatTrips } from './applying.js';
import { planTrips } from './planning.js';
import * as replies from './replies.js';
import { departure } from '#server/departures/replies.js';

export const routes = [
  {
    call: 'GET /departures/:id/boats/:boatId/reseating',
    operation: 'previewReseating',
    summary: 'Preview moving a boat’s parties to a replacement and the trip’s other boats',
    access: 'owner',
    query: schemas.reseatingChoice,
    snapshot: true,
    reply: replies.reseating,
    async handle(ctx) {
      const trip = await getDeparture(ctx, ctx.params.id);
      return (await planTrips(ctx, ctx.params.boatId, [trip], ctx.query))[0];
    },
  },
  {
    call: 'POST /departures/:id/boats/:boatId/reseating',
    operation: 'reseat',
    summary: 'Carry out a preview. Parties and holds that do not fit stay on the old boat',
    access: 'owner',
    body: schemas.reseatingConfirmation,
    reply: departure,
    async handle(ctx) {
      const { id, boatId } = ctx.params;
      await reseatTrips(ctx, boatId, [{ ...ctx.body, departureId: id }], ctx.body);
      return getDeparture(ctx, id);
    },
  },
  {
    call: 'GET /boats/:id/reseating',
    operation: 'previewBoatReseating',
    summary: 'Preview reseating the trips that a boat is out of service for, with spares as needed',
    access: 'owner',
    snapshot: true,
    reply: replies.preview,
    async handle(ctx) {
      const { id } = await getRecord(ctx, 'boats', ctx.params.id);
      const ids = await listStrandedIds(ctx, id);
      const trips = await getDepartures(ctx, ids.slice(0, schemas.MOST_RESEATED));
      return {
        trips: await planTrips(ctx, id, trips, { findSpare: true }),
        later: ids.length - trips.length,
      };
    },
  },
  {
    call: 'POST /boats/:id/reseating',
    operation: 'reseatBoat',
    summary: 'Carry out the chosen trips of that preview, all or none',
    access: 'owner',
    body: schemas.boatReseating,
    bodyLimit: '256kb',
    reply: replies.reseatings,
    handle: (ctx) => reseatTrips(ctx, ctx.params.id, ctx.body.trips, { findSpare: true }),
  },
];
